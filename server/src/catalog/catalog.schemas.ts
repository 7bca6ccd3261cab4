import { z } from 'zod';

import type { Operations } from '../http/operation.ts';
import {
  decDegSchema,
  nameSchema,
  raHoursSchema,
} from '../rig-protocol/values.schemas.ts';

const catalogObjectSchema = z
  .object({
    id: z.string(),
    name: z.string().describe('The common name, else the first designation'),
    designations: z.array(z.string()),
    commonNames: z.array(z.string()),
    type: z.string().describe('For display, for example "Spiral galaxy"'),
    category: z.enum(['galaxy', 'nebula', 'cluster', 'star', 'other']),
    constellation: z.string(),
    raHours: raHoursSchema,
    decDeg: decDegSchema,
    mag: z.number().nullable(),
    sizeArcmin: z.number().nullable().describe('Major axis'),
    minorSizeArcmin: z.number().nullable(),
    positionAngleDeg: z
      .number()
      .nullable()
      .describe('Of the major axis, east of north'),
  })
  .meta({ id: 'CatalogObject' });

export const objectParamsSchema = z.object({ objectId: nameSchema });

export const catalogOperations = {
  searchCatalog: {
    method: 'get',
    path: '/api/catalog',
    summary: 'Search by designation or common name, best match first',
    query: z.object({ q: z.string().max(100) }),
    response: z.array(catalogObjectSchema),
  },
  getCatalogObject: {
    method: 'get',
    path: '/api/catalog/{objectId}',
    summary: 'Get a catalogue object',
    params: objectParamsSchema,
    response: catalogObjectSchema,
  },
} satisfies Operations;

export type CatalogObject = z.infer<typeof catalogObjectSchema>;
