import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PolarCorrection } from '@/api/types.gen';
import { Readings } from '@/components/devices/Readings';
import { NoticeCard } from '@/components/NoticeCard';
import { Text } from '@/components/Text';
import { clampValue } from '@/helpers/clamp-value';
import {
  formatPolarError,
  isAligned,
  isFarFromAligned,
} from '@/helpers/polar-alignment';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { mergeClasses } from '@/theme/merge-classes';

import { CorrectionCard } from './CorrectionCard';
import { PolarTarget } from './PolarTarget';

/** The target takes the height that the other content leaves, so that both arrows show without scrolling. */
const OTHER_CONTENT_HEIGHT_PT = { portrait: 450, landscape: 210 };
const MIN_TARGET_SIZE_PT = 110;
const MAX_TARGET_WIDTH_FRACTION = { portrait: 0.82, landscape: 0.3 };

interface Props {
  correction: PolarCorrection;
}

export const PolarCorrections = ({ correction }: Props) => {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const orientation = isLandscape ? 'landscape' : 'portrait';
  const targetSize = clampValue(
    height -
      insets.top -
      insets.bottom -
      OTHER_CONTENT_HEIGHT_PT[orientation] * Math.max(fontScale, 1),
    MIN_TARGET_SIZE_PT,
    width * MAX_TARGET_WIDTH_FRACTION[orientation],
  );
  const { totalErrorArcmin } = correction;
  const totalLabel = isAligned(totalErrorArcmin)
    ? 'Total error · aligned'
    : 'Total error';

  return (
    <>
      {isFarFromAligned(totalErrorArcmin) && (
        <NoticeCard
          tone="warning"
          title="Far from aligned"
          message="Point the mount roughly at the pole and check its latitude, then measure again."
        />
      )}
      <Readings
        className={mergeClasses(
          'gap-3',
          isLandscape && 'flex-row items-center',
        )}
      >
        <View className="grow items-center pt-1">
          <PolarTarget correction={correction} size={targetSize} />
          <View
            accessible
            aria-label={`${totalLabel}: ${formatPolarError(totalErrorArcmin)}`}
            className="items-center pt-2"
          >
            <Text variant="caption" color="textMuted">
              {totalLabel}
            </Text>
            <Text
              variant="title"
              color={isAligned(totalErrorArcmin) ? 'accent' : 'text'}
              isTabular
            >
              {formatPolarError(totalErrorArcmin)}
            </Text>
          </View>
        </View>
        <View className={mergeClasses('gap-2.5', isLandscape && 'w-1/2')}>
          <CorrectionCard
            axisName="Azimuth"
            errorArcmin={correction.azimuthErrorArcmin}
            direction={correction.azimuthDirection}
          />
          <CorrectionCard
            axisName="Altitude"
            errorArcmin={correction.altitudeErrorArcmin}
            direction={correction.altitudeDirection}
          />
        </View>
      </Readings>
    </>
  );
};
