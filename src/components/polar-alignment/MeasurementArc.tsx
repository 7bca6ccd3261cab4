import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { getDialPoint } from '@/components/devices/dials/Dial';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { mergeClasses } from '@/theme/merge-classes';
import { useColors } from '@/theme/use-colors';

const WIDTH_PT = 256;
const HEIGHT_PT = 190;
const POLE = { x: WIDTH_PT / 2, y: 166 };
const ARC_RADIUS_PT = 138;
const MARKER_SIZE_PT = 48;
const POINT_ANGLES_DEG = [42, 0, -42];

const POINTS = POINT_ANGLES_DEG.map((angleDeg) =>
  getDialPoint(angleDeg, ARC_RADIUS_PT),
).map(({ x, y }) => ({ x: POLE.x + x, y: POLE.y + y }));
const ARC_PATH = `M${POINTS.map(({ x, y }) => `${x} ${y}`).join(`A${ARC_RADIUS_PT} ${ARC_RADIUS_PT} 0 0 1 `)}`;

export const MEASUREMENT_POINT_COUNT = POINTS.length;

const getMarkerStyle = ({ x, y }: typeof POLE) => ({
  left: x - MARKER_SIZE_PT / 2,
  top: y - MARKER_SIZE_PT / 2,
  width: MARKER_SIZE_PT,
  height: MARKER_SIZE_PT,
});

interface MarkerProps extends Props {
  index: number;
}

const PointSymbol = ({
  index,
  measuredPointCount,
  isMeasuring,
}: MarkerProps) => {
  if (index < measuredPointCount)
    return <Icon name="check-bold" size={26} color="text" />;
  if (index === measuredPointCount && isMeasuring) return <Spinner size={24} />;
  return (
    <Text variant="heading" color="textMuted">
      {index + 1}
    </Text>
  );
};

interface Props {
  measuredPointCount: number;
  isMeasuring: boolean;
}

/** The three measurement points on their arc around the pole. */
export const MeasurementArc = (progress: Props) => {
  const colors = useColors();

  return (
    <View aria-hidden className="self-center">
      <Svg width={WIDTH_PT} height={HEIGHT_PT}>
        {POINTS.map(({ x, y }, index) => (
          <Line
            key={index}
            x1={POLE.x}
            y1={POLE.y}
            x2={x}
            y2={y}
            stroke={colors.borderStrong}
            strokeDasharray="2 5"
          />
        ))}
        <Path
          d={ARC_PATH}
          fill="none"
          stroke={colors.borderStrong}
          strokeWidth={2}
        />
      </Svg>
      <View
        className="absolute items-center justify-center rounded-full bg-surface"
        style={getMarkerStyle(POLE)}
      >
        <Icon name="star-four-points" size={30} color="accent" />
      </View>
      {POINTS.map((point, index) => (
        <View
          key={index}
          className={mergeClasses(
            'absolute items-center justify-center rounded-full border-2',
            index < progress.measuredPointCount
              ? 'border-accent bg-primary'
              : 'border-borderStrong bg-inset',
          )}
          style={getMarkerStyle(point)}
        >
          <PointSymbol index={index} {...progress} />
        </View>
      ))}
    </View>
  );
};
