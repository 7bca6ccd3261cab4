import { mergeClasses } from '@/theme/merge-classes';
import type { ColorToken } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorToken;
  iconSize?: number;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export const IconButton = ({
  icon,
  accessibilityLabel,
  onPress,
  color,
  iconSize,
  isDisabled,
  isBusy,
  className,
}: Props) => (
  <Touchable
    aria-label={accessibilityLabel}
    isDisabled={isDisabled}
    isBusy={isBusy}
    onPress={() => onPress()}
    className={mergeClasses(
      'h-11 w-11 items-center justify-center rounded-full',
      className,
    )}
  >
    {isBusy ? <Spinner /> : <Icon name={icon} size={iconSize} color={color} />}
  </Touchable>
);
