import { View } from 'react-native';

import { Text } from '@/components/Text';

export const FramingCompass = () => (
  <View
    accessible
    role="img"
    aria-label="North is up, east is left"
    className="pointer-events-none h-[52px] w-11"
  >
    <Text variant="small" color="textMuted" className="absolute right-0 top-0">
      N
    </Text>
    <View className="absolute bottom-2 right-1 h-[26px] w-[26px] border-b border-r border-textMuted" />
    <Text
      variant="small"
      color="textMuted"
      className="absolute bottom-0 left-0.5"
    >
      E
    </Text>
  </View>
);
