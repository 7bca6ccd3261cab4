import { z } from 'zod';

import { frameSchema } from '../frames/frames.schemas.ts';
import { createPageSchema, pageQuerySchema } from '../http/common.schemas.ts';
import type { Operations } from '../http/operation.ts';
import { nightDateSchema } from '../nights/nights.schemas.ts';
import {
  autofocusPayloadSchema,
  eventReportSchema,
  meridianFlipPayloadSchema,
  plateSolvePayloadSchema,
} from '../rig-protocol/reports.schemas.ts';
import { timestampSchema } from '../rig-protocol/values.schemas.ts';

const eventTypeSchema = z
  .enum([
    'frame',
    'autofocus',
    'platesolve',
    'meridianflip',
    'approval',
    'error',
    'info',
  ])
  .meta({ id: 'EventType' });

const eventBaseSchema = z.object({
  id: z.uuid(),
  nightId: z.uuid(),
  nightDate: nightDateSchema,
  at: timestampSchema,
  summary: z.string(),
});

const framePayloadSchema = frameSchema
  .pick({
    thumbUrl: true,
    filter: true,
    hfr: true,
    stars: true,
    qualityStatus: true,
    rejectionReason: true,
  })
  .extend({ frameId: z.uuid() })
  .meta({ id: 'FramePayload' });

const detailPayloadSchema = z
  .object({ detail: z.string().nullable(), runId: z.uuid().nullable() })
  .meta({ id: 'DetailPayload' });

export const nightEventSchema = z
  .discriminatedUnion('type', [
    eventBaseSchema.extend({
      type: z.literal('frame'),
      payload: framePayloadSchema,
    }),
    eventBaseSchema.extend({
      type: z.literal('autofocus'),
      payload: autofocusPayloadSchema,
    }),
    eventBaseSchema.extend({
      type: z.literal('platesolve'),
      payload: plateSolvePayloadSchema,
    }),
    eventBaseSchema.extend({
      type: z.literal('meridianflip'),
      payload: meridianFlipPayloadSchema,
    }),
    eventBaseSchema.extend({
      type: z.literal('approval'),
      payload: z.object({ approvalId: z.uuid(), detail: z.string() }),
    }),
    eventBaseSchema.extend({
      type: z.literal('error'),
      payload: detailPayloadSchema,
    }),
    eventBaseSchema.extend({
      type: z.literal('info'),
      payload: detailPayloadSchema,
    }),
  ])
  .meta({ id: 'NightEvent' });

export const eventOperations = {
  listEvents: {
    method: 'get',
    path: '/api/events',
    summary: 'List events, newest first',
    query: pageQuerySchema.extend({ type: eventTypeSchema.optional() }),
    response: createPageSchema(nightEventSchema, 'EventPage'),
  },
  reportEvent: {
    method: 'post',
    path: '/api/connector/events',
    summary: 'Store an event of the rig',
    access: 'rig',
    body: eventReportSchema,
  },
} satisfies Operations;

export type NightEvent = z.infer<typeof nightEventSchema>;
