import type { ServerContext } from '../context.ts';
import { requireRecord } from '../http/api-error.ts';
import { defineRoutes } from '../http/route.ts';
import type { CommandRequest } from '../rig-protocol/commands.schemas.ts';
import { findCommand, listActiveCommands } from './commands.repository.ts';
import { type Command, commandOperations } from './commands.schemas.ts';
import { issueCommand } from './commands.service.ts';

interface CommandCaller {
  accountId: string;
  headers: { 'idempotency-key': string };
}

function relayCommand(
  context: ServerContext,
  { accountId, headers }: CommandCaller,
  request: CommandRequest,
): Promise<Command> {
  return issueCommand(context, {
    accountId,
    idempotencyKey: headers['idempotency-key'],
    request,
  });
}

export const commandRoutes = defineRoutes(commandOperations, {
  listActiveCommands: ({ database }, { accountId }) =>
    listActiveCommands(database, accountId),
  getCommand: async ({ database }, { accountId, params }) =>
    requireRecord(await findCommand(database, accountId, params.id), 'command'),
  sendDeviceCommand: (context, input) =>
    relayCommand(context, input, input.body),
  requestSlew: (context, input) =>
    relayCommand(context, input, { type: 'slew', ...input.body }),
  abortSlew: (context, input) =>
    relayCommand(context, input, { type: 'abortSlew' }),
  setTracking: (context, input) =>
    relayCommand(context, input, { type: 'setTracking', ...input.body }),
  requestPark: (context, input) =>
    relayCommand(context, input, { type: 'park' }),
  requestUnpark: (context, input) =>
    relayCommand(context, input, { type: 'unpark' }),
  requestFlip: (context, input) =>
    relayCommand(context, input, { type: 'flip' }),
  startPolarAlignment: (context, input) =>
    relayCommand(context, input, { type: 'startPolarAlignment' }),
  stopPolarAlignment: (context, input) =>
    relayCommand(context, input, { type: 'stopPolarAlignment' }),
  slewAndCenter: (context, input) =>
    relayCommand(context, input, {
      type: 'slewAndCenter',
      targetName: input.body.objectId,
      raHours: input.body.centerRa,
      decDeg: input.body.centerDec,
      rotationDeg: input.body.rotationDeg,
    }),
});
