import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { Button, ChipGroup, EmptyState, IconButton, layout, TextField } from '@wingline/design';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { TabTitle } from '../components/frame/Header';
import { Page } from '../components/frame/Screen';
import { FilterSheet } from '../history/FilterSheet';
import { HistoryList } from '../history/HistoryList';
import { StorageNotices } from '../history/StorageNotices';
import { NO_FILTER, shelfLabel, SHELVES, useHistory } from '../history';
import { useAppNavigation, type TabRoutes } from '../routes';
import { useStoredOnScreen } from '../components/frame/useStoredOnScreen';
import { useStored } from '../state';

function NothingToShow({ isEmpty, onClear }: { isEmpty: boolean; onClear: () => void }) {
  const navigation = useAppNavigation();
  const loading = useStored(state => state.history === 'loading');
  if (loading) return <ActivityIndicator aria-label="Loading history" style={layout.fill} />;
  return isEmpty ? (
    <EmptyState icon="time-outline" title="Nothing saved yet — generate your first reply.">
      <Button label="Reply to a chat" onPress={() => navigation.navigate('Reply')} />
    </EmptyState>
  ) : (
    <EmptyState icon="search" title="No results" detail="Try other words, or fewer filters.">
      <Button look="soft" label="Clear search and filters" onPress={onClear} />
    </EmptyState>
  );
}

function HistoryPage() {
  const { filter, narrow, found, isEmpty } = useHistory(useStoredOnScreen('sessions'));
  const [filtering, setFiltering] = useState(false);
  const narrowed = Boolean(filter.tone ?? filter.matchId);

  const actions = (
    <IconButton
      label={narrowed ? 'Filters, on' : 'Filters'}
      icon={narrowed ? 'funnel' : 'options-outline'}
      color={narrowed ? 'accent' : 'muted'}
      onPress={() => setFiltering(true)}
    />
  );

  return (
    <Page>
      <TabTitle title="History" actions={actions}>
        <TextField
          icon="search"
          role="searchbox"
          label="Search history"
          placeholder="Search chats and suggestions"
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          value={filter.query}
          onChangeText={query => narrow({ query })}
          trailing={
            filter.query !== '' && (
              <IconButton
                label="Clear search"
                icon="close-circle"
                onPress={() => narrow({ query: '' })}
              />
            )
          }
        />
        <ChipGroup
          scrolls
          label="Show"
          options={SHELVES}
          titleOf={shelfLabel}
          value={filter.shelf}
          onChange={chosen => narrow({ shelf: chosen })}
        />
        <StorageNotices />
      </TabTitle>
      {found.length > 0 ? (
        <HistoryList sessions={found} filter={filter} />
      ) : (
        <NothingToShow isEmpty={isEmpty} onClear={() => narrow(NO_FILTER)} />
      )}
      {filtering && (
        <FilterSheet
          filter={filter}
          found={found.length}
          onChange={narrow}
          onClosed={() => setFiltering(false)}
        />
      )}
    </Page>
  );
}

export function HistoryScreen({ route }: BottomTabScreenProps<TabRoutes, 'History'>) {
  return <HistoryPage key={route.params?.visit} />;
}
