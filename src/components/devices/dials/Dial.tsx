import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Text as SvgText } from 'react-native-svg';

import { RADIANS_PER_DEGREE } from '@/astronomy/angles';
import { type ColorToken, fontFamilies } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

export const DIAL_RADIUS = 55;

/** Leaves room for labels around the disc. */
const DIAL_SIZE = 136;
const LABEL_FONT_SIZE = 11;
const LABEL_BASELINE_OFFSET = 4;

/** `angleDeg` counts anticlockwise from the top, as on a sky chart with north up and east left. */
export const getDialPoint = (angleDeg: number, radius: number) => ({
  x: -radius * Math.sin(angleDeg * RADIANS_PER_DEGREE),
  y: -radius * Math.cos(angleDeg * RADIANS_PER_DEGREE),
});

interface LabelProps {
  x: number;
  y: number;
  text: string;
  color?: ColorToken;
}

/** Text centred on a point of an SVG. */
export const DialLabel = ({ x, y, text, color = 'textMuted' }: LabelProps) => {
  const colors = useColors();

  return (
    <SvgText
      x={x}
      y={y + LABEL_BASELINE_OFFSET}
      textAnchor="middle"
      fill={colors[color]}
      fontFamily={fontFamilies.medium}
      fontSize={LABEL_FONT_SIZE}
    >
      {text}
    </SvgText>
  );
};

interface Props {
  radius?: number;
  /** SVG shapes, with the origin at the centre. */
  children: ReactNode;
}

/** A round figure that illustrates the readings beside it. */
export const Dial = ({ radius = DIAL_RADIUS, children }: Props) => {
  const colors = useColors();

  return (
    <View aria-hidden className="aspect-square">
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`}
      >
        <Circle r={radius} fill={colors.inset} stroke={colors.borderStrong} />
        {children}
      </Svg>
    </View>
  );
};
