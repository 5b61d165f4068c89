import { Button, GroupItem, Icon, space } from '@wingline/design';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../components/Avatar';
import { LazyList } from '../components/LazyList';
import { DETAIL_CHARS, ListRow } from '../components/ListRow';
import { useAppNavigation } from '../routes';
import { excerpt, recencyLabel, sessionsWith } from '../sessions';
import { useNow, useStored } from '../state';
import type { Match } from '../storage';
import { whenLabel } from './date/plannedDate';
import { SentCheck } from './SentCheck';
import {
  awaitsDateNews,
  daysWaiting,
  hasFollowedUp,
  LONG_WAIT_DAYS,
  standingOf,
  STANDINGS,
  type Standing,
} from './standing';

function detailOf(match: Match, standing: Standing, now: Date): string {
  const { date, chat, underage } = match;
  const last = chat.at(-1);
  if (underage) return 'Seems to be under 18';
  if (date && standing === 'Date planned')
    return [whenLabel(date, now), date.place].filter(Boolean).join(' · ');
  return last ? `${last.sender === 'me' ? 'You: ' : ''}${last.text}` : 'No messages yet';
}

function MatchRow({ match, standing }: { match: Match; standing: Standing }) {
  const navigation = useAppNavigation();
  const now = useNow();
  const hasDate = standing === 'Date planned';
  const isLongWait = daysWaiting(match, now) >= LONG_WAIT_DAYS;
  const nudge = useStored(({ sessions }) => {
    if (!isLongWait) return undefined;
    return hasFollowedUp(match, sessionsWith(sessions, match.id))
      ? 'Time to let it go?'
      : 'One light follow-up?';
  });
  return (
    <ListRow
      testID="match-row"
      leading={<Avatar name={match.name} />}
      title={match.name}
      detail={excerpt(detailOf(match, standing, now), DETAIL_CHARS)}
      prompt={awaitsDateNews(match, now) ? 'How did the date go?' : nudge}
      when={hasDate || !match.chatAt ? undefined : recencyLabel(match.chatAt, now)}
      trailing={hasDate && <Icon name="calendar-outline" color="accent" />}
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
    />
  );
}

const activeAt = (match: Match) => match.chatAt ?? match.createdAt;

/** Every match, grouped by whose turn it is. */
export function MatchList({ matches }: { matches: readonly Match[] }) {
  const now = useNow();
  const [showsArchive, setShowsArchive] = useState(false);
  const placed = matches
    .map(match => ({ match, standing: standingOf(match, now) }))
    .sort((a, b) => (activeAt(a.match) < activeAt(b.match) ? 1 : -1));
  const groups = STANDINGS.map(name => placed.filter(({ standing }) => standing === name));
  const archived = groups.at(-1)?.length ?? 0;
  const rows = groups.slice(0, showsArchive ? undefined : -1).flat();

  return (
    <LazyList
      data={rows}
      ListHeaderComponent={SentCheck}
      renderItem={({ item, index }) => {
        const first = rows[index - 1]?.standing !== item.standing;
        return (
          <GroupItem
            heading={first && item.standing}
            last={rows[index + 1]?.standing !== item.standing}
          >
            <MatchRow {...item} />
          </GroupItem>
        );
      }}
      ListFooterComponent={
        archived > 0 ? (
          <Button
            look="quiet"
            label={showsArchive ? 'Hide archived' : `Archived (${archived})`}
            icon="archive-outline"
            onPress={() => setShowsArchive(!showsArchive)}
            style={styles.archive}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  archive: { alignSelf: 'flex-start', marginTop: space.sm },
});
