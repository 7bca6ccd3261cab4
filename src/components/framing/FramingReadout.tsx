import { CoordinateMetric } from '@/components/CoordinateMetric';
import { Metric } from '@/components/Metric';
import { MetricRow } from '@/components/MetricRow';
import {
  formatDeclination,
  formatRightAscension,
} from '@/helpers/formatting/format-coordinates';
import { formatQuantity } from '@/helpers/formatting/format-number';
import type { Framing } from '@/stores/reframing.store';

interface Props {
  framing: Framing;
}

export const FramingReadout = ({
  framing: { centerRa, centerDec, rotationDeg },
}: Props) => (
  <MetricRow className="gap-x-1">
    <CoordinateMetric
      label="Centre RA"
      coordinate={formatRightAscension(centerRa)}
    />
    <CoordinateMetric label="Dec" coordinate={formatDeclination(centerDec)} />
    <Metric
      label="Rotation"
      value={formatQuantity(rotationDeg, '°')}
      className="min-w-[50px]"
    />
  </MetricRow>
);
