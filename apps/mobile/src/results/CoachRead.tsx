import type { Coach, InterestLevel } from '@wingline/contracts';
import { Appear, layout, radius, space, Text, usePaints } from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { capitalise } from '../sessions';
import { TipLink } from '../tips/TipLink';

const BARS: Record<InterestLevel, number> = { cooling: 1, unclear: 2, keen: 3 };
const BAR_HEIGHTS = [space.sm, space.md, space.lg];

export function CoachRead({ coach, underWarning }: { coach: Coach; underWarning: boolean }) {
  const { fill } = usePaints();
  const { interest, note, next, tipId } = coach;
  return (
    <Appear role="note" aria-label="Coach's read" style={styles.read}>
      {interest && !underWarning && (
        <View style={layout.row}>
          <View style={styles.bars}>
            {BAR_HEIGHTS.map((height, at) => (
              <View
                key={height}
                style={[styles.bar, { height }, at < BARS[interest] ? fill.accent : fill.line]}
              />
            ))}
          </View>
          <Text variant="strong">{capitalise(interest)}</Text>
        </View>
      )}
      <Text color="muted">{note}</Text>
      {!!next && <Text>{next}</Text>}
      {!underWarning && <TipLink articleId={tipId} />}
    </Appear>
  );
}

const styles = StyleSheet.create({
  read: { gap: space.xs, paddingTop: space.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs / 2 },
  bar: { width: space.xs, borderRadius: radius.full },
});
