import { mergeClasses } from '@/theme/merge-classes';
import type { ColorToken } from '@/theme/tokens';
import { useIsRedLight } from '@/theme/use-colors';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'destructive' | 'destructiveOutline' | 'link';

const VARIANTS: Record<ButtonVariant, { classes: string; color: ColorToken }> =
  {
    primary: { classes: 'bg-primary', color: 'text' },
    secondary: { classes: 'bg-surfaceRaised', color: 'text' },
    destructive: {
      classes: 'border border-errorBorder bg-destructive',
      color: 'text',
    },
    destructiveOutline: {
      classes: 'border border-errorBorder',
      color: 'error',
    },
    link: { classes: 'min-h-11', color: 'accent' },
  };

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** The smaller size, for a button inside a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled,
  isBusy = false,
  accessibilityLabel = label,
  className,
}: Props) => {
  const { classes, color } = VARIANTS[variant];
  // In red light a destructive fill equals the primary one, so an icon tells them apart.
  const needsWarningIcon = useIsRedLight() && variant === 'destructive';
  const iconName = icon ?? (needsWarningIcon ? 'alert-outline' : undefined);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      isBusy={isBusy}
      onPress={() => onPress()}
      className={mergeClasses(
        'flex-row items-center justify-center gap-1.5 rounded-control py-1.5',
        isCompact ? 'min-h-11 px-4' : 'min-h-12 px-2.5',
        classes,
        className,
      )}
    >
      {isBusy && <Spinner size={16} color={color} />}
      {!isBusy && iconName && <Icon name={iconName} size={20} color={color} />}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
};
