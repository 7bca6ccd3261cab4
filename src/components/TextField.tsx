import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';
import { MAX_FONT_SCALE } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { Icon, type IconName } from './Icon';
import { InlineMessage } from './InlineMessage';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  /** Marks an error by the border alone, for a field too narrow for its message. */
  isErrorHidden?: boolean;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  isLabelHidden = false,
  error,
  isErrorHidden = false,
  hint,
  icon,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={mergeClasses('gap-1.5', className)}>
      {!isLabelHidden && <Text variant="caption">{label}</Text>}
      <View
        className={mergeClasses(
          'flex-row items-center gap-2.5 rounded-control border border-borderStrong bg-inset pl-3.5 pr-1',
          isFocused && 'border-accent',
          error && 'border-error',
        )}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accent}
          selectionColor={colors.textSelection}
          selectionHandleColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className="min-h-12 w-0 flex-1 p-0 font-inter-regular text-[16px] text-text"
          {...inputProps}
        />
        {trailing}
      </View>
      {error && !isErrorHidden ? (
        <InlineMessage tone="error" message={error} />
      ) : null}
      {!error && Boolean(hint) && (
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
};
