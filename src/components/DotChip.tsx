import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';
import type { ColorToken } from '@/theme/tokens';

import { Dot, type DotState } from './Dot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  dot?: DotState;
  icon?: IconName;
  color?: ColorToken;
  iconColor?: ColorToken;
  className?: string;
}

/** A status label; translucent, so that it also sits on a picture. */
export const DotChip = ({
  label,
  dot,
  icon,
  color = 'text',
  iconColor = color,
  className,
}: Props) => (
  <View
    className={mergeClasses(
      'min-h-[30px] flex-row items-center gap-1.5 rounded-card bg-panel px-2.5',
      className,
    )}
  >
    {icon && <Icon name={icon} size={15} color={iconColor} />}
    <Text
      variant="smallStrong"
      color={color}
      isTabular
      numberOfLines={1}
      className="shrink"
    >
      {label}
    </Text>
    {dot && <Dot state={dot} />}
  </View>
);
