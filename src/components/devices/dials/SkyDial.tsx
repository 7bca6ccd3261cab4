import { Circle, Line } from 'react-native-svg';

import type { MountStatus } from '@/api/types.gen';
import { GRID_ALTITUDES_DEG, ZENITH_ALT_DEG } from '@/astronomy/angles';
import { useColors } from '@/theme/use-colors';

import { CompassLabels } from './CompassLabels';
import { Dial, DIAL_RADIUS, getDialPoint } from './Dial';

const getAltitudeRadius = (altDeg: number) =>
  DIAL_RADIUS * (1 - Math.max(altDeg, 0) / ZENITH_ALT_DEG);

interface Props {
  status: MountStatus;
}

/** Where the mount points, with the zenith at the centre and the meridian dashed. */
export const SkyDial = ({ status: { altDeg, azDeg, parked } }: Props) => {
  const colors = useColors();
  const position =
    altDeg !== null &&
    azDeg !== null &&
    getDialPoint(azDeg, getAltitudeRadius(altDeg));
  const fill = parked ? colors.textMuted : colors.accent;

  return (
    <Dial>
      {GRID_ALTITUDES_DEG.map((gridAltDeg) => (
        <Circle
          key={gridAltDeg}
          r={getAltitudeRadius(gridAltDeg)}
          fill="none"
          stroke={colors.border}
        />
      ))}
      <Line
        y1={-DIAL_RADIUS}
        y2={DIAL_RADIUS}
        stroke={colors.borderStrong}
        strokeDasharray="3 3"
      />
      <CompassLabels />
      {position && (
        <>
          <Circle
            cx={position.x}
            cy={position.y}
            r={8}
            fill={fill}
            fillOpacity={0.25}
          />
          <Circle cx={position.x} cy={position.y} r={4} fill={fill} />
        </>
      )}
    </Dial>
  );
};
