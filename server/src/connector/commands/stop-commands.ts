import { isFinalState } from '../capture/capture-state.ts';
import { ignoreRefusal } from '../nina/nina-errors.ts';
import { fetchSequenceTree } from '../nina/nina-queries.ts';
import { isEndAreaRunning } from '../nina/sequence-tree.ts';
import { haltSequence, skipToEndArea } from '../nina/sequencer.ts';
import type { CommandContext } from './command-context.ts';
import { CommandError } from './command-errors.ts';

/** Ends the operations outside a sequence that would go on moving the rig. */
export async function cancelManualOperations(context: CommandContext) {
  const { rig, concurrentTypes } = context;
  if (rig.aligner.isAligning()) await rig.aligner.stopAlignment();
  if (concurrentTypes.includes('slewAndCenter')) {
    await ignoreRefusal(context.sendAction('mount/slew/stop'));
  }
  if (concurrentTypes.includes('runAutofocus')) {
    await ignoreRefusal(
      context.sendAction('focuser/auto-focus', { cancel: true }),
    );
  }
}

/** A request that N.I.N.A. did not accept must not decide how the sequence's end is reported. */
async function withdrawOnFailure(
  { rig, signal }: CommandContext,
  request: Promise<void>,
): Promise<void> {
  try {
    await request;
  } catch (error) {
    // After an abort, the stored request belongs to the interrupting command or to the next process.
    if (!signal.aborted) await rig.tracker.withdrawUserRequest();
    throw error;
  }
}

export async function stopCapture(context: CommandContext) {
  const { nina, activity, tracker, captureState } = context.rig;
  await Promise.all([
    tracker.markStopRequested(),
    withdrawOnFailure(context, haltSequence(nina, context.signal)),
  ]);
  await activity.synchronize();
  await context.confirmState({
    isDone: () => captureState.value.capture === null,
    isBusy: () => captureState.value.capture?.isAdvancedSequencer ?? false,
    failure:
      "The sequence is still running. Only N.I.N.A.'s advanced sequencer can be stopped from here.",
  });
}

/** Stop would skip the end instructions, so it is only for ones that have already timed out. */
async function requestEndArea({ rig, signal }: CommandContext): Promise<void> {
  const { capture } = rig.captureState.value;
  if (capture && isFinalState(capture.report.state))
    return haltSequence(rig.nina, signal);
  // Within the end area, a skip would cancel an end instruction.
  if (!isEndAreaRunning(await fetchSequenceTree(rig.nina)))
    await skipToEndArea(rig.nina, signal);
}

/** Succeeds once the mount is seen parked; the camera may then still be warming. */
export async function endNight(context: CommandContext) {
  const { activity, tracker, reporter } = context.rig;
  await Promise.all([
    tracker.markEndRequested(),
    withdrawOnFailure(context, requestEndArea(context)),
    cancelManualOperations(context),
  ]);
  await activity.synchronize(() => {
    context.signal.throwIfAborted();
    return tracker.ensureEnding();
  });

  const failure = 'The mount did not park.';
  await context.confirmState({
    isDone: () => {
      const outcome = tracker.endNightOutcome;
      if (outcome && outcome.state !== 'ended')
        throw new CommandError('failed', outcome.message ?? failure);
      const capture = reporter.getOpenCapture();
      return (
        outcome !== null ||
        (capture?.report.state === 'ending' && capture.isMountParked)
      );
    },
    isBusy: () => reporter.getOpenCapture() !== null,
    failure,
  });
}
