import {
  type Database,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../database/queries.ts';
import type {
  CommandRequest,
  CommandStatus,
  SequenceValidation,
} from '../rig-protocol/commands.schemas.ts';
import { COMMAND_COMPLETION_TIMEOUTS_MS } from '../rig-protocol/timeouts.ts';
import type { RigConnection } from '../rigs/rigs.repository.ts';
import type { Command } from './commands.schemas.ts';

const SELECT_COMMANDS = `
  select id, request ->> 'type' as type, request ->> 'kind' as kind, state, source, reason, created_at
  from commands where account_id = $1`;

export interface NewCommand {
  accountId: string;
  idempotencyKey: string;
  request: CommandRequest;
}

/** Returns null when the account already has a command with this `idempotencyKey`. */
export function insertCommand(
  database: Database,
  { accountId, idempotencyKey, request }: NewCommand,
  createdAt: Date,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    `insert into commands (account_id, idempotency_key, request, created_at, completion_timeout)
     values ($1, $2, $3, $4, $5 * interval '1 millisecond')
     on conflict do nothing returning id`,
    [
      accountId,
      idempotencyKey,
      request,
      createdAt,
      COMMAND_COMPLETION_TIMEOUTS_MS[request.type],
    ],
  );
}

export function findCommand(
  database: Database,
  accountId: string,
  commandId: string,
): Promise<Command | null> {
  return queryOptionalRow(database, `${SELECT_COMMANDS} and id = $2`, [
    accountId,
    commandId,
  ]);
}

export function findCommandByKey(
  database: Database,
  accountId: string,
  idempotencyKey: string,
): Promise<Command | null> {
  return queryOptionalRow(
    database,
    `${SELECT_COMMANDS} and idempotency_key = $2`,
    [accountId, idempotencyKey],
  );
}

export interface CommandResult extends Pick<Command, 'state' | 'reason'> {
  validation: SequenceValidation | null;
}

export function getCommandResult(
  database: Database,
  commandId: string,
): Promise<CommandResult> {
  return queryRow(
    database,
    'select state, reason, validation from commands where id = $1',
    [commandId],
  );
}

export function listActiveCommands(
  database: Database,
  accountId: string,
): Promise<Command[]> {
  return queryRows(
    database,
    `${SELECT_COMMANDS} and state in ('pending', 'running') order by issued_at`,
    [accountId],
  );
}

/** Marks a command as delivered. Succeeds once, and only for the rig's current connection. */
export function claimCommand(
  database: Database,
  { accountId, connectionId }: RigConnection,
  commandId: string,
): Promise<{ request: CommandRequest; ageMs: number } | null> {
  return queryOptionalRow(
    database,
    `update commands set delivered_at = now()
     where account_id = $1 and id = $3 and state = 'pending' and delivered_at is null
       and exists (select from rigs where account_id = $1 and connection_id = $2)
     returning request, extract(epoch from now() - issued_at) * 1000 as age_ms`,
    [accountId, connectionId, commandId],
  );
}

/** Returns null when the command is already settled. Only a definite outcome replaces `unknown`. */
export function updateCommandStatus(
  database: Database,
  accountId: string,
  commandId: string,
  status: CommandStatus,
): Promise<{ request: CommandRequest } | null> {
  return queryOptionalRow(
    database,
    `update commands set state = $3, source = $4, reason = $5, validation = $6
     where account_id = $1 and id = $2
       and (state in ('pending', 'running') or (state = 'unknown' and $3 in ('succeeded', 'refused', 'failed')))
     returning request`,
    [
      accountId,
      commandId,
      status.state,
      status.source,
      status.reason,
      status.validation,
    ],
  );
}

/** Lists the commands whose acceptance or outcome is more than `gracePeriodMs` overdue. */
export function listOverdueCommands(
  database: Database,
  gracePeriodMs: number,
): Promise<{ id: string; accountId: string; isDelivered: boolean }[]> {
  return queryRows(
    database,
    `select id, account_id, delivered_at is not null as is_delivered from commands
     where state in ('pending', 'running')
       and now() > issued_at + $1 * interval '1 millisecond' + case state when 'running' then completion_timeout else '0' end`,
    [gracePeriodMs],
  );
}
