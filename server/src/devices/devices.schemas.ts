import { z } from 'zod';

import type { Operations } from '../http/operation.ts';
import { createDeviceUnionSchema } from '../rig-protocol/devices.schemas.ts';
import { timestampSchema } from '../rig-protocol/values.schemas.ts';

export const deviceSchema = createDeviceUnionSchema({
  updatedAt: timestampSchema.describe('Time of the reading'),
}).meta({ id: 'Device' });

export const deviceOperations = {
  listDevices: {
    method: 'get',
    path: '/api/devices',
    summary: 'List the latest reading of each device',
    response: z.array(deviceSchema),
  },
} satisfies Operations;

export type Device = z.infer<typeof deviceSchema>;
