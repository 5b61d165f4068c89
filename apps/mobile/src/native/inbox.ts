import type { SharedContent } from './device';

type Listener = (shared: SharedContent) => void;

/** A `ShareInbox`, and the way into it. */
export function createInbox() {
  const waiting: SharedContent[] = [];
  let listener: Listener | null = null;

  function deliver() {
    // One at a time, because a share may make its listener stop.
    while (listener) {
      const shared = waiting.shift();
      if (!shared) return;
      listener(shared);
    }
  }

  return {
    receive(shared: SharedContent) {
      waiting.push(shared);
      deliver();
    },
    subscribe(next: Listener) {
      listener = next;
      deliver();
      return () => {
        if (listener === next) listener = null;
      };
    },
  };
}
