import { z } from 'zod';

import type { Operations } from '../http/operation.ts';
import { connectorStatusSchema } from '../rig-protocol/messages.schemas.ts';
import {
  pairingRequestSchema,
  pairingResponseSchema,
} from '../rig-protocol/pairing.schemas.ts';
import { polarAlignmentSchema } from '../rig-protocol/polar-alignment.schemas.ts';
import { rigProfileSchema } from '../rig-protocol/profile.schemas.ts';
import { timestampSchema } from '../rig-protocol/values.schemas.ts';

export const rigSchema = z
  .object({
    state: z
      .enum(['unpaired', 'offline', 'ninaUnreachable', 'online'])
      .describe(
        'Device readings are current, and commands possible, only while online',
      ),
    pairedAt: timestampSchema.nullable(),
    lastContactAt: timestampSchema
      .nullable()
      .describe('When the rig was last known to be online'),
    connector: connectorStatusSchema.nullable(),
    profile: rigProfileSchema.nullable(),
  })
  .meta({ id: 'Rig' });

const pairingCodeSchema = z
  .object({ code: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'PairingCode' });

export const rigOperations = {
  getRig: {
    method: 'get',
    path: '/api/rig',
    summary: "Get the rig's state and profile",
    response: rigSchema,
  },
  createPairingCode: {
    method: 'post',
    path: '/api/rig/pairing-code',
    summary: 'Create a short-lived pairing code',
    response: pairingCodeSchema,
  },
  unpairRig: {
    method: 'delete',
    path: '/api/rig',
    summary: "Revoke the rig's token and close its socket",
  },
  getPolarAlignment: {
    method: 'get',
    path: '/api/mount/polar-alignment',
    summary: 'Get the state of polar alignment',
    response: polarAlignmentSchema,
  },
  pairRig: {
    method: 'post',
    path: '/api/connector/pair',
    summary:
      "Trade a pairing code for a rig token, replacing the account's earlier rig",
    access: 'public',
    rateLimit: 'failures',
    body: pairingRequestSchema,
    response: pairingResponseSchema,
  },
  downloadConnector: {
    method: 'get',
    path: '/api/connector/download',
    summary: 'Download culmina-connector.mjs',
    access: 'public',
    responseMediaType: 'text/javascript',
  },
} satisfies Operations;

export type Rig = z.infer<typeof rigSchema>;
export type PairingCode = z.infer<typeof pairingCodeSchema>;
