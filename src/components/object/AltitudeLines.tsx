import { memo, useMemo } from 'react';

import { GRID_ALTITUDES_DEG, ZENITH_ALT_DEG } from '@/astronomy/angles';
import type { CurveSample } from '@/astronomy/visibility';
import { LinePlot } from '@/components/charts/LinePlot';
import { useColors } from '@/theme/use-colors';

const AREA_OPACITY = 0.12;

interface Props {
  curve: CurveSample[];
  width: number;
  height: number;
  /** Called with the sample under the finger, and with undefined on release. */
  onSelect: (sample: CurveSample | undefined) => void;
}

const UnmemoizedAltitudeLines = ({ curve, width, height, onSelect }: Props) => {
  const colors = useColors();
  const data = useMemo(
    () => curve.map((sample) => ({ ...sample, time: new Date(sample.timeMs) })),
    [curve],
  );

  return (
    <LinePlot
      data={data}
      xKey="time"
      series={[
        {
          yKey: 'horizonAltDeg',
          label: 'Horizon',
          color: colors.textMuted,
          strokeWidth: 1,
          strokeDasharray: [4, 4],
        },
        {
          yKey: 'altDeg',
          label: 'Altitude',
          color: colors.curve,
          strokeWidth: 2.5,
          area: true,
          areaFill: { fromOpacity: AREA_OPACITY, toOpacity: AREA_OPACITY },
        },
      ]}
      width={width}
      height={height}
      yDomain={[0, ZENITH_ALT_DEG]}
      referenceLines={GRID_ALTITUDES_DEG.map((y) => ({
        y,
        color: colors.border,
        opacity: 1,
      }))}
      crosshair={{ color: colors.text }}
      interaction={{
        mode: 'scrub',
        selectionPersistence: 'whileActive',
        onSelect: ({ index }) => onSelect(curve[index]),
        onGestureEnd: () => onSelect(undefined),
      }}
    />
  );
};

export const AltitudeLines = memo(UnmemoizedAltitudeLines);
