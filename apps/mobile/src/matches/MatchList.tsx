import { Button, GroupItem, space } from '@wingline/design';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { LazyList } from '../components/LazyList';
import { useNow } from '../state';
import type { Match } from '../storage';
import { MatchRow } from './MatchRow';
import { SentCheck } from './SentCheck';
import { byStanding } from './standing';

/** Every match, grouped by whose turn it is. */
export function MatchList({ matches }: { matches: readonly Match[] }) {
  const now = useNow();
  const [showsArchive, setShowsArchive] = useState(false);
  const archived = matches.filter(match => match.archived).length;
  const rows = byStanding(matches, now).filter(({ match }) => showsArchive || !match.archived);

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
            <MatchRow match={item.match} standing={item.standing} />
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
