import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Mark } from './Mark';
import { Text } from './Text';

interface Props {
  caption: string;
  className?: string;
}

export const Wordmark = ({ caption, className }: Props) => (
  <View className={mergeClasses('items-center', className)}>
    <Mark />
    <Text variant="title" role="heading" className="text-[34px] leading-[42px]">
      Culmina
    </Text>
    <Text color="textMuted" className="text-center">
      {caption}
    </Text>
  </View>
);
