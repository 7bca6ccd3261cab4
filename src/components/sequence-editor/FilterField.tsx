import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RadioOption } from '@/components/RadioOption';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { MAX_NAME_LENGTH } from '@/helpers/parsing/field-schemas';
import { useDisclosure } from '@/hooks/use-disclosure';

const NO_FILTER_LABEL = 'No filter change';

interface Props {
  label: string;
  value: string;
  /** The rig's filters; null while there is no rig, and the name is typed. */
  filters: string[] | null;
  onChangeText: (filter: string) => void;
}

export const FilterField = ({ label, value, filters, onChangeText }: Props) => {
  const sheet = useDisclosure();

  if (!filters) {
    return (
      <TextField
        label={label}
        isLabelHidden
        value={value}
        onChangeText={onChangeText}
        placeholder="Filter"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
    );
  }

  const selectFilter = (filter: string) => {
    onChangeText(filter);
    sheet.closeModal();
  };

  return (
    <>
      <Touchable
        aria-label={`${label}: ${value || NO_FILTER_LABEL}`}
        onPress={sheet.openModal}
        className="min-h-[50px] flex-row items-center rounded-control bg-surfaceRaised pl-2.5 pr-0.5"
      >
        <Text
          variant={value ? 'bodyStrong' : 'body'}
          color={value ? 'text' : 'textMuted'}
          numberOfLines={1}
          className="flex-1"
        >
          {value || 'Filter'}
        </Text>
        <Icon name="menu-down" size={18} />
      </Touchable>
      <Sheet isOpen={sheet.isOpen} title="Filter" onClose={sheet.closeModal}>
        <View role="radiogroup" className="gap-1.5">
          {[...new Set([...filters, ''])].map((filter) => (
            <RadioOption
              key={filter}
              title={filter || NO_FILTER_LABEL}
              isSelected={filter === value}
              onSelect={() => selectFilter(filter)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
};
