import { View } from 'react-native';

import type { ColorToken } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** A note at the trailing edge, such as "6 of 7 connected". */
  detail?: string;
  detailColor?: ColorToken;
  /** A link at the trailing edge, such as "See all". */
  action?: {
    label: string;
    onPress: () => void;
    accessibilityLabel?: string;
    isDisabled?: boolean;
  };
}

export const SectionHeader = ({
  title,
  detail,
  detailColor = 'accent',
  action,
}: Props) => (
  <View className="-mb-3 -mt-1 min-h-11 flex-row items-center justify-between gap-3">
    <Text variant="subheading" role="heading" className="shrink">
      {title}
    </Text>
    {Boolean(detail) && (
      <Text variant="captionStrong" color={detailColor}>
        {detail}
      </Text>
    )}
    {action && (
      <Touchable
        aria-label={action.accessibilityLabel}
        isDisabled={action.isDisabled}
        onPress={() => action.onPress()}
        className="h-11 min-w-11 items-end justify-center"
      >
        <Text variant="captionStrong" color="accent">
          {action.label}
        </Text>
      </Touchable>
    )}
  </View>
);
