import { Circle, G, Line, Rect } from 'react-native-svg';

import type { RotatorStatus } from '@/api/types.gen';
import { FULL_CIRCLE_DEG } from '@/astronomy/angles';
import { useColors } from '@/theme/use-colors';

import { CompassLabels } from './CompassLabels';
import { Dial, DIAL_RADIUS } from './Dial';

const TICK_INTERVAL_DEG = 15;
const TICK_LENGTH = 5;
const TICK_ANGLES_DEG = Array.from(
  { length: FULL_CIRCLE_DEG / TICK_INTERVAL_DEG },
  (_, index) => index * TICK_INTERVAL_DEG,
);
const SENSOR_WIDTH = 66;
const SENSOR_HEIGHT = 44;

interface Props {
  status: RotatorStatus;
}

/** The sensor at its angle, with a pointer from its top edge. Sky directions show once the rotator is synced. */
export const RotatorDial = ({ status: { angleDeg, synced } }: Props) => {
  const colors = useColors();

  return (
    <Dial>
      {TICK_ANGLES_DEG.map((tickDeg) => (
        <Line
          key={tickDeg}
          y1={-DIAL_RADIUS}
          y2={TICK_LENGTH - DIAL_RADIUS}
          stroke={colors.borderStrong}
          transform={`rotate(${tickDeg})`}
        />
      ))}
      {synced && <CompassLabels />}
      {angleDeg !== null && (
        <G
          transform={`rotate(${-angleDeg})`}
          stroke={colors.accent}
          strokeWidth={1.5}
          fill={colors.accent}
        >
          <Rect
            x={-SENSOR_WIDTH / 2}
            y={-SENSOR_HEIGHT / 2}
            width={SENSOR_WIDTH}
            height={SENSOR_HEIGHT}
            rx={3}
            fillOpacity={0.12}
          />
          <Line y1={-SENSOR_HEIGHT / 2} y2={TICK_LENGTH - DIAL_RADIUS} />
          <Circle cy={TICK_LENGTH - DIAL_RADIUS} r={2.5} />
        </G>
      )}
    </Dial>
  );
};
