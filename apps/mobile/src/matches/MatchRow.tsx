import { Icon } from '@wingline/design';

import { Avatar } from '../components/Avatar';
import { DETAIL_CHARS, ListRow } from '../components/ListRow';
import { useAppNavigation } from '../routes';
import { excerpt, recencyLabel, sessionsWith } from '../sessions';
import { useNow, useStored } from '../state';
import type { Match } from '../storage';
import { whenLabel } from './date/plannedDate';
import { longWaitOffer } from './followUp';
import { awaitsDateNews, daysWaiting, lastLineOf, LONG_WAIT_DAYS, type Standing } from './standing';

const NUDGES = { followUp: 'One light follow-up?', letGo: 'Time to let it go?' };

export function MatchRow({ match, standing }: { match: Match; standing: Standing }) {
  const navigation = useAppNavigation();
  const now = useNow();
  const isLongWait = daysWaiting(match, now) >= LONG_WAIT_DAYS;
  const offer = useStored(
    ({ sessions }) => isLongWait && longWaitOffer(match, sessionsWith(sessions, match.id), now)
  );
  const nudge = offer ? NUDGES[offer] : undefined;
  const date = standing === 'Date planned' && match.date;
  const detail = date
    ? [whenLabel(date, now), date.place].filter(Boolean).join(' · ')
    : lastLineOf(match);

  return (
    <ListRow
      testID="match-row"
      leading={<Avatar name={match.name} />}
      title={match.name}
      detail={match.underage ? 'Seems to be under 18' : excerpt(detail, DETAIL_CHARS)}
      prompt={awaitsDateNews(match, now) ? 'How did the date go?' : nudge}
      when={date || !match.chatAt ? undefined : recencyLabel(match.chatAt, now)}
      trailing={date && <Icon name="calendar-outline" color="accent" />}
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
    />
  );
}
