import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useFrameTimeline, useLatestFrame } from '@/actions/frames';
import { FrameList } from '@/components/frames/FrameList';
import { ChartsSkeleton } from '@/components/frames/FrameListHeader';
import { NightSelector } from '@/components/frames/NightSelector';
import { NoFramesState } from '@/components/frames/NoFramesState';
import { QueryState } from '@/components/QueryState';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { formatNumber, joinDetails } from '@/helpers/formatting/format-number';
import { countPoints, type TimelinePoint } from '@/helpers/frame-timeline';

const summarizeQuality = (points: TimelinePoint[]) => {
  const flaggedCount = countPoints(points, 'rejected');
  return joinDetails(
    `${formatNumber(countPoints(points, 'accepted'))} accepted`,
    flaggedCount > 0 && `${formatNumber(flaggedCount)} flagged`,
  );
};

export const FramesScreen = () => {
  const latestFrameQuery = useLatestFrame();
  const params = useLocalSearchParams<{ nightId?: string }>();
  const [selectedNightId, setSelectedNightId] = useState(params.nightId);
  const nightId = selectedNightId ?? latestFrameQuery.data?.nightId;
  const { data: timeline } = useFrameTimeline(nightId);

  if (!nightId) {
    return (
      <StackScreen title="Frames">
        <QueryState
          query={latestFrameQuery}
          subject="your frames"
          skeleton={<ChartsSkeleton />}
        >
          {() => <NoFramesState />}
        </QueryState>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title="Frames"
      isScrollable={false}
      headerTrailing={
        <Text variant="caption" color="textMuted" isTabular>
          {timeline && summarizeQuality(timeline.points)}
        </Text>
      }
    >
      <FrameList
        key={nightId}
        nightId={nightId}
        nightPicker={
          <NightSelector nightId={nightId} onSelect={setSelectedNightId} />
        }
      />
    </StackScreen>
  );
};
