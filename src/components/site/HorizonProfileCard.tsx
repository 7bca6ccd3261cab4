import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { HorizonPoint } from '@/api/types.gen';
import { FULL_CIRCLE_DEG, ZENITH_ALT_DEG } from '@/astronomy/angles';
import { createHorizon } from '@/astronomy/horizon';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useColors } from '@/theme/use-colors';

const COMPASS_POINTS = ['N', 'E', 'S', 'W', 'N'];

const formatOutline = (profile: HorizonPoint[]) => {
  const horizon = createHorizon(0, profile);
  const points = Array.from(
    { length: FULL_CIRCLE_DEG + 1 },
    (_, azDeg) => `${azDeg},${ZENITH_ALT_DEG - horizon.getAltDeg(azDeg)}`,
  );
  return `0,${ZENITH_ALT_DEG} ${points.join(' ')} ${FULL_CIRCLE_DEG},${ZENITH_ALT_DEG}`;
};

interface Props {
  profile: HorizonPoint[];
}

export const HorizonProfileCard = ({ profile }: Props) => {
  const colors = useColors();

  return (
    <Card className="gap-1">
      <Text variant="bodyStrong">Horizon from your rig</Text>
      <Text variant="caption" color="textMuted">
        Used wherever it is higher than your horizon altitude.
      </Text>
      <View
        aria-hidden
        className="mt-2 h-20 overflow-hidden rounded-lg bg-inset"
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${FULL_CIRCLE_DEG} ${ZENITH_ALT_DEG}`}
          preserveAspectRatio="none"
        >
          <Polygon points={formatOutline(profile)} fill={colors.borderStrong} />
        </Svg>
      </View>
      <View aria-hidden className="flex-row justify-between">
        {COMPASS_POINTS.map((compassPoint, index) => (
          <Text key={index} variant="small" color="textMuted">
            {compassPoint}
          </Text>
        ))}
      </View>
    </Card>
  );
};
