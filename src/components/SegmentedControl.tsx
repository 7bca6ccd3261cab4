import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import type { Option } from './option.types';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>) => (
  <View role="tablist" className="flex-row rounded-control bg-surface">
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          className="flex-1 p-[3px]"
        >
          <View
            className={mergeClasses(
              'min-h-[38px] items-center justify-center rounded-lg px-1',
              isSelected && 'bg-selection',
            )}
          >
            <Text
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              className="text-[14px] leading-5"
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      );
    })}
  </View>
);
