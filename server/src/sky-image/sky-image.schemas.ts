import { z } from 'zod';

import { objectParamsSchema } from '../catalog/catalog.schemas.ts';
import { mediaUrlSchema } from '../http/common.schemas.ts';
import type { Operations } from '../http/operation.ts';

/** A square field in gnomonic projection, north up and east left. */
const skyFieldSchema = z.object({
  raHours: z.coerce.number().min(0).lt(24),
  decDeg: z.coerce.number().min(-90).max(90),
  fieldDeg: z.coerce
    .number()
    .min(0.02)
    .max(90)
    .describe('Side of the square, in tangent-plane degrees'),
  sizePx: z.coerce.number().int().min(64).max(2048).default(1024),
});

const skyImageSchema = z
  .object({
    imageUrl: mediaUrlSchema,
    kind: z.enum(['photograph', 'illustration']),
    credits: z.array(z.string()),
  })
  .meta({ id: 'SkyImage' });

export const skyImageOperations = {
  describeSkyImage: {
    method: 'get',
    path: '/api/sky-image',
    summary: 'Get the address and credits of the sky image of a field',
    query: skyFieldSchema,
    response: skyImageSchema,
  },
  getSkyImage: {
    method: 'get',
    path: '/api/sky-image.jpg',
    summary: 'Get the sky image of a square field, north up and east left',
    query: skyFieldSchema,
    responseMediaType: 'image/jpeg',
  },
  getObjectThumbnail: {
    method: 'get',
    path: '/api/catalog/{objectId}/thumbnail',
    summary: "Get an object's square thumbnail",
    params: objectParamsSchema,
    responseMediaType: 'image/jpeg',
  },
} satisfies Operations;

export type SkyField = z.infer<typeof skyFieldSchema>;
export type SkyImage = z.infer<typeof skyImageSchema>;
