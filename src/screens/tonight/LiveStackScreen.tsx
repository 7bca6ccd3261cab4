import { View } from 'react-native';

import { useNight } from '@/actions/nights';
import type { LiveStack } from '@/api/types.gen';
import { DotChip } from '@/components/DotChip';
import { EmptyState } from '@/components/EmptyState';
import { Metric } from '@/components/Metric';
import { QueryState } from '@/components/QueryState';
import { IntegrationMetric } from '@/components/runs/IntegrationMetric';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { ZoomableImage } from '@/components/ZoomableImage';
import { formatNumber } from '@/helpers/formatting/format-number';
import { navigateBack } from '@/helpers/navigation/navigate-back';

const LiveStackViewer = ({
  imageUrl,
  frameCount,
  integrationSec,
}: LiveStack) => (
  <View className="flex-1">
    <ZoomableImage
      url={imageUrl}
      accessibilityLabel="Picture of the live stack"
    />
    <View className="pointer-events-none absolute bottom-4 left-4 flex-row gap-8 rounded-card bg-panel px-3.5 py-2.5">
      <Metric label="Frames" value={formatNumber(frameCount)} />
      <IntegrationMetric integrationSec={integrationSec} />
    </View>
  </View>
);

const NoLiveStackState = () => (
  <EmptyState
    icon="layers-outline"
    title="No live stack yet"
    message="It builds up here as the target’s frames are accepted."
    action={{
      label: 'Back to Tonight',
      variant: 'secondary',
      onPress: navigateBack,
    }}
  />
);

export const LiveStackScreen = () => {
  const nightQuery = useNight();
  const night = nightQuery.data;

  return (
    <StackScreen
      title={night?.targetName ?? 'Live stack'}
      headerTrailing={
        Boolean(night?.targetName) && (
          <DotChip label="Live stack" icon="layers" />
        )
      }
      isScrollable={!night?.liveStack}
    >
      <QueryState
        query={nightQuery}
        subject="the live stack"
        skeleton={<Skeleton className="-mx-4 aspect-[1/2] rounded-none" />}
      >
        {({ liveStack }) =>
          liveStack ? <LiveStackViewer {...liveStack} /> : <NoLiveStackState />
        }
      </QueryState>
    </StackScreen>
  );
};
