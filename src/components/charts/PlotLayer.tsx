import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { PlotSize } from './plot-scale';

/** Room for a dot on the edge of the plot. */
const MARGIN_PT = 8;

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: -MARGIN_PT, top: -MARGIN_PT },
});

interface Props {
  size: PlotSize;
  /** SVG shapes, in points from the top left corner of the plot. */
  children: ReactNode;
}

export const PlotLayer = ({ size, children }: Props) => {
  const width = size.width + 2 * MARGIN_PT;
  const height = size.height + 2 * MARGIN_PT;

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-MARGIN_PT} ${-MARGIN_PT} ${width} ${height}`}
      style={styles.layer}
    >
      {children}
    </Svg>
  );
};
