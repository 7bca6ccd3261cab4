import { View } from 'react-native';

import { useFrameTimeline } from '@/actions/frames';
import type { Frame } from '@/api/types.gen';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatNumber, joinDetails } from '@/helpers/formatting/format-number';
import { selectFilterPoints } from '@/helpers/frame-timeline';

const BUTTON_CLASSES = 'w-20 rounded-control bg-surfaceRaised';

interface Props {
  frame: Frame;
  /** Limits the steps to the frames of this filter. */
  filter: string | null;
  onSelect: (frameId: string) => void;
}

export const FrameStepper = ({ frame, filter, onSelect }: Props) => {
  const points = selectFilterPoints(
    useFrameTimeline(frame.nightId).data?.points ?? [],
    filter,
  );
  const index = points.findIndex((point) => point.id === frame.id);
  const isListed = index >= 0;
  const previous = points[index - 1];
  const next = isListed ? points[index + 1] : undefined;

  return (
    <View className="flex-row items-center gap-3 border-t border-border px-4 py-2">
      <IconButton
        icon="chevron-left"
        color="text"
        accessibilityLabel="Previous frame"
        isDisabled={!previous}
        onPress={() => previous && onSelect(previous.id)}
        className={BUTTON_CLASSES}
      />
      <Text
        variant="caption"
        color="textMuted"
        isTabular
        className="flex-1 text-center"
      >
        {isListed &&
          joinDetails(
            `${formatNumber(index + 1)} of ${formatNumber(points.length)}`,
            filter,
          )}
      </Text>
      <IconButton
        icon="chevron-right"
        color="text"
        accessibilityLabel="Next frame"
        isDisabled={!next}
        onPress={() => next && onSelect(next.id)}
        className={BUTTON_CLASSES}
      />
    </View>
  );
};
