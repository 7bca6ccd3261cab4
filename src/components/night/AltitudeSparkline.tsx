import { Polyline } from 'react-native-svg';

import type { AltitudeSample } from '@/astronomy/astronomy.types';
import type { NightEphemeris } from '@/astronomy/night-ephemeris';
import { useColors } from '@/theme/use-colors';

import { formatCurvePoints } from './night-axis';
import { NightAxis } from './NightAxis';

interface Props {
  night: NightEphemeris;
  curve: AltitudeSample[];
  nowMs: number;
}

/** The small altitude curve at the end of a row. */
export const AltitudeSparkline = ({ night, curve, nowMs }: Props) => {
  const colors = useColors();

  return (
    <NightAxis
      aria-hidden
      night={night}
      nowMs={nowMs}
      className="h-10 w-1/4 max-w-32 rounded-md"
      plot={
        <Polyline
          points={formatCurvePoints(night, curve)}
          fill="none"
          stroke={colors.curve}
          strokeWidth={1.5}
          vectorEffect="non-scaling-stroke"
        />
      }
    />
  );
};
