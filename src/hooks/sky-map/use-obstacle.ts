import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Rectangle } from '@/astronomy/sky-map/sky-map.types';

/** The area that a control covers on the map, and the `onLayout` handler that measures it. */
export const useObstacle = () => {
  const [bounds, setBounds] = useState<Rectangle>({
    left: 0,
    top: 0,
    right: 0,
    bottom: 0,
  });

  const measureBounds = ({ nativeEvent }: LayoutChangeEvent) => {
    const { x, y, width, height } = nativeEvent.layout;
    setBounds({ left: x, top: y, right: x + width, bottom: y + height });
  };

  return [bounds, measureBounds] as const;
};
