import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { FULL_CIRCLE_DEG } from '@/astronomy/angles';
import { IconButton } from '@/components/IconButton';
import { createSliderAccessibilityProps } from '@/components/slider-accessibility';
import { formatQuantity } from '@/helpers/formatting/format-number';
import type { FrameRotation } from '@/hooks/framing/use-frame-rotation';
import { useColors } from '@/theme/use-colors';

const SCALE_PT_PER_DEG = 3.5;
const MINOR_STEP_DEG = 2;
const MAJOR_STEP_DEG = 10;
/** An even number of major steps, so that one lies in the middle; wider than the panel on a tablet. */
const SPAN_DEG = 200;
const WIDTH_PT = SPAN_DEG * SCALE_PT_PER_DEG;
const HEIGHT_PT = 44;
const DRAG_THRESHOLD_PT = 2;

const createTickPath = (stepDeg: number, lengthPt: number) =>
  Array.from(
    { length: SPAN_DEG / stepDeg },
    (_, index) =>
      `M${index * stepDeg * SCALE_PT_PER_DEG} ${(HEIGHT_PT - lengthPt) / 2}v${lengthPt}`,
  ).join('');

const MINOR_TICK_PATH = createTickPath(MINOR_STEP_DEG, 10);
const MAJOR_TICK_PATH = createTickPath(MAJOR_STEP_DEG, 18);

interface Props {
  rotation: FrameRotation;
}

export const RotationRuler = ({
  rotation: {
    sharedDeg,
    rotationDeg,
    rotateFrame,
    finishRotation,
    stepRotation,
  },
}: Props) => {
  const colors = useColors();
  const ticksStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -(sharedDeg.get() % MAJOR_STEP_DEG) * SCALE_PT_PER_DEG },
    ],
  }));
  const drag = Gesture.Pan()
    .withTestId('rotation-ruler')
    .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
    .onChange(({ changeX }) => rotateFrame(-changeX / SCALE_PT_PER_DEG))
    .onEnd(() => finishRotation());

  return (
    <View className="-mx-3 flex-row items-center">
      <IconButton
        icon="minus"
        accessibilityLabel="Decrease rotation"
        onPress={() => stepRotation(-1)}
      />
      <GestureDetector gesture={drag}>
        <View
          collapsable={false}
          {...createSliderAccessibilityProps(stepRotation)}
          aria-label="Rotation"
          aria-valuemin={0}
          aria-valuemax={FULL_CIRCLE_DEG}
          aria-valuenow={rotationDeg}
          aria-valuetext={formatQuantity(rotationDeg, '°')}
          className="h-11 flex-1 items-center justify-center overflow-hidden"
        >
          <Animated.View
            style={[
              { position: 'absolute', pointerEvents: 'none' },
              ticksStyle,
            ]}
          >
            <Svg width={WIDTH_PT} height={HEIGHT_PT}>
              <Path d={MINOR_TICK_PATH} stroke={colors.borderStrong} />
              <Path d={MAJOR_TICK_PATH} stroke={colors.textMuted} />
            </Svg>
          </Animated.View>
          <View className="h-8 w-[3px] rounded-full bg-accent" />
        </View>
      </GestureDetector>
      <IconButton
        icon="plus"
        accessibilityLabel="Increase rotation"
        onPress={() => stepRotation(1)}
      />
    </View>
  );
};
