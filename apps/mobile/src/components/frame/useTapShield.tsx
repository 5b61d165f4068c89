import { duration } from '@wingline/design';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Covers its parent for a moment after `shown` changes, so a double tap can't press what is new. */
export function useTapShield(shown: unknown, { atFirstToo } = { atFirstToo: false }) {
  const [settled, setSettled] = useState(atFirstToo ? undefined : shown);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(shown), duration.slow);
    return () => clearTimeout(timer);
  }, [shown]);
  return shown !== settled && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
