import { useSequences } from '@/actions/sequences';
import type { Night } from '@/api/types.gen';

/** Undefined for a sequence that was started at the rig or has been deleted. */
export const useNightSequence = ({ sequenceId }: Night) =>
  useSequences().data?.find(({ id }) => id === sequenceId);
