import type { MountStatus } from '@/api/types.gen';
import { Metric } from '@/components/Metric';
import { MetricRow } from '@/components/MetricRow';
import { PIER_SIDE_NAMES } from '@/helpers/descriptions/describe-device';
import {
  formatDeclination,
  formatRightAscension,
} from '@/helpers/formatting/format-coordinates';
import { formatCountdown } from '@/helpers/formatting/format-duration';
import { formatQuantity } from '@/helpers/formatting/format-number';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@/helpers/time-units';
import { useRemainingSec } from '@/hooks/devices/use-remaining-sec';

import { SkyDial } from './dials/SkyDial';
import { MountActions } from './MountActions';
import { ReadingsCard } from './ReadingsCard';

interface Props {
  status: MountStatus;
  updatedAt: string;
}

/** Hours and minutes, or minutes and seconds within the last hour. */
const FlipCountdown = ({ status, updatedAt }: Props) => {
  const remainingSec = useRemainingSec(
    status.tracking ? status.timeToFlipSec : null,
    updatedAt,
  );

  return remainingSec !== null && remainingSec >= SECONDS_PER_HOUR ? (
    <Metric
      label="Flip in"
      value={formatCountdown(remainingSec / SECONDS_PER_MINUTE)}
      unit="h"
    />
  ) : (
    <Metric label="Flip in" value={formatCountdown(remainingSec)} unit="min" />
  );
};

export const MountDetail = ({ status, updatedAt }: Props) => (
  <>
    <ReadingsCard
      dial={<SkyDial status={status} />}
      metrics={[
        {
          label: 'Right ascension',
          value: formatRightAscension(status.raHours),
        },
        { label: 'Declination', value: formatDeclination(status.decDeg) },
      ]}
    >
      <MetricRow className="gap-x-2">
        <Metric
          label="Altitude"
          value={formatQuantity(status.altDeg, '°', 1)}
        />
        <Metric label="Azimuth" value={formatQuantity(status.azDeg, '°', 1)} />
        <Metric label="Pier side" value={PIER_SIDE_NAMES[status.pierSide]} />
        <FlipCountdown status={status} updatedAt={updatedAt} />
      </MetricRow>
    </ReadingsCard>
    <MountActions status={status} />
  </>
);
