import type { Approval } from '@/api/types.gen';
import { formatDuration } from '@/helpers/formatting/format-duration';
import { formatTime } from '@/helpers/formatting/format-time';
import { SECOND_MS } from '@/helpers/time-units';

interface ApprovalEffects {
  approve: string;
  reject: string;
  /** Completes "With no answer by 00:05, …". */
  expire: string;
}

export const APPROVAL_EFFECTS: Record<Approval['kind'], ApprovalEffects> = {
  keepCapturing: {
    approve: 'Keep capturing',
    reject: 'End the night',
    expire: 'capture continues.',
  },
  leaveFramesOut: {
    approve: 'Leave out of the stack',
    reject: 'Add to the stack',
    expire: 'flagged frames stay out. Nothing is deleted.',
  },
  developWithoutFlats: {
    approve: 'Keep this result',
    reject: 'Develop again when matching flats arrive',
    expire: 'this result is kept.',
  },
};

/** "24 min left". */
export const describeTimeLeft = ({ expiresAt }: Approval, nowMs: number) => {
  const remainingSec = (Date.parse(expiresAt) - nowMs) / SECOND_MS;
  return remainingSec > 0
    ? `${formatDuration(remainingSec)} left`
    : 'time is up';
};

export const describeDefault = (
  { kind, expiresAt }: Approval,
  timeZone: string,
) =>
  `With no answer by ${formatTime(expiresAt, timeZone)}, ${APPROVAL_EFFECTS[kind].expire}`;

/** "Approved at 23:50: keep capturing." Null while the approval is pending. */
export const describeOutcome = (
  { kind, state, answeredAt }: Approval,
  timeZone: string,
) => {
  const { approve, reject } = APPROVAL_EFFECTS[kind];
  const time = formatTime(answeredAt, timeZone);
  return {
    pending: null,
    approved: `Approved at ${time}: ${approve.toLowerCase()}.`,
    rejected: `Rejected at ${time}: ${reject.toLowerCase()}.`,
    expired: 'The question expired without an answer.',
  }[state];
};
