import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type { FramingView } from '@/astronomy/framing-view';
import { AuthenticatedImage } from '@/components/AuthenticatedImage';
import type { ImageLayer } from '@/hooks/framing/use-sky-image-layers';

import { createSkyTransform } from './frame-geometry';

/** The layout size; a transform scales the image to the view. */
const SIDE_PT = 1024;

interface Props {
  layer: ImageLayer;
  view: DerivedValue<FramingView>;
  isLoaded: boolean;
  onLoad: (layer: ImageLayer) => void;
  onError: (imageUrl: string) => void;
}

export const SkyImageLayer = ({
  layer,
  view,
  isLoaded,
  onLoad,
  onError,
}: Props) => {
  const { field, skyImage } = layer;
  const placementStyle = useAnimatedStyle(() => ({
    transform: createSkyTransform(
      view.get(),
      field,
      0,
      (field.fieldDeg * view.get().scalePtPerDeg) / SIDE_PT,
    ),
  }));

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: SIDE_PT,
          height: SIDE_PT,
          opacity: isLoaded ? 1 : 0,
        },
        placementStyle,
      ]}
    >
      <AuthenticatedImage
        url={skyImage.imageUrl}
        accessibilityLabel="Sky image"
        allowDownscaling={false}
        onLoad={() => onLoad(layer)}
        onError={() => onError(skyImage.imageUrl)}
        className="flex-1"
      />
    </Animated.View>
  );
};
