import { Button } from '@/components/Button';
import { CommandFailureCard } from '@/components/CommandFailureCard';
import { useAbortControl } from '@/hooks/devices/use-abort-control';

interface Props {
  /** True while another command that slews is running. */
  isSlewPending?: boolean;
}

/** Shows while the mount moves. It is the only motion control that acts without a confirmation. */
export const AbortSlewButton = ({ isSlewPending = false }: Props) => {
  const { abort, isMoving } = useAbortControl();

  return (
    <>
      {(isMoving || isSlewPending) && (
        <Button
          label="Abort slew"
          variant="destructive"
          icon="close-octagon"
          isBusy={abort.isRunning}
          isDisabled={abort.isDisabled}
          onPress={abort.sendCommand}
        />
      )}
      <CommandFailureCard command={abort} />
    </>
  );
};
