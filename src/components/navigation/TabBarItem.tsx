import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/helpers/formatting/format-number';
import { mergeClasses } from '@/theme/merge-classes';
import { useIsRedLight } from '@/theme/use-colors';

const MAX_LABEL_SCALE = 1.15;

interface Props {
  label: string;
  icon: IconName;
  isActive: boolean;
  approvalCount: number;
  onPress: () => void;
}

export const TabBarItem = ({
  label,
  icon,
  isActive,
  approvalCount,
  onPress,
}: Props) => {
  // Red light has no accent colour, so a pill marks the active tab.
  const hasPill = useIsRedLight() && isActive;
  const hasBadge = approvalCount > 0;
  const color = isActive ? 'accent' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-label={
        hasBadge
          ? `${label}, ${formatCount(approvalCount, 'approval')} waiting`
          : label
      }
      aria-selected={isActive}
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center"
    >
      <View
        className={mergeClasses(
          'h-[30px] w-[52px] items-center justify-center rounded-full',
          hasPill ? 'bg-primary' : 'bg-transparent',
        )}
      >
        <Icon name={icon} size={24} color={color} />
        {hasBadge && (
          <View
            testID="approval-badge"
            className="absolute -top-0.5 right-0.5 h-[17px] min-w-[17px] items-center justify-center rounded-full bg-warning px-1"
          >
            <Text
              color="background"
              allowFontScaling={false}
              className="font-inter-bold text-[11px] leading-[14px]"
            >
              {approvalCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={isActive ? 'bodyStrong' : 'body'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className="text-[11px] leading-[15px]"
      >
        {label}
      </Text>
    </Touchable>
  );
};
