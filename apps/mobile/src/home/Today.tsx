import { Icon, layout, radius, space, Text, Touchable, usePaints } from '@wingline/design';
import { StyleSheet } from 'react-native';

import { useStoredOnScreen } from '../components/frame/useStoredOnScreen';
import { awaitsDateNews, daysUntil, whenLabel } from '../matches';
import { HowDidItGo } from '../matches/date/HowDidItGo';
import { useAppNavigation } from '../routes';
import { useNow } from '../state';

// After this, only the match's own page still asks.
const DAYS_TO_ASK = 3;

/** Today's dates, and the question about one that has just been. */
export function Today() {
  const navigation = useAppNavigation();
  const now = useNow();
  const { fill } = usePaints();

  return useStoredOnScreen('matches').map(match => {
    const { id, name, date, archived, underage } = match;
    if (!date || archived || underage) return null;
    const days = daysUntil(date, now);
    if (days !== 0)
      return (
        days >= -DAYS_TO_ASK && awaitsDateNews(match, now) && <HowDidItGo key={id} match={match} />
      );
    const when = whenLabel(date, now);
    return (
      <Touchable
        key={id}
        label={`${when} with ${name}`}
        onPress={() => navigation.navigate('Match', { matchId: id })}
        style={[styles.date, fill.accentSoft]}
      >
        <Icon name="calendar-outline" color="accent" />
        <Text color="muted" style={layout.fill}>
          <Text variant="strong">{when}</Text>
          {` with ${name}`}
        </Text>
        <Icon name="chevron-forward" size="sm" />
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  date: {
    ...layout.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.row,
  },
});
