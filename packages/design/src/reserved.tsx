import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps at least the room that `like` would take, so that nothing moves when content arrives. */
export function Reserved({ like, children }: { like: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.cell}>
      <View aria-hidden style={styles.unseen}>
        {like}
      </View>
      <View style={styles.over}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row' },
  unseen: { width: '100%', opacity: 0 },
  over: { width: '100%', marginStart: '-100%', justifyContent: 'center' },
});
