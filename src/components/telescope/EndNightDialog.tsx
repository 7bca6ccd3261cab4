import { useDevice } from '@/actions/devices';
import { useIsSequenceRunning, useNight } from '@/actions/nights';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { describeEndNight } from '@/helpers/descriptions/describe-night-end';

interface Props {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export const EndNightDialog = (dialogProps: Props) => {
  const { data: night } = useNight();
  const isSequenceRunning = useIsSequenceRunning();
  const canPark = useDevice('mount')?.status?.canPark ?? true;
  const isCoolerOn = useDevice('camera')?.status?.coolerOn ?? false;

  return (
    <ConfirmDialog
      {...dialogProps}
      {...describeEndNight(night, { isSequenceRunning, canPark, isCoolerOn })}
      confirmLabel="End night"
      isDestructive
    />
  );
};
