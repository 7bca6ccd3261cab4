import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';
import type { ColorToken } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_CLASSES =
  'min-h-[54px] flex-1 flex-row items-center gap-3 py-2.5';

interface Props {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorToken;
  subtitleColor?: ColorToken;
  icon?: IconName;
  iconColor?: ColorToken;
  /** Replaces the icon, for example with a thumbnail. */
  leading?: ReactNode;
  /** Muted text at the trailing edge, such as a time. */
  value?: string;
  /** Passive content at the trailing edge, such as a dot. */
  trailing?: ReactNode;
  /** A control at the trailing edge, outside the row's own press target. */
  action?: ReactNode;
  /** Content below the subtitle, such as a progress bar. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export const Row = ({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'textMuted',
  icon,
  iconColor,
  leading,
  value,
  trailing,
  action,
  children,
  onPress,
  hasChevron = Boolean(onPress) && !action,
  isDisabled,
  isBusy = false,
  accessibilityLabel,
  className,
}: Props) => {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={iconColor} />)}
      <View className="flex-1">
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {Boolean(value) && (
        <Text
          variant="caption"
          color="textMuted"
          isTabular
          className="max-w-[50%] text-right"
        >
          {value}
        </Text>
      )}
      {trailing}
      {isBusy && <Spinner />}
      {hasChevron && !isBusy && <Icon name="chevron-right" size={20} />}
    </>
  );

  return (
    <View
      className={mergeClasses('flex-row items-center gap-3 px-3.5', className)}
    >
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          isDisabled={isDisabled}
          isBusy={isBusy}
          onPress={() => onPress()}
          className={CONTENT_CLASSES}
        >
          {content}
        </Touchable>
      ) : (
        <View
          aria-label={accessibilityLabel}
          className={mergeClasses(CONTENT_CLASSES, isDisabled && 'opacity-40')}
        >
          {content}
        </View>
      )}
      {action}
    </View>
  );
};
