import { z } from 'zod';

import { COMMAND_OPERATION } from '../commands/commands.schemas.ts';
import {
  createPageSchema,
  mediaUrlSchema,
  pageQuerySchema,
} from '../http/common.schemas.ts';
import type { Operations } from '../http/operation.ts';
import { endStepSchema } from '../rig-protocol/reports.schemas.ts';
import {
  fractionSchema,
  readingSchema,
  timestampSchema,
} from '../rig-protocol/values.schemas.ts';

export const nightDateSchema = z.iso
  .date()
  .describe("The date of the night's evening, in the site's time zone");

const nightStateSchema = z
  .enum(['idle', 'planned', 'running', 'paused', 'ending', 'ended', 'failed'])
  .meta({ id: 'NightState' });

const liveStackSchema = z
  .object({
    imageUrl: mediaUrlSchema,
    frameCount: z.int(),
    integrationSec: z.number(),
  })
  .meta({ id: 'LiveStack' });

export const nightSchema = z
  .object({
    id: z.uuid(),
    date: nightDateSchema,
    state: nightStateSchema,
    targetName: z.string().nullable(),
    sequenceProgress: fractionSchema,
    startedAt: timestampSchema.nullable(),
    endedAt: timestampSchema.nullable(),
    notice: z
      .string()
      .nullable()
      .describe(
        'Why the night failed or ended early, or that the mount is not parked',
      ),
    endSteps: z
      .array(endStepSchema)
      .describe('The end instructions, as the rig confirms them'),
    runId: z
      .uuid()
      .nullable()
      .describe("The night's latest run, which the following fields describe"),
    sequenceId: z.uuid().nullable(),
    targetId: z
      .string()
      .nullable()
      .describe('Catalogue id of the current target'),
    activity: z.string().nullable(),
    exposureSec: readingSchema,
    frameCount: z.int(),
    acceptedFrameCount: z.int(),
    plannedFrameCount: z.int().nullable(),
    estimatedEndAt: timestampSchema.nullable(),
    liveStack: liveStackSchema.nullable(),
  })
  .meta({ id: 'Night' });

const nightSummarySchema = z
  .object({
    id: z.uuid(),
    date: nightDateSchema,
    targetName: z.string().nullable(),
    frameCount: z.int(),
  })
  .meta({ id: 'NightSummary' });

export const nightOperations = {
  getNight: {
    method: 'get',
    path: '/api/night',
    summary:
      'Get the current night; idle and without a run when nothing was sent',
    response: nightSchema,
  },
  listNights: {
    method: 'get',
    path: '/api/nights',
    summary: 'List the nights that have frames, newest first',
    query: pageQuerySchema,
    response: createPageSchema(nightSummarySchema, 'NightPage'),
  },
  stopCapture: {
    ...COMMAND_OPERATION,
    path: '/api/night/stop',
    summary: 'Stop the sequence without parking',
  },
  endNight: {
    ...COMMAND_OPERATION,
    path: '/api/night/end',
    summary: 'Run the end instructions and park',
  },
} satisfies Operations;

export type Night = z.infer<typeof nightSchema>;
export type NightState = z.infer<typeof nightStateSchema>;
export type NightSummary = z.infer<typeof nightSummarySchema>;
