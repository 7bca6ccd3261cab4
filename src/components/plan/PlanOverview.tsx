import { router } from 'expo-router';
import { memo } from 'react';

import { useSequences } from '@/actions/sequences';
import { QueryState } from '@/components/QueryState';
import { SectionHeader } from '@/components/SectionHeader';
import { SequenceLists } from '@/components/sequence/SequenceLists';
import { SiteMismatchNotice } from '@/components/site/SiteMismatchNotice';
import { SkeletonRows } from '@/components/SkeletonRows';
import {
  NEW_SEQUENCE_ID,
  openSequence,
} from '@/helpers/navigation/planning-routes';
import type { PlanningNight } from '@/hooks/use-planning-night';

import { BestTonightSection } from './BestTonightSection';
import { MissingRankingState } from './MissingRankingState';

interface Props {
  planning: PlanningNight | null;
}

const UnmemoizedPlanOverview = ({ planning }: Props) => (
  <>
    {planning && (
      <SiteMismatchNotice
        site={planning.night.site}
        onPress={() => router.push('/site')}
      />
    )}
    <SectionHeader
      title="Sequences"
      action={{
        label: 'New',
        accessibilityLabel: 'New sequence',
        onPress: () => openSequence(NEW_SEQUENCE_ID),
      }}
    />
    <QueryState
      query={useSequences()}
      subject="your sequences"
      skeleton={<SkeletonRows rowCount={2} hasThumbnail />}
    >
      {(sequences) => <SequenceLists sequences={sequences} />}
    </QueryState>
    {planning ? (
      <BestTonightSection planning={planning} />
    ) : (
      <>
        <SectionHeader title="Best tonight" />
        <MissingRankingState />
      </>
    )}
  </>
);

/** Memoised, because it stays mounted behind the search and must not render on each keystroke. */
export const PlanOverview = memo(UnmemoizedPlanOverview);
