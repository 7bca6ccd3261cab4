import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

interface Props {
  className?: string;
}

export const Divider = ({ className }: Props) => (
  <View className={mergeClasses('h-px bg-border', className)} />
);
