import { z } from 'zod';

import { approvalSchema } from '../approvals/approvals.schemas.ts';
import { calibrationLibrarySchema } from '../calibration/calibration.schemas.ts';
import { commandSchema } from '../commands/commands.schemas.ts';
import { developmentSchema } from '../developments/developments.schemas.ts';
import { deviceSchema } from '../devices/devices.schemas.ts';
import { nightEventSchema } from '../events/events.schemas.ts';
import { frameSchema } from '../frames/frames.schemas.ts';
import type { Operations } from '../http/operation.ts';
import { finishedImageSchema } from '../images/images.schemas.ts';
import { nightSchema } from '../nights/nights.schemas.ts';
import { notificationSchema } from '../notifications/notifications.schemas.ts';
import { polarAlignmentSchema } from '../rig-protocol/polar-alignment.schemas.ts';
import { timestampSchema } from '../rig-protocol/values.schemas.ts';
import { rigSchema } from '../rigs/rigs.schemas.ts';
import { runSchema } from '../runs/runs.schemas.ts';
import { sequenceSchema } from '../sequences/sequences.schemas.ts';
import { siteSettingSchema } from '../sites/sites.schemas.ts';
import { storageUsageSchema } from '../storage/storage.schemas.ts';
import { weatherSchema } from '../weather/weather.schemas.ts';

const recordEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('approval'), record: approvalSchema }),
  z.object({
    type: z.literal('calibration'),
    record: calibrationLibrarySchema,
  }),
  z.object({ type: z.literal('command'), record: commandSchema }),
  z.object({ type: z.literal('development'), record: developmentSchema }),
  z.object({ type: z.literal('device'), record: deviceSchema }),
  z.object({ type: z.literal('event'), record: nightEventSchema }),
  z.object({ type: z.literal('frame'), record: frameSchema }),
  z.object({ type: z.literal('image'), record: finishedImageSchema }),
  z.object({ type: z.literal('night'), record: nightSchema }),
  z.object({ type: z.literal('notification'), record: notificationSchema }),
  z.object({ type: z.literal('polarAlignment'), record: polarAlignmentSchema }),
  z.object({ type: z.literal('rig'), record: rigSchema }),
  z.object({ type: z.literal('run'), record: runSchema }),
  z.object({ type: z.literal('sequence'), record: sequenceSchema }),
  z.object({ type: z.literal('site'), record: siteSettingSchema }),
  z.object({ type: z.literal('storage'), record: storageUsageSchema }),
  z.object({ type: z.literal('weather'), record: weatherSchema }),
]);

export const recordTypeSchema = z.enum(
  recordEventSchema.options.map((option) => option.shape.type.value),
);

const streamEventSchema = z
  .discriminatedUnion('type', [
    ...recordEventSchema.options,
    z.object({
      type: z.literal('deleted'),
      recordType: recordTypeSchema,
      id: z.string(),
    }),
    z.object({ type: z.literal('heartbeat'), serverTime: timestampSchema }),
  ])
  .meta({ id: 'StreamEvent' });

export const streamOperations = {
  openEventStream: {
    method: 'get',
    path: '/api/stream',
    summary:
      'Receive changed records; a heartbeat comes first, then every 15 s',
    response: streamEventSchema,
    responseMediaType: 'text/event-stream',
  },
} satisfies Operations;

export type RecordEvent = z.infer<typeof recordEventSchema>;
export type RecordType = RecordEvent['type'];
export type StreamEvent = z.infer<typeof streamEventSchema>;
