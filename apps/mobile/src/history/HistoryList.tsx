import { radius, size, space, Text, usePaints } from '@wingline/design';
import { isSameDay } from 'date-fns/isSameDay';
import { memo, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { dayLabel, type HistoryFilter } from './index';
import { useServices } from '../state';
import type { Session } from '../storage';
import { HistoryItem } from './HistoryItem';

// Keyed by place, so that a new search refills the rows on screen instead of mounting new ones.
const keyByPlace = (_: Session, index: number) => String(index);

interface HistoryListProps {
  sessions: readonly Session[];
  /** The filter that found them. */
  filter: HistoryFilter;
}

export const HistoryList = memo(function HistoryList({ sessions, filter }: HistoryListProps) {
  const { now } = useServices();
  const { edge } = usePaints();
  // Rows beyond the screen would slow every search, so they wait for the first scroll.
  const [scrolled, setScrolled] = useState(false);
  const list = useRef<FlatList<Session>>(null);
  const offset = useRef(0);
  useEffect(() => {
    if (offset.current > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderItem({ item, index }: ListRenderItemInfo<Session>) {
    const [opensDay, closesDay] = [sessions[index - 1], sessions[index + 1]].map(
      neighbour => !neighbour || !isSameDay(neighbour.createdAt, item.createdAt)
    );
    return (
      <>
        {opensDay && (
          <Text role="heading" variant="label" color="muted" style={styles.day}>
            {dayLabel(item.createdAt, now())}
          </Text>
        )}
        <View style={[styles.item, opensDay && styles.top, closesDay && styles.bottom, edge.line]}>
          <HistoryItem session={item} showsFavourites={filter.shelf === 'favourites'} />
        </View>
      </>
    );
  }

  return (
    <FlatList
      ref={list}
      data={sessions}
      renderItem={renderItem}
      keyExtractor={keyByPlace}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={scrolled ? 5 : 1}
      onScroll={event => {
        offset.current = event.nativeEvent.contentOffset.y;
        setScrolled(offset.current > 0);
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
  day: { paddingTop: space.lg, paddingBottom: space.sm },
  item: { borderWidth: size.line, borderTopWidth: 0, overflow: 'hidden' },
  top: {
    borderTopWidth: size.line,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  bottom: { borderBottomLeftRadius: radius.panel, borderBottomRightRadius: radius.panel },
});
