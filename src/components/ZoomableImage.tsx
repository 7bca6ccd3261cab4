import { Zoomable } from '@likashefqet/react-native-image-zoom';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { FullResolutionImage } from './FullResolutionImage';

const MAX_SCALE = 12;
const DOUBLE_TAP_SCALE = 4;

interface Props extends ComponentProps<typeof FullResolutionImage> {
  /** Called when a pinch or double tap begins, for example to load a larger picture. */
  onZoomStart?: () => void;
}

/** Fills its parent with a picture that zooms by pinch and double tap. */
export const ZoomableImage = ({ onZoomStart, ...imageProps }: Props) => (
  <View className="flex-1 overflow-hidden bg-inset">
    <Zoomable
      maxScale={MAX_SCALE}
      doubleTapScale={DOUBLE_TAP_SCALE}
      isDoubleTapEnabled

      onPinchStart={() => onZoomStart?.()}
      onDoubleTap={() => onZoomStart?.()}
    >
      <FullResolutionImage {...imageProps} />
    </Zoomable>
  </View>
);
