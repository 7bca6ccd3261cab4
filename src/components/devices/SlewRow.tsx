import { useState } from 'react';

import { useSlew } from '@/actions/mount';
import type { CatalogObject } from '@/api/types.gen';
import { TargetPickerSheet } from '@/components/catalog/TargetPickerSheet';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useDisclosure } from '@/hooks/use-disclosure';
import { showToast } from '@/stores/toast.store';

import { CommandRow } from './CommandRow';
import { describeSlew } from './mount-confirmations';

export const SlewRow = () => {
  const picker = useDisclosure();
  const [unconfirmedTarget, setUnconfirmedTarget] =
    useState<CatalogObject | null>(null);
  const slew = useSlew(() => showToast('The mount is on target', 'success'));

  return (
    <>
      <CommandRow
        title="Slew to target"
        subtitle={slew.isRunning ? 'Slewing…' : null}
        icon="magnify"
        command={slew}
        onActivate={picker.openModal}
      />
      <TargetPickerSheet
        isOpen={picker.isOpen}
        title="Slew to a target"
        onSelect={setUnconfirmedTarget}
        onClose={picker.closeModal}
      />
      {unconfirmedTarget && (
        <ConfirmDialog
          isOpen
          {...describeSlew(unconfirmedTarget)}
          onConfirm={() => slew.sendCommand(unconfirmedTarget)}
          onClose={() => setUnconfirmedTarget(null)}
        />
      )}
    </>
  );
};
