import { View } from 'react-native';

import type { RunStep } from '@/api/types.gen';
import { SECOND_MS } from '@/helpers/time-units';
import { useNowMs } from '@/hooks/use-now-ms';

import { RunStepCard } from './RunStepCard';

interface Props {
  steps: RunStep[];
}

export const RunSteps = ({ steps }: Props) => {
  const nowMs = useNowMs(SECOND_MS);

  return (
    <View className="gap-1.5">
      {steps.map((step) => (
        <RunStepCard key={step.index} step={step} nowMs={nowMs} />
      ))}
    </View>
  );
};
