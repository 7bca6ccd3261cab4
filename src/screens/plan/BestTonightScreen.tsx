import { useLocalSearchParams } from 'expo-router';

import { BestTonightList } from '@/components/plan/BestTonightList';
import { MissingRankingState } from '@/components/plan/MissingRankingState';
import { StackScreen } from '@/components/StackScreen';
import { TARGET_FILTERS } from '@/hooks/plan/use-target-filter';
import { usePlanningNight } from '@/hooks/use-planning-night';

export const BestTonightScreen = () => {
  const { filter } = useLocalSearchParams();
  const planning = usePlanningNight();
  const initialFilter = TARGET_FILTERS.find(
    ({ value }) => value === filter,
  )?.value;

  return (
    <StackScreen title="Best tonight" isScrollable={!planning}>
      {planning ? (
        <BestTonightList planning={planning} initialFilter={initialFilter} />
      ) : (
        <MissingRankingState />
      )}
    </StackScreen>
  );
};
