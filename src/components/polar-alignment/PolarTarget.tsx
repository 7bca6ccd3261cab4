import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { PolarCorrection } from '@/api/types.gen';
import { DialLabel } from '@/components/devices/dials/Dial';
import { formatQuantity } from '@/helpers/formatting/format-number';
import { isAligned, MAX_ALIGNED_ERROR_ARCMIN } from '@/helpers/polar-alignment';
import { useColors } from '@/theme/use-colors';

const SIZE = 300;
const RIM_WIDTH = 6;
const RADIUS = (SIZE - RIM_WIDTH) / 2;
const DOT_RADIUS = 8;
const RIM_ERROR_ARCMIN = 30;
const RING_ERRORS_ARCMIN = [3, 10];

/** Logarithmic, so that the last arcminutes are as easy to follow as the first. */
const getErrorRadius = (errorArcmin: number) =>
  Math.min(
    (RADIUS * Math.log1p(errorArcmin)) / Math.log1p(RIM_ERROR_ARCMIN),
    RADIUS - DOT_RADIUS,
  );

/** The mount's axis lies opposite to the directions in which it must move. */
const getAxisPoint = (correction: PolarCorrection) => {
  const angleRad = Math.atan2(
    correction.altitudeErrorArcmin *
      (correction.altitudeDirection === 'up' ? 1 : -1),
    correction.azimuthErrorArcmin *
      (correction.azimuthDirection === 'left' ? 1 : -1),
  );
  const radius = getErrorRadius(correction.totalErrorArcmin);
  return { x: radius * Math.cos(angleRad), y: radius * Math.sin(angleRad) };
};

interface Props {
  correction: PolarCorrection;
  size: number;
}

/** The mount's polar axis as a dot, around the celestial pole at the centre. */
export const PolarTarget = ({ correction, size }: Props) => {
  const colors = useColors();
  const { x, y } = getAxisPoint(correction);
  const dotColor = isAligned(correction.totalErrorArcmin)
    ? colors.accent
    : colors.warning;

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
      >
        <Circle
          r={RADIUS}
          fill={colors.inset}
          stroke={colors.borderStrong}
          strokeWidth={RIM_WIDTH}
        />
        <Path
          d={`M${-RADIUS} 0H${RADIUS}M0 ${-RADIUS}V${RADIUS}`}
          stroke={colors.borderStrong}
        />
        {RING_ERRORS_ARCMIN.map((errorArcmin) => (
          <Circle
            key={errorArcmin}
            r={getErrorRadius(errorArcmin)}
            fill="none"
            stroke={colors.borderStrong}
          />
        ))}
        {RING_ERRORS_ARCMIN.map((errorArcmin) => (
          <DialLabel
            key={errorArcmin}
            x={12}
            y={-getErrorRadius(errorArcmin) - 8}
            text={formatQuantity(errorArcmin, '′')}
          />
        ))}
        <Circle
          r={getErrorRadius(MAX_ALIGNED_ERROR_ARCMIN)}
          fill={colors.accent}
          fillOpacity={0.12}
          stroke={colors.accent}
        />
        <Line x2={x} y2={y} stroke={dotColor} strokeDasharray="3 4" />
        <Circle cx={x} cy={y} r={DOT_RADIUS} fill={dotColor} />
      </Svg>
    </View>
  );
};
