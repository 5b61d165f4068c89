import { space } from '@wingline/design';
import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

// Keyed by place, so that new data refills the rows on screen instead of mounting new ones.
const keyByPlace = (_: unknown, index: number) => String(index);

/** A long list in a tab. It returns to the top when `topic` changes. */
export function LazyList<Item>({ topic, ...props }: FlatListProps<Item> & { topic?: unknown }) {
  // Rows beyond the screen would slow every change, so they wait for the first scroll.
  const [scrolled, setScrolled] = useState(false);
  const list = useRef<FlatList<Item>>(null);
  const offset = useRef(0);
  useEffect(() => {
    if (offset.current > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topic]);

  return (
    <FlatList
      {...props}
      ref={list}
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
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
});
