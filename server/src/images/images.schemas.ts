import { z } from 'zod';

import {
  developLevelSchema,
  developmentSchema,
} from '../developments/developments.schemas.ts';
import {
  createPageSchema,
  idParamsSchema,
  mediaUrlSchema,
  pageQuerySchema,
} from '../http/common.schemas.ts';
import type { Operations } from '../http/operation.ts';
import { nightDateSchema } from '../nights/nights.schemas.ts';
import { nameSchema, timestampSchema } from '../rig-protocol/values.schemas.ts';

const imageDownloadSchema = z
  .object({
    format: z.enum(['jpeg', 'tiff', 'fits']),
    filter: z
      .string()
      .nullable()
      .describe('The filter of a linear FITS master'),
    fileName: z.string().describe('Safe to use as a file name'),
    sizeBytes: z.int(),
    url: mediaUrlSchema,
  })
  .meta({ id: 'ImageDownload' });

export const finishedImageSchema = z
  .object({
    id: z.uuid(),
    runId: z.uuid(),
    target: z.string(),
    nightDate: nightDateSchema,
    integrationSec: z.int(),
    frameCount: z.int(),
    filters: z.array(z.string()),
    palette: z.enum(['colour', 'mono', 'RGB', 'LRGB', 'SHO', 'HOO']),
    developLevel: developLevelSchema,
    widthPx: z.int(),
    heightPx: z.int(),
    createdAt: timestampSchema,
    thumbUrl: mediaUrlSchema,
    fullUrl: mediaUrlSchema,
    downloads: z.array(imageDownloadSchema),
    canDevelop: z
      .boolean()
      .describe('True when developImage would be accepted'),
    failureMessage: z
      .string()
      .nullish()
      .describe('Why the latest development of this image failed, if it did'),
  })
  .meta({ id: 'FinishedImage' });

const gallerySummarySchema = z
  .object({ imageCount: z.int(), integrationSec: z.int() })
  .meta({ id: 'GallerySummary' });

export const imageOperations = {
  listImages: {
    method: 'get',
    path: '/api/images',
    summary: 'List finished images, newest first',
    query: pageQuerySchema,
    response: createPageSchema(finishedImageSchema, 'ImagePage'),
  },
  getGallerySummary: {
    method: 'get',
    path: '/api/gallery',
    summary: 'Get the totals of all finished images',
    response: gallerySummarySchema,
  },
  getImage: {
    method: 'get',
    path: '/api/images/{id}',
    summary: 'Get a finished image',
    params: idParamsSchema,
    response: finishedImageSchema,
  },
  developImage: {
    method: 'post',
    path: '/api/images/{id}/develop',
    summary: 'Develop an image again; it is replaced only on success',
    params: idParamsSchema,
    body: z.object({ developLevel: developLevelSchema }),
    response: developmentSchema,
  },
  deleteImage: {
    method: 'delete',
    path: '/api/images/{id}',
    summary: 'Delete a finished image; its run and frames stay',
    params: idParamsSchema,
  },
  getImageFile: {
    method: 'get',
    path: '/api/images/{id}/files/{version}/{name}',
    summary: "Get one of an image's files",
    params: idParamsSchema.extend({ version: z.uuid(), name: nameSchema }),
    responseMediaType: 'application/octet-stream',
  },
} satisfies Operations;

export type FinishedImage = z.infer<typeof finishedImageSchema>;
export type GallerySummary = z.infer<typeof gallerySummarySchema>;
