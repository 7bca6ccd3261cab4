import { type KeyboardTypeOptions, Platform } from 'react-native';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

type NumberKind = 'integer' | 'decimal' | 'signed' | 'clockTime';

const KEYBOARD_TYPES: Record<NumberKind, KeyboardTypeOptions> = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // The number pads of iOS have no minus key, and no number pad has a colon.
  signed: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  clockTime: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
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
