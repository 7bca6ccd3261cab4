import { ActivityIndicator } from 'react-native-paper';

import type { ColorToken } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

interface Props {
  size?: number;
  color?: ColorToken;
}

export const Spinner = ({ size = 18, color = 'accent' }: Props) => {
  const colors = useColors();

  return <ActivityIndicator size={size} color={colors[color]} />;
};
