import { type KeyboardTypeOptions, Platform } from 'react-native';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

type NumberKind = 'integer' | 'decimal' | 'signed';

const KEYBOARD_TYPES: Record<NumberKind, KeyboardTypeOptions> = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // The number pads of iOS have no minus key.
  signed: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
};

interface Props extends TextFieldProps {
  kind?: NumberKind;
  unit?: string;
}

/** Holds the text as typed; read it with parseNumber or createNumberSchema. */
export const NumberField = ({
  kind = 'decimal',
  unit,
  ...fieldProps
}: Props) => (
  <TextField
    keyboardType={KEYBOARD_TYPES[kind]}
    returnKeyType="done"
    autoCorrect={false}
    trailing={
      unit ? (
        <Text variant="caption" color="textMuted" className="pr-2.5">
          {unit}
        </Text>
      ) : null
    }
    {...fieldProps}
  />
);
