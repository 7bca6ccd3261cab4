import type { Frame } from '@/api/types.gen';
import { Metric } from '@/components/Metric';
import { MetricRow } from '@/components/MetricRow';

import { getFrameMetrics } from './frame-metrics';

interface Props {
  frame: Frame;
  className?: string;
}

export const FrameMetrics = ({ frame, className }: Props) => {
  const { hfr, stars, guiding, exposure } = getFrameMetrics(frame);

  return (
    <MetricRow className={className}>
      <Metric {...hfr} />
      <Metric {...stars} />
      <Metric {...guiding} />
      <Metric {...exposure} />
    </MetricRow>
  );
};
