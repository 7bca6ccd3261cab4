import { Text as NativeText, type TextProps } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';
import { type ColorToken, MAX_FONT_SCALE } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

const VARIANT_CLASSES = {
  display: 'font-inter-light text-[48px] leading-[56px]',
  title: 'font-inter-bold text-[28px] leading-[34px] tracking-[-0.5px]',
  metric: 'font-inter-semibold text-[21px] leading-[27px] tracking-[-0.2px]',
  heading: 'font-inter-semibold text-[18px] leading-[24px] tracking-[-0.2px]',
  subheading: 'font-inter-semibold text-[17px] leading-[22px]',
  body: 'font-inter-regular text-[15px] leading-[21px]',
  bodyStrong: 'font-inter-semibold text-[15px] leading-[20px]',
  caption: 'font-inter-regular text-[13px] leading-[18px]',
  captionStrong: 'font-inter-medium text-[13px] leading-[18px]',
  small: 'font-inter-regular text-[12px] leading-[16px]',
  smallStrong: 'font-inter-medium text-[12px] leading-[16px]',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
  /** Gives all digits one width, for numbers that change. */
  isTabular?: boolean;
}

export const Text = ({
  variant = 'body',
  color = 'text',
  isTabular = false,
  className,
  style,
  ...textProps
}: Props) => {
  const colors = useColors();

  return (
    <NativeText
      className={mergeClasses('min-w-0', VARIANT_CLASSES[variant], className)}
      style={[
        { color: colors[color] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
    />
  );
};
