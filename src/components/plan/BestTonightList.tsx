import { View } from 'react-native';

import { RowGroupItem } from '@/components/RowGroupItem';
import { ScreenList } from '@/components/ScreenList';
import { COLUMN_CLASSES } from '@/components/ScreenScrollView';
import {
  type TargetFilter,
  useTargetFilter,
} from '@/hooks/plan/use-target-filter';
import type { PlanningNight } from '@/hooks/use-planning-night';
import { mergeClasses } from '@/theme/merge-classes';

import { NoTargetsState } from './NoTargetsState';
import { RankedTargetRow } from './RankedTargetRow';
import { TargetFilterChips } from './TargetFilterChips';

interface Props {
  planning: PlanningNight;
  initialFilter?: TargetFilter;
}

export const BestTonightList = ({ planning, initialFilter }: Props) => {
  const { filter, setFilter, rankedTargets } = useTargetFilter(
    planning,
    initialFilter,
  );

  return (
    <>
      <View className={mergeClasses(COLUMN_CLASSES, 'gap-3 px-4 pb-3 pt-1')}>
        <TargetFilterChips filter={filter} onChange={setFilter} />
      </View>
      <ScreenList
        // A new filter starts at the top.
        key={filter}
        data={rankedTargets}
        keyExtractor={({ target }) => target.id}
        renderItem={({ item, index }) => (
          <RowGroupItem
            isFirst={index === 0}
            isLast={index === rankedTargets.length - 1}
          >
            <RankedTargetRow target={item.target} planning={planning} />
          </RowGroupItem>
        )}
        ListEmptyComponent={<NoTargetsState planning={planning} />}
      />
    </>
  );
};
