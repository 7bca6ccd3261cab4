import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export const Banner = ({ icon, message, actionLabel, onAction }: Props) => (
  <View className="mx-4 mb-3 flex-row items-center gap-2 rounded-sheet bg-surfaceRaised pl-3.5">
    <Icon name={icon} size={18} color="warning" />
    <Text
      variant="caption"
      role="status"
      aria-live="polite"
      className="flex-1 py-1"
    >
      {message}
    </Text>
    <Touchable
      onPress={() => onAction()}
      className="min-h-11 justify-center pl-2 pr-4"
    >
      <Text variant="captionStrong" color="accent">
        {actionLabel}
      </Text>
    </Touchable>
  </View>
);
