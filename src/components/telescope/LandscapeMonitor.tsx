import { router } from 'expo-router';
import { View } from 'react-native';

import { useDevice } from '@/actions/devices';
import { useNight } from '@/actions/nights';
import type { Frame } from '@/api/types.gen';
import { GuidingGraph } from '@/components/charts/GuidingGraph';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { Readings } from '@/components/devices/Readings';
import { getFrameMetrics } from '@/components/frames/frame-metrics';
import { NextFrameMetric } from '@/components/frames/NextFrameMetric';
import { IconButton } from '@/components/IconButton';
import { Metric } from '@/components/Metric';
import { RedLightButton } from '@/components/RedLightButton';
import { SafeArea } from '@/components/SafeArea';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';

import { LatestFrameImage } from './LatestFrameImage';
import { RejectionChip } from './RejectionChip';
import { RigChips } from './RigChips';

const GUIDING_GRAPH_HEIGHT_PT = 58;

const GuidingPanel = () => {
  const status = useDevice('guider')?.status;
  if (!status || status.steps.length === 0) return null;

  return (
    <Readings className="rounded-card bg-panel px-4 pb-3.5 pt-2.5">
      <GuidingGraph status={status} height={GUIDING_GRAPH_HEIGHT_PT} />
    </Readings>
  );
};

interface Props {
  frame: Frame;
  onShowControls: () => void;
}

/** The latest frame at the full size of its parent, with the guiding graph and a rail of metrics. */
export const LandscapeMonitor = ({ frame, onShowControls }: Props) => {
  const liveStack = useNight().data?.liveStack;
  const { hfr, stars, guiding, exposure } = getFrameMetrics(frame);

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <LatestFrameImage frame={frame} />
        <SafeArea
          edges={['top', 'bottom']}
          pointerEvents="box-none"
          className="flex-1"
        >
          <View className="flex-row items-center gap-2 py-2 pr-3">
            <RigChips className="flex-1" />
            <RedLightButton />
            <IconButton
              icon="tune-variant"
              accessibilityLabel="Show controls"
              onPress={onShowControls}
              className="bg-surface"
            />
          </View>
          <ConnectionBanner dependsOnRig />
          <View className="pointer-events-none mt-auto gap-2 p-3">
            <RejectionChip frame={frame} />
            <GuidingPanel />
          </View>
        </SafeArea>
      </View>
      <SafeArea edges={['top', 'right', 'bottom']} className="bg-surface">
        <View className="max-h-[480px] min-w-[116px] flex-1 justify-between px-5 py-4">
          <Metric {...hfr} />
          <Metric {...stars} />
          {!liveStack && <Metric {...guiding} />}
          <Metric {...exposure} />
          <NextFrameMetric />
          {liveStack && (
            <Touchable
              aria-label="Open the live stack"
              onPress={() => router.push('/live-stack')}
            >
              <Thumbnail
                url={liveStack.imageUrl}
                className="h-16 w-16 rounded-card border-2 border-borderStrong"
              />
            </Touchable>
          )}
        </View>
      </SafeArea>
    </View>
  );
};
