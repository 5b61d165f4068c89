import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../../state';
import type { SavedRecords } from '../../storage';

/** For a tab. While hidden it keeps what it last showed, so a save elsewhere doesn't redraw it. */
export function useStoredOnScreen<Part extends keyof SavedRecords>(part: Part): SavedRecords[Part] {
  const { state } = useServices().store;
  const navigation = useNavigation();
  const [shown, setShown] = useState(() => state.getState()[part]);

  useEffect(() => {
    const refresh = () => navigation.isFocused() && setShown(state.getState()[part]);
    refresh();
    const stops = [state.subscribe(refresh), navigation.addListener('focus', refresh)];
    return () => stops.forEach(stop => stop());
  }, [navigation, part, state]);

  return shown;
}
