import { useState } from 'react';
import { View } from 'react-native';

import { GRID_ALTITUDES_DEG } from '@/astronomy/angles';
import type { AltitudeSample, Equatorial } from '@/astronomy/astronomy.types';
import { computeHorizontal } from '@/astronomy/coordinates';
import type { Horizon } from '@/astronomy/horizon';
import type { NightEphemeris } from '@/astronomy/night-ephemeris';
import { isWithinSpan } from '@/astronomy/time-spans';
import type { CurveSample, Visibility } from '@/astronomy/visibility';
import { DotChip } from '@/components/DotChip';
import { AXIS_SIZE, getAxisX, getAxisY } from '@/components/night/night-axis';
import { NightAxis } from '@/components/night/NightAxis';
import { Text } from '@/components/Text';
import {
  formatQuantity,
  joinDetails,
} from '@/helpers/formatting/format-number';
import { formatTime } from '@/helpers/formatting/format-time';
import { mergeClasses } from '@/theme/merge-classes';

import { AltitudeLines } from './AltitudeLines';

/** The extent of a grid label on the plot. */
const LABEL_SAMPLE_COUNT = 8;
const LABEL_HEIGHT_DEG = 10;

const HORIZON_LABEL_FRACTIONS = [0.2, 0.35, 0.5, 0.65, 0.8];
const HORIZON_LABEL_WIDTH_FRACTION = 0.36;

/** The label goes clear of the "now" line, where the altitude curve is farthest from the horizon line. */
const findHorizonLabelAnchor = (curve: CurveSample[], nowFraction: number) => {
  const getGapDeg = ({ altDeg, horizonAltDeg }: CurveSample) =>
    Math.abs(altDeg - horizonAltDeg);
  return HORIZON_LABEL_FRACTIONS.filter(
    (fraction) =>
      Math.abs(fraction - nowFraction) > HORIZON_LABEL_WIDTH_FRACTION / 2,
  )
    .flatMap((fraction) => curve[Math.floor(fraction * curve.length)] ?? [])
    .sort((first, second) => getGapDeg(second) - getGapDeg(first))[0];
};

const crossesLeftLabel = (curve: AltitudeSample[], labelAltDeg: number) =>
  curve
    .slice(0, LABEL_SAMPLE_COUNT)
    .some(
      ({ altDeg }) =>
        altDeg >= labelAltDeg && altDeg <= labelAltDeg + LABEL_HEIGHT_DEG,
    );

const getLabelStyle = (altDeg: number) =>
  ({ bottom: `${AXIS_SIZE - getAxisY(altDeg)}%` }) as const;

interface Props {
  position: Equatorial;
  visibility: Visibility;
  night: NightEphemeris;
  horizon: Horizon;
  nowMs: number;
}

export const AltitudeChart = ({
  position,
  visibility: { curve, peak },
  night,
  horizon,
  nowMs,
}: Props) => {
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [selection, setSelection] = useState<AltitudeSample>();
  const { timeZone } = night.site;
  const horizonAnchor = findHorizonLabelAnchor(
    curve,
    getAxisX(night, nowMs) / AXIS_SIZE,
  );

  return (
    <NightAxis
      accessible
      role="img"
      aria-label={`Altitude curve, highest ${formatQuantity(peak.altDeg, '°')} at ${formatTime(peak.timeMs, timeZone)}`}
      night={night}
      nowMs={nowMs}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      className="h-[150px]"
    >
      {size && (
        <AltitudeLines
          curve={curve}
          width={size.width}
          height={size.height}
          onSelect={setSelection}
        />
      )}
      <View className="pointer-events-none absolute inset-0">
        {GRID_ALTITUDES_DEG.map((altDeg) => (
          <Text
            key={altDeg}
            variant="small"
            color="textMuted"
            className={mergeClasses(
              'absolute',
              crossesLeftLabel(curve, altDeg) ? 'right-1.5' : 'left-1.5',
            )}
            style={getLabelStyle(altDeg)}
          >
            {formatQuantity(altDeg, '°')}
          </Text>
        ))}
        <Text
          variant="small"
          color="textMuted"
          className="absolute -ml-20 mb-0.5 w-40 text-center"
          style={
            horizonAnchor && {
              ...getLabelStyle(horizonAnchor.horizonAltDeg),
              left: `${getAxisX(night, horizonAnchor.timeMs)}%`,
            }
          }
        >
          {horizon.profile.length > 0
            ? 'Your horizon'
            : `Your horizon ${formatQuantity(horizon.minAltDeg, '°')}`}
        </Text>
        {isWithinSpan(nowMs, night.span) && (
          <View
            className="absolute -ml-1 -mt-1 h-2 w-2 rounded-full bg-text"
            style={{
              left: `${getAxisX(night, nowMs)}%`,
              top: `${getAxisY(computeHorizontal(position, night.site, nowMs).altDeg)}%`,
            }}
          />
        )}
        {selection && (
          <DotChip
            label={joinDetails(
              formatTime(selection.timeMs, timeZone),
              formatQuantity(selection.altDeg, '°'),
            )}
            className="absolute right-1.5 top-1.5"
          />
        )}
      </View>
    </NightAxis>
  );
};
