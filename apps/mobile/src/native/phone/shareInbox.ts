import { Linking } from 'react-native';

import type { SharedContent, ShareInbox } from '../device';
import { parseShareLink } from './shareLink';

export function createShareInbox(): ShareInbox {
  const seen = new Set<string>();
  const waiting: SharedContent[] = [];
  let listener: ((shared: SharedContent) => void) | null = null;

  function deliver() {
    if (listener) for (const shared of waiting.splice(0)) listener(shared);
  }

  function receive(link: string, source: 'launch' | 'event') {
    const share = parseShareLink(link);
    if (!share) return;
    // The launch link is reported each time it is asked for, and may have come as an event too.
    const mayBeRepeat = source === 'launch' || share.id !== null;
    const key = share.id ?? link;
    if (mayBeRepeat && seen.has(key)) return;
    seen.add(key);
    waiting.push(share.content);
    deliver();
  }

  // Listening from the start keeps a share that arrives while the app is locked or loading.
  Linking.addEventListener('url', ({ url }) => receive(url, 'event'));

  return {
    subscribe(next) {
      listener = next;
      deliver();
      // Asked each time: Android may start a new activity on JavaScript that is still running.
      void Linking.getInitialURL().then(link => link && receive(link, 'launch'));
      return () => {
        if (listener === next) listener = null;
      };
    },
  };
}
