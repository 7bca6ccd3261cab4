import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { CommandControl } from '@/actions/commands';
import { Button } from '@/components/Button';
import { CommandFailureCard } from '@/components/CommandFailureCard';
import type { Confirmation } from '@/components/confirmation.types';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { IconName } from '@/components/Icon';
import { NumberField } from '@/components/NumberField';
import { clampValue } from '@/helpers/clamp-value';
import {
  createNumberSchema,
  type NumberRange,
} from '@/helpers/parsing/parse-number';

const formatFieldValue = (value: number | null) =>
  value === null ? '' : String(Number(value.toFixed(1)));

const getFieldKind = ({ min, isInteger }: NumberRange) => {
  if (min < 0) return 'signed';
  return isInteger ? 'integer' : 'decimal';
};

interface Props {
  label: string;
  unit: string;
  range: NumberRange;
  /** The device's own value, which the field follows except from an edit until the device has reached the submitted value. */
  currentValue: number | null;
  /** Buttons that fill the field, because the keyboard cannot be tinted red. */
  presets: { label: string; getValue: (fieldValue: number) => number }[];
  submitLabel: string;
  submitIcon: IconName;
  command: Omit<CommandControl, 'sendCommand'>;
  getConfirmation?: (value: number) => Confirmation;
  onSubmit: (value: number) => void;
}

/** A row of a RowGroup that sends a command with one number. */
export const CommandForm = ({
  label,
  unit,
  range,
  currentValue,
  presets,
  submitLabel,
  submitIcon,
  command,
  getConfirmation,
  onSubmit,
}: Props) => {
  const [editedText, setEditedText] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [unconfirmedValue, setUnconfirmedValue] = useState<number | null>(null);
  const text = editedText ?? formatFieldValue(currentValue);
  const { data: value, error } = createNumberSchema(range).safeParse(text);

  if (
    hasSubmitted &&
    value !== undefined &&
    formatFieldValue(value) === formatFieldValue(currentValue)
  ) {
    setEditedText(null);
    setHasSubmitted(false);
  }

  const applyPreset = (getValue: (fieldValue: number) => number) =>
    setEditedText(
      formatFieldValue(
        clampValue(getValue(value ?? currentValue ?? 0), range.min, range.max),
      ),
    );

  const submitValue = () => {
    setHasSubmitted(true);
    if (value === undefined) return;
    Keyboard.dismiss();
    if (getConfirmation) {
      setUnconfirmedValue(value);
    } else {
      onSubmit(value);
    }
  };

  return (
    <View className="gap-2.5 p-3.5">
      <NumberField
        label={label}
        unit={unit}
        kind={getFieldKind(range)}
        value={text}
        error={hasSubmitted ? error?.issues[0]?.message : undefined}
        onChangeText={setEditedText}
        selectTextOnFocus
      />
      <View className="flex-row gap-2">
        {presets.map((preset) => (
          <Button
            key={preset.label}
            label={preset.label}
            variant="secondary"
            isCompact
            onPress={() => applyPreset(preset.getValue)}
            className="flex-1 px-0"
          />
        ))}
      </View>
      <Button
        label={submitLabel}
        icon={submitIcon}
        isBusy={command.isRunning}
        isDisabled={command.isDisabled}
        onPress={submitValue}
      />
      <CommandFailureCard command={command} />
      {getConfirmation && unconfirmedValue !== null && (
        <ConfirmDialog
          isOpen
          {...getConfirmation(unconfirmedValue)}
          onConfirm={() => onSubmit(unconfirmedValue)}
          onClose={() => setUnconfirmedValue(null)}
        />
      )}
    </View>
  );
};
