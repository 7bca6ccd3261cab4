import type { ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { runInTransaction } from '../database/transaction.ts';
import { requireRecord } from '../http/api-error.ts';
import type { CommandStatus } from '../rig-protocol/commands.schemas.ts';
import { COMMAND_DELIVERY_TIMEOUT_MS } from '../rig-protocol/timeouts.ts';
import type { Rig } from '../rigs/rigs.schemas.ts';
import { getRig } from '../rigs/rigs.service.ts';
import { applyCommandStatus } from '../runs/command-outcomes.ts';
import { publishMessage } from '../stream/message-bus.ts';
import {
  findCommandByKey,
  insertCommand,
  listOverdueCommands,
  type NewCommand,
  updateCommandStatus,
} from './commands.repository.ts';
import type { Command } from './commands.schemas.ts';

/** Allows for the delivery of a command and for the return of its status. */
const STATUS_GRACE_PERIOD_MS = 2 * COMMAND_DELIVERY_TIMEOUT_MS;

export const RIG_UNAVAILABLE_REASONS: Record<
  Exclude<Rig['state'], 'online'>,
  string
> = {
  unpaired: 'No telescope is connected. Pair your rig in Settings.',
  offline: 'The rig is not reachable.',
  ninaUnreachable: 'N.I.N.A. is not reachable on the rig.',
};

const UNDELIVERED_STATUS: CommandStatus = {
  state: 'failed',
  source: 'culmina',
  reason: 'The command did not reach the rig.',
};

const UNCONFIRMED_STATUS: CommandStatus = {
  state: 'unknown',
  source: 'culmina',
  reason:
    'The rig did not confirm the command. Check its state before you try again.',
};

/** Sends a command to the rig once per idempotency key. It is refused at once unless the rig is online. */
export function issueCommand(
  context: ServerContext,
  newCommand: NewCommand,
): Promise<Command> {
  const { accountId, idempotencyKey } = newCommand;
  return runInTransaction(context, async ({ database, clock }) => {
    const rig = await getRig({ database, clock }, accountId);
    const command = await insertCommand(database, newCommand, clock.now());
    if (command) {
      if (rig.state === 'online')
        await publishMessage(database, {
          accountId,
          topic: 'commandIssued',
          id: command.id,
        });
      else
        await updateCommandStatus(database, accountId, command.id, {
          state: 'refused',
          source: 'culmina',
          reason: RIG_UNAVAILABLE_REASONS[rig.state],
        });
      await publishMessage(database, {
        accountId,
        topic: 'command',
        id: command.id,
      });
    }
    return requireRecord(
      await findCommandByKey(database, accountId, idempotencyKey),
      'command',
    );
  });
}

/** For a command that changes other records too. A repeated key returns the first command without `execute`. */
export function runOncePerKey(
  context: ServerContext,
  { accountId, idempotencyKey }: Omit<NewCommand, 'request'>,
  execute: (locked: ServerContext) => Promise<Command>,
): Promise<Command> {
  return runWithAccountLock(
    context,
    accountId,
    async (locked) =>
      (await findCommandByKey(locked.database, accountId, idempotencyKey)) ??
      execute(locked),
  );
}

export function saveCommandStatus(
  context: ServerContext,
  accountId: string,
  commandId: string,
  status: CommandStatus,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const command = await updateCommandStatus(
      transaction.database,
      accountId,
      commandId,
      status,
    );
    if (!command) return;
    await applyCommandStatus(transaction, accountId, command.request, status);
    await publishMessage(transaction.database, {
      accountId,
      topic: 'command',
      id: commandId,
    });
  });
}

export async function settleOverdueCommands(
  context: ServerContext,
): Promise<void> {
  for (const { id, accountId, isDelivered } of await listOverdueCommands(
    context.database,
    STATUS_GRACE_PERIOD_MS,
  )) {
    await saveCommandStatus(
      context,
      accountId,
      id,
      isDelivered ? UNCONFIRMED_STATUS : UNDELIVERED_STATUS,
    );
  }
}
