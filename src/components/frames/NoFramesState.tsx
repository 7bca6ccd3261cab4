import { View } from 'react-native';

import { useIsSequenceRunning } from '@/actions/nights';
import { EmptyState } from '@/components/EmptyState';
import { PLAN_ACTION } from '@/components/plan-action';

import { NextFrameChip } from './NextFrameChip';

export const NoFramesState = () => {
  const isSequenceRunning = useIsSequenceRunning();

  return isSequenceRunning ? (
    <EmptyState
      icon="camera-iris"
      title="Waiting for the first frame"
      message="It appears here the moment N.I.N.A. saves it."
    >
      <View className="flex-row justify-center">
        <NextFrameChip />
      </View>
    </EmptyState>
  ) : (
    <EmptyState
      icon="camera-iris"
      title="No frames yet"
      message="Send a sequence, and each frame appears here as it is taken."
      action={PLAN_ACTION}
    />
  );
};
