import { Metric } from '@/components/Metric';
import { MetricRow } from '@/components/MetricRow';
import {
  formatDeclination,
  formatRightAscension,
} from '@/helpers/formatting/format-coordinates';
import { formatQuantity } from '@/helpers/formatting/format-number';
import type { Framing } from '@/stores/reframing.store';

/** Shows the seconds in the small type of a unit, so that the row fits a narrow phone. */
const splitSeconds = (coordinate: string) => {
  const spaceIndex = coordinate.lastIndexOf(' ');
  return {
    value: coordinate.slice(0, spaceIndex),
    unit: coordinate.slice(spaceIndex + 1),
  };
};

interface Props {
  framing: Framing;
}

export const FramingReadout = ({
  framing: { centerRa, centerDec, rotationDeg },
}: Props) => (
  <MetricRow className="gap-x-1">
    <Metric
      label="Centre RA"
      {...splitSeconds(formatRightAscension(centerRa))}
    />
    <Metric label="Dec" {...splitSeconds(formatDeclination(centerDec))} />
    <Metric
      label="Rotation"
      value={formatQuantity(rotationDeg, '°')}
      className="min-w-[50px]"
    />
  </MetricRow>
);
