import type { Night } from '@/api/types.gen';
import { formatCount } from '@/helpers/formatting/format-number';

interface RigCapabilities {
  isSequenceRunning: boolean;
  canPark: boolean;
  isCoolerOn: boolean;
}

/** "a", "a and b" or "a, b and c". */
const joinClauses = (clauses: string[]) =>
  [clauses.slice(0, -1).join(', '), clauses.at(-1)]
    .filter(Boolean)
    .join(' and ');

const formatQuestion = (action: string, night: Night | undefined) =>
  night?.targetName ? `${action} on ${night.targetName}?` : `${action}?`;

const appendDevelopment = (message: string, night: Night | undefined) =>
  night?.acceptedFrameCount
    ? `${message} Your ${formatCount(night.acceptedFrameCount, 'good frame is', 'good frames are')} developed.`
    : message;

export const describeStop = (night: Night | undefined) => ({
  title: formatQuestion('Stop the sequence', night),
  message: appendDevelopment(
    'N.I.N.A. stops capturing but does not park: the mount keeps tracking, with no meridian flip, until you end the night.',
    night,
  ),
});

export const describeEndNight = (
  night: Night | undefined,
  { isSequenceRunning, canPark, isCoolerOn }: RigCapabilities,
) => {
  const capturingNight = isSequenceRunning ? night : undefined;
  const clauses = [
    isSequenceRunning && 'stops capturing',
    canPark ? 'parks the mount' : 'stops the mount',
    isCoolerOn && 'warms the camera',
  ].filter((clause) => clause !== false);

  return {
    title: formatQuestion('End the night', capturingNight),
    message: appendDevelopment(
      `N.I.N.A. ${joinClauses(clauses)}.`,
      capturingNight,
    ),
  };
};
