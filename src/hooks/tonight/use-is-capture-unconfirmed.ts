import { useIsSequenceRunning } from '@/actions/nights';
import { useRig } from '@/actions/rig';

/** Whether a sequence is under way on a rig that the server cannot reach. */
export const useIsCaptureUnconfirmed = () => {
  const { data: rig } = useRig();
  return useIsSequenceRunning() && rig !== undefined && rig.state !== 'online';
};
