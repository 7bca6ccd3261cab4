import { randomUUID } from 'node:crypto';

import type { Command } from '../commands/commands.schemas.ts';
import { issueCommand, runOncePerKey } from '../commands/commands.service.ts';
import type { DatabaseContext, ServerContext } from '../context.ts';
import { ApiError, requireRecord } from '../http/api-error.ts';
import type { DevelopLevel } from '../imaging/engine.types.ts';
import { getNextOccurrence } from '../nights/night-date.ts';
import {
  findPlannedEnd,
  getCurrentNight,
  getSiteTimeZone,
  transitionNight,
} from '../nights/nights.service.ts';
import type { SequenceSource } from '../rig-protocol/sequence-plan.schemas.ts';
import { publishRun } from '../runs/run-state.ts';
import { insertRun, type RunRow } from '../runs/runs.repository.ts';
import { getNextState } from '../transition-table.ts';
import { SEQUENCE_TRANSITIONS } from './sequence-transitions.ts';
import { findSequence, markSequenceSent } from './sequences.repository.ts';
import type { Sequence } from './sequences.schemas.ts';
import { transitionSequence } from './sequences.service.ts';

interface SendRequest {
  sequenceId: string;
  idempotencyKey: string;
  developLevel: DevelopLevel;
  ignoreIssues: boolean;
}

export async function requireSendableSequence(
  { database }: DatabaseContext,
  accountId: string,
  sequenceId: string,
): Promise<Sequence> {
  const sequence = requireRecord(
    await findSequence(database, accountId, sequenceId),
    'sequence',
  );
  if (getNextState(SEQUENCE_TRANSITIONS, sequence.state, 'send'))
    return sequence;
  throw new ApiError(
    'conflict',
    sequence.state === 'draft'
      ? 'This sequence is a draft. Mark it as ready first.'
      : 'This sequence is already running.',
  );
}

export async function buildSequenceSource(
  context: DatabaseContext,
  accountId: string,
  { name, targets, options }: Sequence,
): Promise<SequenceSource> {
  if (!options) return { origin: 'nina', name };
  const { endTime, ...captureOptions } = options;
  const timeZone = await getSiteTimeZone(context, accountId);
  const endAt =
    endTime &&
    getNextOccurrence(endTime, context.clock.now(), timeZone).toISOString();
  return { origin: 'app', plan: { ...captureOptions, name, targets, endAt } };
}

async function createRun(
  locked: ServerContext,
  sequence: Sequence,
  fields: Pick<RunRow, 'id' | 'accountId' | 'developLevel' | 'plannedEndAt'>,
): Promise<void> {
  const night = await getCurrentNight(locked, fields.accountId);
  const run = {
    ...fields,
    sequenceId: sequence.id,
    nightId: night.id,
    name: sequence.name,
    targets: sequence.targets,
    startedAt: locked.clock.now().toISOString(),
  };
  await insertRun(locked.database, run);
  await markSequenceSent(locked.database, run);
  await transitionSequence(locked, run, 'send');
  await transitionNight(locked, night, 'send', {
    runId: run.id,
    notice: null,
    endSteps: [],
    endedAt: null,
  });
  await publishRun(locked, run);
}

/** Creates one run per idempotency key, and none when the rig is not online. */
export function sendSequence(
  context: ServerContext,
  accountId: string,
  { sequenceId, idempotencyKey, developLevel, ignoreIssues }: SendRequest,
): Promise<Command> {
  const key = { accountId, idempotencyKey };
  return runOncePerKey(context, key, async (locked) => {
    const sequence = await requireSendableSequence(
      locked,
      accountId,
      sequenceId,
    );
    const source = await buildSequenceSource(locked, accountId, sequence);
    const runId = randomUUID();
    const command = await issueCommand(locked, {
      ...key,
      request: { type: 'startSequence', runId, source, ignoreIssues },
    });
    const plannedEndAt = await findPlannedEnd(
      locked,
      accountId,
      locked.clock.now(),
      source.origin === 'app' ? source.plan.endAt : null,
    );
    if (command.state === 'pending')
      await createRun(locked, sequence, {
        id: runId,
        accountId,
        developLevel,
        plannedEndAt,
      });
    return command;
  });
}
