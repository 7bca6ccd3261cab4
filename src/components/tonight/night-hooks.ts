import { useIsSequenceRunning } from '@/actions/nights';
import { useRig } from '@/actions/rig';
import { useSequences } from '@/actions/sequences';
import type { Night } from '@/api/types.gen';
import { DAY_MS } from '@/helpers/time-units';
import { usePlanningNight } from '@/hooks/use-planning-night';

/** Undefined for a sequence that was started at the rig or has been deleted. */
export const useNightSequence = ({ sequenceId }: Night) =>
  useSequences().data?.find(({ id }) => id === sequenceId);

/** Planning moves on at sunrise, but a session that is over stays on its own night. */
export const useSessionNight = ({ date, endedAt }: Night) => {
  const planningDate = usePlanningNight()?.night.date ?? date;
  return usePlanningNight(
    endedAt ? (Date.parse(date) - Date.parse(planningDate)) / DAY_MS : 0,
  );
};

/** Whether a sequence is under way on a rig that the server cannot reach. */
export const useIsCaptureUnconfirmed = () => {
  const { data: rig } = useRig();
  return useIsSequenceRunning() && rig !== undefined && rig.state !== 'online';
};
