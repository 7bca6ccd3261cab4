import { useIsRigReachable } from '@/actions/rig';
import { isKnown, type Reading } from '@/helpers/formatting/format-number';
import { SECOND_MS } from '@/helpers/time-units';
import { useNowMs } from '@/hooks/use-now-ms';

/** Counts down from the `remainingSec` of a reading taken at `updatedAt`. Null while readings are outdated. */
export const useRemainingSec = (
  remainingSec: Reading,
  updatedAt: string | undefined,
) => {
  const nowMs = useNowMs(SECOND_MS);
  const isRigReachable = useIsRigReachable();
  if (!isRigReachable || !isKnown(remainingSec) || !updatedAt) return null;

  const elapsedSec = Math.max(nowMs - Date.parse(updatedAt), 0) / SECOND_MS;
  return Math.max(remainingSec - elapsedSec, 0);
};
