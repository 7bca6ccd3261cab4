import { z } from 'zod';

import {
  createPageSchema,
  idParamsSchema,
  mediaUrlSchema,
  pageQuerySchema,
} from '../http/common.schemas.ts';
import type { Operations } from '../http/operation.ts';
import {
  nameSchema,
  readingSchema,
  timestampSchema,
} from '../rig-protocol/values.schemas.ts';

const qualityStatusSchema = z
  .enum(['pending', 'accepted', 'rejected'])
  .meta({ id: 'QualityStatus' });

export const frameSchema = z
  .object({
    id: z.uuid(),
    nightId: z.uuid(),
    runId: z.uuid().nullable(),
    number: z.int().describe('Counts from 1 within the night'),
    at: timestampSchema,
    targetName: z.string().nullable(),
    fileName: z.string(),
    filter: z.string().nullable(),
    exposureSec: readingSchema,
    hfr: readingSchema,
    stars: z.int().nullable(),
    guidingRmsArcsec: readingSchema,
    sensorTempC: readingSchema,
    focusPos: z.int().nullable(),
    gain: readingSchema,
    elongation: readingSchema.describe(
      'Ratio of the major to the minor axis of stars',
    ),
    background: readingSchema.describe('Sky level as a fraction of full scale'),
    widthPx: z.int().nullable(),
    heightPx: z.int().nullable(),
    qualityStatus: qualityStatusSchema,
    rejectionCause: z
      .enum(['cloud', 'trailed', 'defocused', 'starless', 'unreadable', 'user'])
      .nullable(),
    rejectionReason: z.string().nullable(),
    isOverridden: z.boolean().describe('True when the user set qualityStatus'),
    thumbUrl: mediaUrlSchema.nullable(),
    imageUrl: mediaUrlSchema
      .nullable()
      .describe(
        'Screen-sized; null until a preview or the original has arrived',
      ),
    fullUrl: mediaUrlSchema
      .nullable()
      .describe('Full resolution; null without a stored original'),
  })
  .meta({ id: 'Frame' });

const framePointSchema = frameSchema
  .pick({
    id: true,
    number: true,
    at: true,
    filter: true,
    hfr: true,
    stars: true,
    guidingRmsArcsec: true,
    sensorTempC: true,
    focusPos: true,
    qualityStatus: true,
  })
  .meta({ id: 'FramePoint' });

const frameSeriesSchema = z
  .object({
    points: z.array(framePointSchema).describe('Oldest first'),
    markers: z.array(
      z.object({
        id: z.uuid().describe('Event id'),
        at: timestampSchema,
        type: z.enum(['autofocus', 'meridianflip']),
      }),
    ),
  })
  .meta({ id: 'FrameSeries' });

const frameImageSizeSchema = z.enum(['thumbnail', 'preview', 'full']);

export const frameOperations = {
  listFrames: {
    method: 'get',
    path: '/api/frames',
    summary: 'List light frames, newest first, of one night or of all',
    query: pageQuerySchema.extend({
      nightId: z.uuid().optional(),
      filter: nameSchema.optional(),
    }),
    response: createPageSchema(frameSchema, 'FramePage'),
  },
  getFrameSeries: {
    method: 'get',
    path: '/api/nights/{id}/series',
    summary: 'Get the chart values of every frame of a night',
    params: idParamsSchema,
    response: frameSeriesSchema,
  },
  getFrame: {
    method: 'get',
    path: '/api/frames/{id}',
    summary: 'Get a frame',
    params: idParamsSchema,
    response: frameSchema,
  },
  overrideFrameQuality: {
    method: 'put',
    path: '/api/frames/{id}/quality',
    summary: 'Accept or reject a frame; null returns it to the automatic check',
    params: idParamsSchema,
    body: z.object({
      qualityStatus: z.enum(['accepted', 'rejected']).nullable(),
    }),
    response: frameSchema,
  },
  getFrameImage: {
    method: 'get',
    path: '/api/frames/{id}/images/{size}',
    summary: 'Get a frame as a stretched picture',
    params: idParamsSchema.extend({
      size: frameImageSizeSchema,
    }),
    responseMediaType: 'image/jpeg',
  },
} satisfies Operations;

export type Frame = z.infer<typeof frameSchema>;
export type FrameSeries = z.infer<typeof frameSeriesSchema>;
export type FrameImageSize = z.infer<typeof frameImageSizeSchema>;
