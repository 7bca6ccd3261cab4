import {
  useStartPolarAlignment,
  useStopPolarAlignment,
} from '@/actions/polar-alignment';
import type { PolarAlignment } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { CommandFailureCard } from '@/components/CommandFailureCard';
import type { Confirmation } from '@/components/confirmation.types';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { formatPolarError, isAlignmentActive } from '@/helpers/polar-alignment';
import { useDisclosure } from '@/hooks/use-disclosure';

const LABELS: Record<PolarAlignment['state'], string> = {
  idle: 'Start alignment',
  measuring: 'Stop',
  adjusting: 'Finish',
  finished: 'Measure again',
  failed: 'Try again',
};

const START_CONFIRMATION: Confirmation = {
  title: 'Start polar alignment?',
  message: 'The mount slews to three points. Make sure nothing is in its way.',
  confirmLabel: 'Start',
};

const describeStop = ({ correction }: PolarAlignment): Confirmation =>
  correction
    ? {
        title: 'Finish polar alignment?',
        message: `The mount is ${formatPolarError(correction.totalErrorArcmin)} from the pole. N.I.N.A. stops measuring.`,
        confirmLabel: 'Finish',
      }
    : {
        title: 'Stop polar alignment?',
        message: 'The points measured so far are discarded.',
        confirmLabel: 'Stop',
        isDestructive: true,
      };

interface Props {
  alignment: PolarAlignment;
}

/** Starts the procedure, or stops the running one. */
export const AlignmentButton = ({ alignment }: Props) => {
  const startAlignment = useStartPolarAlignment();
  const stopAlignment = useStopPolarAlignment();
  const startDialog = useDisclosure();
  const stopDialog = useDisclosure();
  const isActive = isAlignmentActive(alignment);
  const { isRunning, isDisabled } = isActive ? stopAlignment : startAlignment;

  return (
    <>
      <CommandFailureCard command={startAlignment} />
      <CommandFailureCard command={stopAlignment} />
      <Button
        label={LABELS[alignment.state]}
        variant={isActive ? 'secondary' : 'primary'}
        isBusy={isRunning}
        isDisabled={isDisabled}
        onPress={isActive ? stopDialog.openModal : startDialog.openModal}
      />
      <ConfirmDialog
        {...START_CONFIRMATION}
        isOpen={startDialog.isOpen}
        onConfirm={startAlignment.sendCommand}
        onClose={startDialog.closeModal}
      />
      <ConfirmDialog
        {...describeStop(alignment)}
        isOpen={stopDialog.isOpen}
        onConfirm={stopAlignment.sendCommand}
        onClose={stopDialog.closeModal}
      />
    </>
  );
};
