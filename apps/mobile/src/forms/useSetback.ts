import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation, type FormSetback } from '../routes';

/** Runs `recover` when a screenshot leads back to a form. The setback lasts until the user moves on. */
export function useSetback(setback: FormSetback | undefined, recover: () => void): void {
  const navigation = useAppNavigation();
  const onSetback = useEffectEvent(recover);
  useEffect(() => {
    if (!setback) return;
    onSetback();
    return navigation.addListener('blur', () => navigation.setParams({ setback: undefined }));
  }, [navigation, setback]);
}
