import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type { FieldOfView } from '@/astronomy/field-of-view';
import { Icon } from '@/components/Icon';
import type { FramingCamera } from '@/hooks/framing/use-framing-camera';

import { createSkyTransform, HANDLE_OFFSET_PT } from './frame-geometry';

const HANDLE_SIZE_PT = 26;

interface Props {
  camera: FramingCamera;
  rotationDeg: SharedValue<number>;
  /** In tangent-plane degrees. */
  size: FieldOfView;
}

export const SensorFrame = ({
  camera: { view, frameCenter },
  rotationDeg,
  size: { widthDeg, heightDeg },
}: Props) => {
  const frameStyle = useAnimatedStyle(() => ({
    width: widthDeg * view.get().scalePtPerDeg,
    height: heightDeg * view.get().scalePtPerDeg,
    transform: createSkyTransform(
      view.get(),
      frameCenter.get(),
      rotationDeg.get(),
      1,
    ),
  }));

  return (
    <Animated.View style={[{ position: 'absolute' }, frameStyle]}>
      <View className="absolute inset-0 items-center justify-center border-2 border-accent">
        <View className="absolute h-5 w-px bg-accent" />
        <View className="absolute h-px w-5 bg-accent" />
      </View>
      <View
        className="absolute inset-x-0 bottom-full items-center"
        style={{ height: HANDLE_OFFSET_PT + HANDLE_SIZE_PT / 2 }}
      >
        <View
          testID="rotation-handle"
          className="items-center justify-center rounded-full bg-accent"
          style={{ width: HANDLE_SIZE_PT, height: HANDLE_SIZE_PT }}
        >
          <Icon name="arrow-left-right" size={16} color="inset" />
        </View>
        <View className="w-0.5 flex-1 bg-accent" />
      </View>
    </Animated.View>
  );
};
