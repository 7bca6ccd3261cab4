import { z } from 'zod';

import { developLevelSchema } from '../developments/developments.schemas.ts';
import {
  createPageSchema,
  idParamsSchema,
  mediaUrlSchema,
  pageQuerySchema,
} from '../http/common.schemas.ts';
import type { Operations } from '../http/operation.ts';
import { nightDateSchema } from '../nights/nights.schemas.ts';
import { captureReportSchema } from '../rig-protocol/reports.schemas.ts';
import {
  readingSchema,
  stepStateSchema,
  timestampSchema,
} from '../rig-protocol/values.schemas.ts';

const runStepSchema = z
  .object({
    index: z.int(),
    kind: z.enum(['send', 'capture', 'quality', 'stack', 'develop', 'publish']),
    name: z.string(),
    state: stepStateSchema,
    startedAt: timestampSchema.nullable(),
    endedAt: timestampSchema.nullable(),
    message: z.string().nullable(),
  })
  .meta({ id: 'RunStep' });

export const runSchema = z
  .object({
    id: z.uuid(),
    sequenceId: z.uuid(),
    nightId: z.uuid(),
    nightDate: nightDateSchema,
    name: z.string(),
    developLevel: developLevelSchema,
    state: z.enum(['running', 'done', 'failed', 'aborted']),
    steps: z.array(runStepSchema),
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
    frameCount: z.int(),
    acceptedFrameCount: z.int(),
    integrationSec: z.number(),
    medianHfr: readingSchema,
    originalBytes: z.int().describe('Size of the stored originals'),
    thumbUrl: mediaUrlSchema.nullable(),
    imageIds: z.array(z.uuid()),
    canDevelop: z.boolean().describe('True when developRun would be accepted'),
  })
  .meta({ id: 'Run' });

export const runOperations = {
  listRuns: {
    method: 'get',
    path: '/api/runs',
    summary: 'List runs, newest first',
    query: pageQuerySchema,
    response: createPageSchema(runSchema, 'RunPage'),
  },
  getRun: {
    method: 'get',
    path: '/api/runs/{id}',
    summary: 'Get a run with its log',
    params: idParamsSchema,
    response: runSchema,
  },
  developRun: {
    method: 'post',
    path: '/api/runs/{id}/develop',
    summary:
      "Develop a run's accepted frames, which retries a failed processing step",
    params: idParamsSchema,
    response: runSchema,
  },
  deleteRunOriginals: {
    method: 'delete',
    path: '/api/runs/{id}/originals',
    summary:
      "Delete a finished run's originals from the server; previews and images stay",
    params: idParamsSchema,
    response: runSchema,
  },
  getLiveStack: {
    method: 'get',
    path: '/api/runs/{id}/live-stack',
    summary: "Get a run's live stack",
    params: idParamsSchema,
    query: z.object({ version: z.string().max(100).optional() }),
    responseMediaType: 'image/jpeg',
  },
  reportCapture: {
    method: 'post',
    path: '/api/connector/capture',
    summary: "Store the state of the rig's sequence",
    access: 'rig',
    body: captureReportSchema,
  },
} satisfies Operations;

export type Run = z.infer<typeof runSchema>;
export type RunStep = z.infer<typeof runStepSchema>;
