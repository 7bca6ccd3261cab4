import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

import type { ViewportSize } from '@/astronomy/astronomy.types';

interface Props extends Omit<ViewProps, 'children' | 'onLayout'> {
  children: (size: ViewportSize) => ReactNode;
}

/** Renders its children once its own size is known. */
export const MeasuredView = ({ children, ...viewProps }: Props) => {
  const [size, setSize] = useState<ViewportSize | null>(null);

  const storeSize = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can report an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  };

  return (
    <View onLayout={storeSize} {...viewProps}>
      {size && children(size)}
    </View>
  );
};
