import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorToken } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Without a label the icon is decorative, and screen readers skip it. */
  accessibilityLabel?: string;
}

export const Icon = ({
  name,
  size = 22,
  color = 'textMuted',
  accessibilityLabel,
}: Props) => {
  const colors = useColors();

  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      role="img"
      aria-label={accessibilityLabel}
      aria-hidden={!accessibilityLabel}
    />
  );
};
