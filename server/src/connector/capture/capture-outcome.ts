import type { CaptureReport } from '../../rig-protocol/reports.schemas.ts';
import type { Equipment } from '../nina/equipment.schemas.ts';
import type { SequenceTree, StatusNode } from '../nina/sequence.schemas.ts';
import { getSequenceProgress } from '../nina/sequence-progress.ts';
import {
  findFailedInstruction,
  isGeneratedSequence,
} from '../nina/sequence-tree.ts';
import { sanitizeMessage } from '../support/text.ts';
import type { Capture } from './capture-state.ts';

export type CaptureOutcome = Pick<CaptureReport, 'state' | 'message'>;

function findFailureMessage(area: StatusNode): string | null {
  const instruction = findFailedInstruction(area);
  return instruction ? sanitizeMessage(`${instruction.Name} failed.`) : null;
}

/** Says why a sequence reached its end instructions with frames still to take. */
export function findEarlyEndReason(
  capture: Capture,
  tree: SequenceTree,
  equipment: Equipment,
): string | null {
  if (capture.userRequest || getSequenceProgress(tree).progress === 1)
    return null;
  if (equipment.safetymonitor?.IsSafe === false) {
    return 'The safety monitor reported unsafe conditions.';
  }
  const failure = findFailureMessage(tree.targetArea);
  if (failure || !isGeneratedSequence(tree)) return failure;
  return 'Dawn, the end time or the minimum altitude came before the last frame.';
}

export function hasRunEndArea(
  capture: Capture,
  tree: SequenceTree | null,
): tree is SequenceTree {
  return capture.userRequest !== 'stop' && tree?.endArea.Status === 'FINISHED';
}

/**
 * Decides how a sequence ended. N.I.N.A. sends the same event for completion, stop and abort,
 * and a container finishes even when its instructions fail, so only the mount confirms an end.
 */
export function decideOutcome(
  capture: Capture,
  tree: SequenceTree | null,
  equipment: Equipment,
): CaptureOutcome {
  const { report, userRequest, isMountParked } = capture;
  const isEndAreaDone = hasRunEndArea(capture, tree);
  const endFailure = isEndAreaDone ? findFailureMessage(tree.endArea) : null;

  const wasEnding =
    isEndAreaDone || report.state === 'ending' || userRequest === 'endNight';
  if (isMountParked && wasEnding) {
    return { state: 'ended', message: endFailure ?? report.message };
  }
  if (
    userRequest === 'endNight' ||
    (isEndAreaDone && isGeneratedSequence(tree))
  ) {
    const message = equipment.mount
      ? 'The mount did not park. Check the telescope.'
      : 'The mount is not connected, so Culmina cannot confirm that it is parked.';
    return { state: 'failed', message };
  }
  if (endFailure) {
    return {
      state: 'failed',
      message: `${endFailure} The mount is not parked.`,
    };
  }
  const isStopped = !isEndAreaDone && capture.isAdvancedSequencer;
  if (!isStopped) return { state: 'finished', message: report.message };
  return {
    state: 'stopped',
    message:
      userRequest === 'stop' ? null : 'The sequence was stopped in N.I.N.A.',
  };
}

export function decideTimeoutOutcome({
  isMountParked,
  report,
}: Capture): CaptureOutcome {
  return isMountParked
    ? { state: 'ended', message: report.message }
    : {
        state: 'failed',
        message: 'The mount did not park in time. Check the telescope.',
      };
}
