import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export const RadioOption = ({
  title,
  description,
  isSelected,
  onSelect,
}: Props) => (
  <Touchable
    role="radio"
    aria-label={title}
    accessibilityHint={description}
    aria-checked={isSelected}

    onPress={() => onSelect()}
    className={mergeClasses(
      'min-h-12 flex-row items-center gap-3 rounded-control border bg-inset px-3.5 py-2.5',
      isSelected ? 'border-accent' : 'border-border',
    )}
  >
    <Icon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      color={isSelected ? 'accent' : 'textMuted'}
    />
    <View className="flex-1">
      <Text variant="bodyStrong">{title}</Text>
      {Boolean(description) && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
    </View>
  </Touchable>
);
