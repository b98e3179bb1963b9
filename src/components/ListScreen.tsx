import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GUTTER } from '../styles/spacing';
import { NotLoaded } from './QueryState';
import { ScreenFrame, type ScreenProps } from './Screen';
import { ShowMore } from './ShowMore';
import { usePullToRefresh } from './usePullToRefresh';

interface Props<Item> extends ScreenProps {
  query: UseInfiniteQueryResult<unknown>;
  items: Item[];
  renderItem(item: Item, index: number): ReactElement;
  empty: ReactNode;
  /** Between items. */
  gap?: number;
}

/** A screen around a virtualized, paged list, with all its states. `children` go above the items. */
export const ListScreen = <Item extends { id: string }>({
  query,
  items,
  renderItem,
  empty,
  gap = 12,
  hero,
  children,
  queries = [],
  ...frame
}: Props<Item>) => {
  const refreshControl = usePullToRefresh([query, ...queries]);

  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  };

  return (
    <ScreenFrame {...frame} queries={[query, ...queries]}>
      <FlatList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => (
          <View style={[styles.gutter, { paddingBottom: gap }]}>
            {renderItem(item, index)}
          </View>
        )}
        // Android would detach a row that the keyboard pushes out of view, which closes the row's sheet.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={loadMore}
        ListHeaderComponent={
          <>
            {hero}
            <View style={[styles.top, children ? styles.aboveItems : null]}>
              {children}
            </View>
          </>
        }
        ListEmptyComponent={
          <View style={styles.gutter}>
            {query.data ? empty : <NotLoaded query={query} />}
          </View>
        }
        ListFooterComponent={
          <View style={styles.bottom}>
            <ShowMore query={query} />
          </View>
        }
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: GUTTER },
  top: { paddingHorizontal: GUTTER, paddingTop: 12, gap: 12 },
  aboveItems: { paddingBottom: 12 },
  bottom: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
