import { View } from 'react-native';

import type { Night } from '@/api/types.gen';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/helpers/formatting/format-number';

interface Props {
  night: Night;
}

/** "38 / 92", or "38 taken" for a sequence with no fixed frame count. */
export const FrameCounter = ({
  night: { frameCount, plannedFrameCount, sequenceProgress },
}: Props) => (
  <View
    accessible
    role="progressbar"
    aria-label={
      plannedFrameCount
        ? `${frameCount} of ${formatCount(plannedFrameCount, 'frame')}`
        : formatCount(frameCount, 'frame')
    }
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(sequenceProgress * 100)}
    className="flex-row items-baseline gap-1"
  >
    <Text variant="metric" isTabular>
      {formatNumber(frameCount)}
    </Text>
    <Text variant="caption" color="textMuted" isTabular>
      {plannedFrameCount ? `/ ${formatNumber(plannedFrameCount)}` : 'taken'}
    </Text>
  </View>
);
