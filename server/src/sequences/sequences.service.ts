import type { DatabaseContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { ApiError, requireRecord } from '../http/api-error.ts';
import type { RunRow } from '../runs/runs.repository.ts';
import { publishMessage } from '../stream/message-bus.ts';
import { getNextState } from '../transition-table.ts';
import {
  SEQUENCE_TRANSITIONS,
  type SequenceTrigger,
} from './sequence-transitions.ts';
import {
  deleteSequenceRow,
  findRunSequence,
  findSequence,
  insertSequence,
  listSequences,
  updateSequenceContent,
  updateSequenceState,
} from './sequences.repository.ts';
import type { Sequence, SequenceInput } from './sequences.schemas.ts';
import { numberRepeatedTargets } from './target-names.ts';

function isInUse({ state }: Sequence): boolean {
  return state === 'sent' || state === 'running';
}

function publishSequence(
  { database }: DatabaseContext,
  accountId: string,
  id: string,
): Promise<void> {
  return publishMessage(database, { accountId, topic: 'sequence', id });
}

function validateReadiness({ state, targets }: SequenceInput): void {
  if (state === 'draft') return;
  if (targets.length === 0)
    throw new ApiError('invalid_request', 'A ready sequence needs a target.');
  const emptyTarget = targets.find(({ exposures }) => exposures.length === 0);
  if (emptyTarget)
    throw new ApiError(
      'invalid_request',
      `${emptyTarget.name} needs at least one exposure.`,
    );
}

async function requireEditableSequence(
  locked: DatabaseContext,
  accountId: string,
  sequenceId: string,
): Promise<void> {
  const sequence = requireRecord(
    await findSequence(locked.database, accountId, sequenceId),
    'sequence',
  );
  if (sequence.origin !== 'app')
    throw new ApiError(
      'conflict',
      'This sequence is saved in N.I.N.A. Change it there.',
    );
  if (isInUse(sequence))
    throw new ApiError('conflict', 'This sequence is running. Stop it first.');
}

export async function createSequence(
  context: DatabaseContext,
  accountId: string,
  input: SequenceInput,
): Promise<Sequence> {
  validateReadiness(input);
  const sequence = await insertSequence(
    context.database,
    accountId,
    { ...input, targets: numberRepeatedTargets(input.targets), origin: 'app' },
    context.clock.now(),
  );
  await publishSequence(context, accountId, sequence.id);
  return sequence;
}

export function updateSequence(
  context: DatabaseContext,
  accountId: string,
  sequenceId: string,
  input: SequenceInput,
): Promise<Sequence> {
  return runWithAccountLock(context, accountId, async (locked) => {
    await requireEditableSequence(locked, accountId, sequenceId);
    validateReadiness(input);
    await publishSequence(locked, accountId, sequenceId);
    return updateSequenceContent(
      locked.database,
      sequenceId,
      { ...input, targets: numberRepeatedTargets(input.targets) },
      locked.clock.now(),
    );
  });
}

export function deleteSequence(
  context: DatabaseContext,
  accountId: string,
  sequenceId: string,
): Promise<void> {
  return runWithAccountLock(context, accountId, async (locked) => {
    await requireEditableSequence(locked, accountId, sequenceId);
    await deleteSequenceRow(locked.database, sequenceId);
    await publishSequence(locked, accountId, sequenceId);
  });
}

export async function transitionSequence(
  locked: DatabaseContext,
  run: Pick<RunRow, 'id' | 'accountId' | 'sequenceId'>,
  trigger: SequenceTrigger,
): Promise<void> {
  const sequence = await findRunSequence(locked.database, run);
  const state =
    sequence && getNextState(SEQUENCE_TRANSITIONS, sequence.state, trigger);
  if (!state) return;
  await updateSequenceState(locked.database, sequence.id, state);
  if (sequence.origin !== 'rig')
    await publishSequence(locked, run.accountId, sequence.id);
}

/** Makes the account's sequences of origin `nina` match `names`, except for one that is in use. */
export function syncSavedSequences(
  context: DatabaseContext,
  accountId: string,
  names: string[],
): Promise<void> {
  return runWithAccountLock(context, accountId, async (locked) => {
    const newNames = new Set(names);
    for (const sequence of await listSequences(locked.database, accountId)) {
      if (sequence.origin !== 'nina') continue;
      newNames.delete(sequence.name);
      if (names.includes(sequence.name) || isInUse(sequence)) continue;
      await deleteSequenceRow(locked.database, sequence.id);
      await publishSequence(locked, accountId, sequence.id);
    }

    const now = locked.clock.now();
    for (const name of newNames) {
      const { id } = await insertSequence(
        locked.database,
        accountId,
        { name, origin: 'nina', state: 'ready' },
        now,
      );
      await publishSequence(locked, accountId, id);
    }
  });
}
