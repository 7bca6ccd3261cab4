import { useIsSequenceRunning, useNight } from '@/actions/nights';
import { useSequences } from '@/actions/sequences';

/** The object that the rig is capturing, with the framing that its sequence gives it. */
export const useCurrentTarget = () => {
  const { data: night, isLoading: isNightLoading } = useNight();
  const { data: sequences, isLoading: areSequencesLoading } = useSequences();
  const objectId = useIsSequenceRunning() ? night?.targetId : null;

  return {
    isLoading: isNightLoading || areSequencesLoading,
    objectId,
    framing: sequences
      ?.find(({ id }) => id === night?.sequenceId)
      ?.targets.find((target) => target.objectId === objectId),
  };
};
