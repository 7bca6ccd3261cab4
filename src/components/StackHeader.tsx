import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/helpers/navigation/navigate-back';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  trailing?: ReactNode;
}

export const StackHeader = ({ title, trailing }: Props) => (
  <View
    pointerEvents="box-none"
    className="min-h-14 flex-row items-center gap-1 pl-1.5 pr-4"
  >
    <IconButton
      icon="chevron-left"
      iconSize={30}
      color="text"
      accessibilityLabel="Back"
      onPress={navigateBack}
    />
    <View className="pointer-events-none flex-1 pr-2">
      {Boolean(title) && (
        <Text variant="heading" role="heading" numberOfLines={1}>
          {title}
        </Text>
      )}
    </View>
    {trailing}
  </View>
);
