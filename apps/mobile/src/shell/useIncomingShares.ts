import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useQuickReply } from '../forms';
import { useServices } from '../state';

/** Takes what other apps share. A screenshot is sent at once, so shares wait for the lock. */
export function useIncomingShares(): void {
  const { device, appLock } = useServices();
  const covered = useStore(appLock.state, state => state.locked || state.away);
  const receive = useEffectEvent(useQuickReply().receive);
  useEffect(() => {
    if (!covered) return device.shareInbox.subscribe(shared => receive(shared));
  }, [covered, device]);
}
