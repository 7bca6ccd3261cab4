import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type { CatalogObject } from '@/api/types.gen';
import { ARCMIN_PER_DEGREE } from '@/astronomy/angles';
import type { FramingView } from '@/astronomy/framing-view';
import { useColors } from '@/theme/use-colors';

import { createSkyTransform } from './frame-geometry';

const MIN_SIZE_PT = 8;
const ELLIPSE_STYLE = {
  position: 'absolute',
  minWidth: MIN_SIZE_PT,
  minHeight: MIN_SIZE_PT,
  borderRadius: '50%',
  borderWidth: 1,
} as const;

interface Props {
  object: CatalogObject;
  view: DerivedValue<FramingView>;
}

/** The object's catalogue size and angle, to frame by while there is no sky image. */
export const ObjectOutline = ({ object, view }: Props) => {
  const colors = useColors();
  const { raHours, decDeg, sizeArcmin, minorSizeArcmin, positionAngleDeg } =
    object;
  const majorAxisDeg = (sizeArcmin ?? 0) / ARCMIN_PER_DEGREE;
  const minorAxisDeg = (minorSizeArcmin ?? sizeArcmin ?? 0) / ARCMIN_PER_DEGREE;

  const placementStyle = useAnimatedStyle(() => ({
    width: minorAxisDeg * view.get().scalePtPerDeg,
    height: majorAxisDeg * view.get().scalePtPerDeg,
    transform: createSkyTransform(
      view.get(),
      { raHours, decDeg },
      positionAngleDeg ?? 0,
      1,
    ),
  }));

  return (
    <Animated.View
      style={[
        ELLIPSE_STYLE,
        { borderColor: colors.borderStrong, backgroundColor: colors.surface },
        placementStyle,
      ]}
    />
  );
};
