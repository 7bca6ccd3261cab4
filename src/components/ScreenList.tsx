import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { PullToRefresh } from './PullToRefresh';
import { COLUMN_CLASSES } from './ScreenScrollView';

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: 24 },
});

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
}

/** The virtualised counterpart of ScreenScrollView. */
export const ScreenList = <Item,>({ onRefresh, ...listProps }: Props<Item>) => (
  <View className={mergeClasses(COLUMN_CLASSES, 'flex-1')}>
    <FlashList
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  </View>
);
