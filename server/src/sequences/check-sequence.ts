import { randomUUID } from 'node:crypto';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { listCalibrationFrames } from '../calibration/calibration.repository.ts';
import {
  type CommandResult,
  getCommandResult,
} from '../commands/commands.repository.ts';
import {
  issueCommand,
  RIG_UNAVAILABLE_REASONS,
} from '../commands/commands.service.ts';
import type { ServerContext } from '../context.ts';
import { listDevices } from '../devices/devices.repository.ts';
import { COMMAND_COMPLETION_TIMEOUTS_MS } from '../rig-protocol/timeouts.ts';
import { getRig } from '../rigs/rigs.service.ts';
import { listCapturingRuns } from '../runs/runs.repository.ts';
import { getStorageUsage } from '../storage/storage.service.ts';
import { checkSendConditions } from './send-checks.ts';
import {
  buildSequenceSource,
  requireSendableSequence,
} from './send-sequence.ts';
import type { SendCheck, Sequence } from './sequences.schemas.ts';

const RESULT_POLL_INTERVAL_MS = 50;

const BUSY_RIG_CHECK: SendCheck = {
  subject: 'rig',
  status: 'blocked',
  message: 'Another sequence is running. Stop it first.',
};

async function waitForResult(
  { database }: ServerContext,
  commandId: string,
): Promise<CommandResult> {
  const timeout = AbortSignal.timeout(
    COMMAND_COMPLETION_TIMEOUTS_MS.validateSequence,
  );
  let result: CommandResult;
  do {
    await waitForTimeout(RESULT_POLL_INTERVAL_MS);
    result = await getCommandResult(database, commandId);
  } while (
    (result.state === 'pending' || result.state === 'running') &&
    !timeout.aborted
  );
  return result;
}

async function validateOnRig(
  context: ServerContext,
  accountId: string,
  sequence: Sequence,
): Promise<SendCheck[]> {
  const source = await buildSequenceSource(context, accountId, sequence);
  const command = await issueCommand(context, {
    accountId,
    idempotencyKey: randomUUID(),
    request: { type: 'validateSequence', source },
  });
  const { state, reason, validation } = await waitForResult(
    context,
    command.id,
  );

  const subject = 'validation';
  if (!validation)
    return [
      {
        subject: 'rig',
        status: state === 'refused' ? 'blocked' : 'warning',
        message: reason ?? 'N.I.N.A. did not check the sequence in time.',
      },
    ];
  if (validation.isSkipped)
    return [
      {
        subject: 'rig',
        status: 'warning',
        message: 'Sending replaces the sequence that is open in N.I.N.A.',
      },
    ];
  if (validation.issues.length === 0)
    return [{ subject, status: 'passed', message: 'N.I.N.A. found no issues' }];
  return [...new Set(validation.issues)].map((message) => ({
    subject,
    status: 'warning',
    message,
  }));
}

export async function checkSequence(
  context: ServerContext,
  accountId: string,
  sequenceId: string,
): Promise<SendCheck[]> {
  const { database } = context;
  const sequence = await requireSendableSequence(
    context,
    accountId,
    sequenceId,
  );
  const rig = await getRig(context, accountId);
  if (rig.state !== 'online')
    return [
      {
        subject: 'rig',
        status: 'blocked',
        message: RIG_UNAVAILABLE_REASONS[rig.state],
      },
    ];

  const checks = checkSendConditions({
    sequence,
    profile: rig.profile,
    connectedDevices: (await listDevices(database, accountId)).filter(
      ({ connected }) => connected,
    ),
    calibrationFrames: await listCalibrationFrames(database, accountId),
    availableBytes: (await getStorageUsage(context, accountId)).availableBytes,
  });
  const isRigBusy = (await listCapturingRuns(database, accountId)).length > 0;
  return isRigBusy
    ? [BUSY_RIG_CHECK, ...checks]
    : [...checks, ...(await validateOnRig(context, accountId, sequence))];
}
