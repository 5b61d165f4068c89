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
  /** Starts a wrapping row. With `flexShrink` too, a phone would squeeze it and never wrap. */
  lead: { flexGrow: 1, maxWidth: '100%' },
  tight: { gap: space.sm },
});
