import { router } from 'expo-router';

import { InlineMessage } from '@/components/InlineMessage';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { describeNight } from '@/helpers/descriptions/describe-night';
import { useTargetFilter } from '@/hooks/plan/use-target-filter';
import type { PlanningNight } from '@/hooks/use-planning-night';

import { NoTargetsState } from './NoTargetsState';
import { RankedTargetRow } from './RankedTargetRow';
import { TargetFilterChips } from './TargetFilterChips';

const LISTED_TARGET_COUNT = 6;

interface Props {
  planning: PlanningNight;
}

export const BestTonightSection = ({ planning }: Props) => {
  const { filter, setFilter, rankedTargets } = useTargetFilter(planning);

  return (
    <>
      <SectionHeader
        title="Best tonight"
        action={{
          label: 'See all',
          onPress: () =>
            router.push({ pathname: '/best-tonight', params: { filter } }),
        }}
      />
      <TargetFilterChips filter={filter} onChange={setFilter} />
      {planning.night.kind !== 'regular' && (
        <InlineMessage message={describeNight(planning.night)} />
      )}
      {rankedTargets.length === 0 ? (
        <NoTargetsState planning={planning} />
      ) : (
        <RowGroup>
          {rankedTargets.slice(0, LISTED_TARGET_COUNT).map(({ target }) => (
            <RankedTargetRow
              key={target.id}
              target={target}
              planning={planning}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
};
