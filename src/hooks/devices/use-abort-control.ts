import { useDevice } from '@/actions/devices';
import { useAbortSlew, useSlew } from '@/actions/mount';
import { isMountMoving } from '@/helpers/descriptions/describe-device';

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
