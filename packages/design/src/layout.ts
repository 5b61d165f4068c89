import { StyleSheet } from 'react-native';

import { space } from './tokens';

/** The few arrangements that nearly every screen needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  /** Shares a wrapping row equally with its neighbours, until its text needs more. */
  share: { flexGrow: 1, minWidth: '28%' },
  tight: { gap: space.sm },
});
