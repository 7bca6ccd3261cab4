import type { CommandRequest } from '../../rig-protocol/commands.schemas.ts';
import { isSequenceFlipping } from '../nina/event-history.ts';
import { fetchEventHistory, fetchSequenceTree } from '../nina/nina-queries.ts';
import { isSequenceRunning } from '../nina/sequence-tree.ts';
import type { RigServices } from '../rig-services.ts';
import { findSlewProblem } from '../sky/slew-limits.ts';
import type { CommandContext } from './command-context.ts';
import { CommandError } from './command-errors.ts';
import {
  MOUNT_MOTION_TYPES,
  TYPES_REFUSED_DURING_SEQUENCE,
} from './command-rules.ts';

/** The tracked capture tells where the status tree cannot: it is unreadable, or the simple sequencer runs. */
async function isAnySequenceRunning({
  nina,
  captureState,
}: RigServices): Promise<boolean> {
  const tree = await fetchSequenceTree(nina);
  const { capture } = captureState.value;
  return (
    isSequenceRunning(tree) ||
    (capture !== null && (!tree || !capture.isAdvancedSequencer))
  );
}

async function findSequenceRefusal(
  { type }: CommandRequest,
  { rig, concurrentTypes }: CommandContext,
): Promise<string | null> {
  if (!TYPES_REFUSED_DURING_SEQUENCE.includes(type)) return null;
  const isRunning =
    concurrentTypes.includes('startSequence') ||
    (await isAnySequenceRunning(rig));
  return isRunning ? 'A sequence is running. Stop it first.' : null;
}

async function findFlipRefusal(
  { type }: CommandRequest,
  { rig, concurrentTypes }: CommandContext,
): Promise<string | null> {
  if (type !== 'park') return null;
  const isFlipping =
    concurrentTypes.includes('flip') ||
    isSequenceFlipping(await fetchEventHistory(rig.nina));
  return isFlipping
    ? 'The mount is in the middle of a meridian flip. Park it when the flip is over.'
    : null;
}

function findBusyMountRefusal(
  { type }: CommandRequest,
  { rig, concurrentTypes }: CommandContext,
): string | null {
  const needsMount =
    type === 'startSequence' ||
    (type !== 'park' && MOUNT_MOTION_TYPES.includes(type));
  if (!needsMount) return null;
  if (rig.aligner.isAligning())
    return 'Polar alignment is running. Stop it first.';
  const isMoving = concurrentTypes.some((other) =>
    MOUNT_MOTION_TYPES.includes(other),
  );
  return isMoving
    ? 'The mount is still moving. Wait for it, or abort the slew.'
    : null;
}

async function findSkyRefusal(
  request: CommandRequest,
  { rig }: CommandContext,
): Promise<string | null> {
  if (request.type !== 'slew' && request.type !== 'slewAndCenter') return null;
  return findSlewProblem(
    request,
    await rig.profile.refreshProfile(),
    rig.runtime.clock.now(),
  );
}

/**
 * Refuses, in Culmina's name, what N.I.N.A.'s API would carry out without a check.
 * Each guard reads the rig only for the commands that it covers.
 */
export async function checkGuards(
  request: CommandRequest,
  context: CommandContext,
): Promise<void> {
  for (const findRefusal of [
    findSequenceRefusal,
    findFlipRefusal,
    findBusyMountRefusal,
    findSkyRefusal,
  ]) {
    const reason = await findRefusal(request, context);
    if (reason) throw new CommandError('refused', reason);
  }
}
