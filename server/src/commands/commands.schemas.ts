import { z } from 'zod';

import { idParamsSchema } from '../http/common.schemas.ts';
import type { Operations } from '../http/operation.ts';
import {
  commandRequestSchema,
  commandStateSchema,
  deviceCommandSchema,
  reasonSourceSchema,
  slewTargetSchema,
} from '../rig-protocol/commands.schemas.ts';
import { deviceKindSchema } from '../rig-protocol/devices.schemas.ts';
import {
  decDegSchema,
  nameSchema,
  raHoursSchema,
  rotationDegSchema,
  timestampSchema,
} from '../rig-protocol/values.schemas.ts';

const commandTypeSchema = z
  .enum(commandRequestSchema.options.map((option) => option.shape.type.value))
  .meta({ id: 'CommandType' });

export const commandSchema = z
  .object({
    id: z.uuid(),
    type: commandTypeSchema,
    kind: deviceKindSchema
      .nullable()
      .describe('The device of connectDevice and disconnectDevice'),
    state: commandStateSchema,
    source: reasonSourceSchema.nullable().describe('Who gave the reason'),
    reason: z.string().nullable().describe('Shown verbatim'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Command' });

const framingPlanSchema = z
  .object({
    objectId: nameSchema,
    centerRa: raHoursSchema,
    centerDec: decDegSchema,
    rotationDeg: rotationDegSchema,
    fovWidthDeg: z.number().positive(),
    fovHeightDeg: z.number().positive(),
  })
  .meta({ id: 'FramingPlan' });

/** The part that every command operation shares. The outcome follows on the event stream. */
export const COMMAND_OPERATION = {
  method: 'post',
  headers: z.object({
    'idempotency-key': nameSchema.describe(
      'A repeated key returns the first command',
    ),
  }),
  response: commandSchema,
} as const;

export const commandOperations = {
  listActiveCommands: {
    method: 'get',
    path: '/api/commands',
    summary: 'List pending and running commands',
    response: z.array(commandSchema),
  },
  getCommand: {
    method: 'get',
    path: '/api/commands/{id}',
    summary: 'Get a command',
    params: idParamsSchema,
    response: commandSchema,
  },
  sendDeviceCommand: {
    ...COMMAND_OPERATION,
    path: '/api/devices/commands',
    summary: 'Connect or control a device',
    body: deviceCommandSchema,
  },
  requestSlew: {
    ...COMMAND_OPERATION,
    path: '/api/mount/slew',
    summary: 'Slew to a target',
    body: slewTargetSchema,
  },
  abortSlew: {
    ...COMMAND_OPERATION,
    path: '/api/mount/abort',
    summary: 'Abort a slew',
  },
  setTracking: {
    ...COMMAND_OPERATION,
    path: '/api/mount/tracking',
    summary: 'Switch sidereal tracking on or off',
    body: z.object({ tracking: z.boolean() }),
  },
  requestPark: {
    ...COMMAND_OPERATION,
    path: '/api/mount/park',
    summary: 'Park, after stopping a running sequence',
  },
  requestUnpark: {
    ...COMMAND_OPERATION,
    path: '/api/mount/unpark',
    summary: 'Unpark',
  },
  requestFlip: {
    ...COMMAND_OPERATION,
    path: '/api/mount/flip',
    summary: 'Flip to the other pier side',
  },
  startPolarAlignment: {
    ...COMMAND_OPERATION,
    path: '/api/mount/start-polar-alignment',
    summary: 'Start three-point polar alignment',
  },
  stopPolarAlignment: {
    ...COMMAND_OPERATION,
    path: '/api/mount/stop-polar-alignment',
    summary: 'Stop polar alignment',
  },
  slewAndCenter: {
    ...COMMAND_OPERATION,
    path: '/api/framing/slew',
    summary: 'Slew, centre and, with a rotator, rotate',
    body: framingPlanSchema,
  },
} satisfies Operations;

export type Command = z.infer<typeof commandSchema>;
