import { View } from 'react-native';

import type { ColorToken } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Tone = 'info' | 'success' | 'warning' | 'error';

export const TONE_ICONS: Record<Tone, { name: IconName; color: ColorToken }> = {
  info: { name: 'information-outline', color: 'textMuted' },
  success: { name: 'check', color: 'accent' },
  warning: { name: 'alert-outline', color: 'warning' },
  error: { name: 'alert-circle', color: 'error' },
};

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

/** A caption with an icon: a field's error, a passed check or a hint. */
export const InlineMessage = ({
  message,
  tone = 'info',
  icon = TONE_ICONS[tone].name,
}: Props) => {
  const isError = tone === 'error';

  return (
    <View className="flex-row gap-1.5">
      <View className="h-[18px] justify-center">
        <Icon name={icon} size={15} color={TONE_ICONS[tone].color} />
      </View>
      <Text
        variant="caption"
        color={isError ? 'error' : 'textMuted'}
        role={isError ? 'alert' : undefined}
        className="flex-1"
      >
        {message}
      </Text>
    </View>
  );
};
