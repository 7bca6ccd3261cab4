import { ScrollView, type ScrollViewProps } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { PullToRefresh } from './PullToRefresh';

/** Limits content to a readable width on a tablet. */
export const COLUMN_CLASSES = 'w-full max-w-3xl self-center';

interface Props extends ScrollViewProps {
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling column, with its margins and the gap between blocks. */
export const ScreenScrollView = ({
  onRefresh,
  contentContainerClassName,
  ...scrollProps
}: Props) => (
  <ScrollView
    showsVerticalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    contentContainerClassName={mergeClasses(
      COLUMN_CLASSES,
      'gap-3 px-4 pb-6',
      contentContainerClassName,
    )}
    {...scrollProps}
  />
);
