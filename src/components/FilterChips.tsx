import { ScrollView, View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Icon } from './Icon';
import type { Option } from './option.types';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice row of chips that scrolls past the screen's margins. */
export const FilterChips = <Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    className="-mx-4 -my-1.5 shrink-0 grow-0"
    contentContainerClassName="gap-1.5 px-4"
  >
    {options.map((option) => {
      const isSelected = option.value === value;
      const color = isSelected ? 'text' : 'textMuted';
      return (
        <Touchable
          key={option.value}
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          className="min-h-11 justify-center"
        >
          <View
            className={mergeClasses(
              'min-h-8 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
              isSelected
                ? 'border-primary bg-primary'
                : 'border-border bg-surface',
            )}
          >
            {option.icon && <Icon name={option.icon} size={14} color={color} />}
            <Text
              variant="caption"
              color={color}
              className={mergeClasses(isSelected && 'font-inter-semibold')}
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      );
    })}
  </ScrollView>
);
