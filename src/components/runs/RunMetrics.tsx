import type { Run } from '@/api/types.gen';
import { Metric } from '@/components/Metric';
import { MetricRow } from '@/components/MetricRow';
import { formatNumber } from '@/helpers/formatting/format-number';

import { IntegrationMetric } from './IntegrationMetric';

interface Props {
  run: Run;
}

export const RunMetrics = ({ run }: Props) => (
  <MetricRow>
    <Metric
      label="Accepted"
      value={formatNumber(run.acceptedFrameCount)}
      unit={`/ ${formatNumber(run.frameCount)}`}
    />
    <IntegrationMetric integrationSec={run.integrationSec} />
    <Metric label="Median HFR" value={formatNumber(run.medianHfr, 2)} />
  </MetricRow>
);
