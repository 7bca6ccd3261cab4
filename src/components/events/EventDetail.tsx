import type {
  AutofocusPayload,
  MeridianFlipPayload,
  NightEvent,
  PlateSolvePayload,
} from '@/api/types.gen';
import { FieldSkyImage } from '@/components/catalog/FieldSkyImage';
import { AutofocusCurve } from '@/components/charts/AutofocusCurve';
import { CoordinateMetric } from '@/components/CoordinateMetric';
import { InsetPanel } from '@/components/InsetPanel';
import { Metric } from '@/components/Metric';
import { MetricGrid } from '@/components/MetricGrid';
import { MetricRow } from '@/components/MetricRow';
import { Text } from '@/components/Text';
import { PIER_SIDE_NAMES } from '@/helpers/descriptions/describe-device';
import {
  formatDeclination,
  formatRightAscension,
} from '@/helpers/formatting/format-coordinates';
import { formatDuration } from '@/helpers/formatting/format-duration';
import {
  formatNumber,
  formatQuantity,
  isKnown,
  UNKNOWN_VALUE,
} from '@/helpers/formatting/format-number';

const AutofocusDetail = ({
  position,
  hfr,
  filter,
  temperatureC,
  durationSec,
  points,
}: AutofocusPayload) => (
  <>
    <AutofocusCurve
      points={points}
      result={isKnown(position) && isKnown(hfr) ? { position, hfr } : null}
    />
    <InsetPanel>
      <MetricGrid
        metrics={[
          { label: 'Position', value: formatNumber(position) },
          { label: 'HFR', value: formatNumber(hfr, 2), unit: 'px' },
          { label: 'Filter', value: filter ?? UNKNOWN_VALUE },
          {
            label: 'Temperature',
            value: formatNumber(temperatureC, 1),
            unit: '°C',
          },
          { label: 'Duration', value: formatDuration(durationSec) },
        ]}
      />
    </InsetPanel>
  </>
);

const PlateSolveDetail = ({
  solved,
  raHours,
  decDeg,
  rotationDeg,
}: PlateSolvePayload) => {
  if (!solved)
    return (
      <Text>
        N.I.N.A. could not match the frame to the sky. Cloud and poor focus are
        the usual causes.
      </Text>
    );

  return (
    <>
      {isKnown(raHours) && isKnown(decDeg) && (
        <FieldSkyImage
          raHours={raHours}
          decDeg={decDeg}
          className="h-44 rounded-card"
        />
      )}
      <InsetPanel>
        <MetricRow className="gap-x-1">
          <CoordinateMetric
            label="RA"
            coordinate={formatRightAscension(raHours)}
          />
          <CoordinateMetric
            label="Dec"
            coordinate={formatDeclination(decDeg)}
          />
          <Metric
            label="Rotation"
            value={formatQuantity(rotationDeg, '°', 1)}
          />
        </MetricRow>
      </InsetPanel>
    </>
  );
};

const FlipDetail = ({
  flipped,
  pierSide,
  durationSec,
}: MeridianFlipPayload) => (
  <>
    <Text>
      {flipped
        ? 'The mount changed sides to follow the target past the meridian.'
        : 'The mount did not change sides. Check that the telescope is clear of the pier.'}
    </Text>
    <InsetPanel>
      <MetricGrid
        metrics={[
          { label: 'Pier side', value: PIER_SIDE_NAMES[pierSide] },
          { label: 'Duration', value: formatDuration(durationSec) },
        ]}
      />
    </InsetPanel>
  </>
);

/** Frames and approvals have their own screen and sheet. */
export type SheetEvent = Exclude<NightEvent, { type: 'frame' | 'approval' }>;

interface Props {
  event: SheetEvent;
}

export const EventDetail = ({ event: { type, payload } }: Props) => {
  switch (type) {
    case 'autofocus':
      return <AutofocusDetail {...payload} />;
    case 'platesolve':
      return <PlateSolveDetail {...payload} />;
    case 'meridianflip':
      return <FlipDetail {...payload} />;
    default:
      return <Text>{payload.detail ?? 'Nothing more was reported.'}</Text>;
  }
};
