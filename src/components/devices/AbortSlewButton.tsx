import { useDevice } from '@/actions/devices';
import { useAbortSlew, useSlew } from '@/actions/mount';
import { Button } from '@/components/Button';
import { CommandFailureCard } from '@/components/CommandFailureCard';
import { isMountMoving } from '@/helpers/describe-device';

/** The abort command, and whether there is a motion to abort: a slew counts before the first reading shows it. */
export const useAbortControl = () => {
  const abort = useAbortSlew();
  const slew = useSlew();
  const status = useDevice('mount')?.status;

  return {
    abort,
    isMoving: slew.isRunning || Boolean(status && isMountMoving(status)),
  };
};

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
          onPress={abort.send}
        />
      )}
      <CommandFailureCard command={abort} />
    </>
  );
};
