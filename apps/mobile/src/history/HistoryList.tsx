import { GroupItem } from '@wingline/design';
import { isSameDay } from 'date-fns/isSameDay';

import { LazyList } from '../components/LazyList';
import { dayLabel } from '../sessions';
import { useNow } from '../state';
import type { Session } from '../storage';
import { HistoryItem } from './HistoryItem';
import type { HistoryFilter } from './search';

interface HistoryListProps {
  sessions: readonly Session[];
  /** The filter that found them. */
  filter: HistoryFilter;
}

export function HistoryList({ sessions, filter }: HistoryListProps) {
  const now = useNow();
  return (
    <LazyList
      data={sessions}
      topic={filter}
      renderItem={({ item, index }) => {
        const isOtherDay = (other?: Session) =>
          !other || !isSameDay(other.createdAt, item.createdAt);
        return (
          <GroupItem
            heading={isOtherDay(sessions[index - 1]) && dayLabel(item.createdAt, now)}
            last={isOtherDay(sessions[index + 1])}
          >
            <HistoryItem
              session={item}
              query={filter.query}
              showsFavourites={filter.shelf === 'favourites'}
            />
          </GroupItem>
        );
      }}
    />
  );
}
