import { View } from 'react-native';

import { useLatestFrame } from '@/actions/frames';
import { useTimeZone } from '@/actions/site';
import type { Frame } from '@/api/types.gen';
import { DotChip } from '@/components/DotChip';
import { FrameMetrics } from '@/components/frames/FrameMetrics';
import { NextFrameChip } from '@/components/frames/NextFrameChip';
import { NoFramesState } from '@/components/frames/NoFramesState';
import { QueryState } from '@/components/QueryState';
import { Skeleton } from '@/components/Skeleton';
import { formatFrameName } from '@/helpers/descriptions/describe-frame';
import { joinDetails } from '@/helpers/formatting/format-number';
import { formatRecentTime } from '@/helpers/formatting/format-time';
import { getNowMs } from '@/stores/connection.store';

import { LatestFrameImage } from './LatestFrameImage';
import { RejectionChip } from './RejectionChip';

const PANEL_CLASSES = '-mx-4 aspect-[29/20] rounded-none';

interface Props {
  frame: Frame;
}

const FramePanel = ({ frame }: Props) => {
  const timeZone = useTimeZone();

  return (
    <View className={PANEL_CLASSES}>
      <LatestFrameImage frame={frame} />
      <View className="pointer-events-none flex-1 gap-1.5 px-4 py-2.5">
        <View className="flex-row justify-between gap-1.5">
          <DotChip
            label={joinDetails(
              formatFrameName(frame),
              formatRecentTime(frame.at, timeZone, getNowMs()),
              frame.filter,
            )}
            className="max-w-[60%]"
          />
          <NextFrameChip />
        </View>
        <RejectionChip frame={frame} />
        <FrameMetrics
          frame={frame}
          className="mt-auto gap-x-1 rounded-card bg-panel px-3.5 py-2.5"
        />
      </View>
    </View>
  );
};

export const LatestFramePanel = () => (
  <QueryState
    query={useLatestFrame()}
    subject="the latest frame"
    skeleton={<Skeleton className={PANEL_CLASSES} />}
  >
    {(frame) => (frame ? <FramePanel frame={frame} /> : <NoFramesState />)}
  </QueryState>
);
