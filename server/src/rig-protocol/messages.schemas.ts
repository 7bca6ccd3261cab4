/** WebSocket messages: commands and current state. What must not be lost travels as a report. */
import { z } from 'zod';

import {
  commandRequestSchema,
  commandStatusSchema,
} from './commands.schemas.ts';
import { deviceReadingSchema } from './devices.schemas.ts';
import { polarAlignmentSchema } from './polar-alignment.schemas.ts';
import { rigProfileSchema } from './profile.schemas.ts';
import { savedSequenceNameSchema } from './sequence-plan.schemas.ts';
import { messageSchema, nameSchema } from './values.schemas.ts';

export const RIG_SOCKET_PATH = '/api/connector/socket';

export const MAX_SOCKET_MESSAGE_BYTES = 512 * 1024;

export const CLOSE_CODES = { unpaired: 4001, replaced: 4002 } as const;

export const connectorStatusSchema = z
  .object({
    computerName: nameSchema,
    connectorVersion: nameSchema,
    ninaVersion: nameSchema.nullable(),
    ninaProblem: messageSchema
      .nullable()
      .describe('Why N.I.N.A. cannot be used; null when it can'),
    backlogFrameCount: z
      .int()
      .min(0)
      .describe('Originals that wait for upload'),
    backlogBytes: z.int().min(0),
  })
  .meta({ id: 'ConnectorStatus' });

export const connectorMessageSchema = z.discriminatedUnion('type', [
  /** The first message of a connection, then repeated. `uptimeMs` is the connector's monotonic clock. */
  z.object({ type: z.literal('heartbeat'), uptimeMs: z.number() }),
  z.object({ type: z.literal('status'), status: connectorStatusSchema }),
  z.object({ type: z.literal('profile'), profile: rigProfileSchema }),
  z.object({
    type: z.literal('savedSequences'),
    names: z.array(savedSequenceNameSchema).max(500),
  }),
  /** Every device after connecting, then the ones that changed. */
  z.object({
    type: z.literal('devices'),
    devices: z.array(deviceReadingSchema).max(10),
  }),
  z.object({
    type: z.literal('polarAlignment'),
    polarAlignment: polarAlignmentSchema,
  }),
  z.object({
    type: z.literal('commandStatus'),
    commandId: z.uuid(),
    status: commandStatusSchema,
  }),
]);

export const serverMessageSchema = z.discriminatedUnion('type', [
  /** The reply to each connector heartbeat. */
  z.object({ type: z.literal('heartbeat') }),
  /** `expiresAtUptimeMs` is on the connector's monotonic clock, so the rig's time of day plays no part. */
  z.object({
    type: z.literal('command'),
    commandId: z.uuid(),
    expiresAtUptimeMs: z.number(),
    request: commandRequestSchema,
  }),
]);

export type ConnectorStatus = z.infer<typeof connectorStatusSchema>;
export type ConnectorMessage = z.infer<typeof connectorMessageSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;
