import { router, useLocalSearchParams } from 'expo-router';

import { useFrame } from '@/actions/frames';
import { useTimeZone } from '@/actions/site';
import { FrameDetail } from '@/components/frames/FrameDetail';
import { QueryState } from '@/components/QueryState';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { formatFrameName } from '@/helpers/descriptions/describe-frame';
import { joinDetails } from '@/helpers/formatting/format-number';
import { formatTime } from '@/helpers/formatting/format-time';

const FrameSkeleton = () => (
  <>
    <Skeleton className="-mx-4 aspect-[3/2] rounded-none" />
    <SkeletonRows rowCount={1} />
    <Skeleton className="h-44" />
  </>
);

export const FrameScreen = () => {
  const { id, filter = null } = useLocalSearchParams<{
    id: string;
    filter?: string;
  }>();
  const timeZone = useTimeZone();
  const frameQuery = useFrame(id);
  const frame = frameQuery.data;

  return (
    <StackScreen
      title={frame ? formatFrameName(frame) : 'Frame'}
      isScrollable={!frame}
      headerTrailing={
        <Text
          variant="caption"
          color="textMuted"
          isTabular
          numberOfLines={1}
          className="max-w-[45%]"
        >
          {frame && joinDetails(formatTime(frame.at, timeZone), frame.filter)}
        </Text>
      }
    >
      <QueryState
        query={frameQuery}
        subject="the frame"
        skeleton={<FrameSkeleton />}
      >
        {(loadedFrame) => (
          <FrameDetail
            frame={loadedFrame}
            filter={filter}
            onSelect={(frameId) => router.setParams({ id: frameId })}
          />
        )}
      </QueryState>
    </StackScreen>
  );
};
