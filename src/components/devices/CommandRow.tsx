import type { ComponentProps } from 'react';

import type { CommandControl } from '@/actions/commands';
import { CommandFailureCard } from '@/components/CommandFailureCard';
import type { Confirmation } from '@/components/confirmation.types';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Row } from '@/components/Row';
import { Switch } from '@/components/Switch';
import { useDisclosure } from '@/hooks/use-disclosure';

interface Props extends Pick<
  ComponentProps<typeof Row>,
  'title' | 'subtitle' | 'icon'
> {
  command: Omit<CommandControl, 'sendCommand'>;
  /** Asked before `onActivate`. */
  confirmation?: Confirmation;
  onActivate: () => void;
  /** Makes the control a switch in this state. */
  switchValue?: boolean;
  /** True while the device does the same by itself, for example during a sequence. */
  isDeviceBusy?: boolean;
}

/** A row of a RowGroup that sends a command, shows its progress, and keeps its failure directly below. */
export const CommandRow = ({
  command,
  confirmation,
  onActivate,
  switchValue,
  isDeviceBusy = false,
  ...rowProps
}: Props) => {
  const dialog = useDisclosure();
  const handlePress = confirmation ? dialog.openModal : onActivate;
  const controlState = {
    isBusy: command.isRunning || (isDeviceBusy && !command.isDisabled),
    isDisabled: command.isDisabled,
  };

  return (
    <>
      {switchValue === undefined ? (
        <Row
          {...rowProps}
          {...controlState}
          accessibilityLabel={rowProps.title}
          onPress={handlePress}
        />
      ) : (
        <Row
          {...rowProps}
          action={
            <Switch
              {...controlState}
              accessibilityLabel={rowProps.title}
              value={switchValue}
              onChange={() => handlePress()}
            />
          }
        />
      )}
      <CommandFailureCard command={command} className="mx-2 mb-2" />
      {confirmation && (
        <ConfirmDialog
          {...confirmation}
          isOpen={dialog.isOpen}
          onConfirm={onActivate}
          onClose={dialog.closeModal}
        />
      )}
    </>
  );
};
