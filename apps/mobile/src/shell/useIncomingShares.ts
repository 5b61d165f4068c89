import { useEffect, useEffectEvent } from 'react';

import type { SharedContent } from '../native';
import { prefillForShare } from '../reply';
import { useServices } from '../state';
import { useOpenForm } from '../forms/useOpenForm';

/** Opens Reply for whatever another app shares to Wingline. */
export function useIncomingShares(): void {
  const { device, store } = useServices();
  const openForm = useOpenForm();
  const open = useEffectEvent((shared: SharedContent) => {
    const prefill = prefillForShare(shared, store.state.getState().settings.defaultTone);
    if (prefill) openForm(prefill);
  });
  useEffect(() => device.shareInbox.subscribe(shared => open(shared)), [device]);
}
