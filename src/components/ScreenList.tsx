import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { PullToRefresh } from './PullToRefresh';
import { COLUMN_CLASSES } from './ScreenScrollView';

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: 24 },
});

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
  /** Its next page loads when the end of the list comes near. */
  pagedQuery?: Pick<UseInfiniteQueryResult, 'hasNextPage' | 'fetchNextPage'>;
}

/** The virtualised counterpart of ScreenScrollView. */
export const ScreenList = <Item,>({
  onRefresh,
  pagedQuery,
  ...listProps
}: Props<Item>) => {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isHeaderInView, setIsHeaderInView] = useState(true);

  const loadNextPage = () => {
    if (pagedQuery?.hasNextPage)
      void pagedQuery.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <View className={mergeClasses(COLUMN_CLASSES, 'flex-1')}>
      <FlashList
        ref={listRef}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={styles.content}
        onEndReached={loadNextPage}
        onScroll={({ nativeEvent }) =>
          setIsHeaderInView(
            nativeEvent.contentOffset.y <=
              (listRef.current?.getFirstItemOffset() ?? 0),
          )
        }
        // Holding the rows in position would push the header up with each new first row.
        maintainVisibleContentPosition={{ disabled: isHeaderInView }}
        {...listProps}
      />
    </View>
  );
};
