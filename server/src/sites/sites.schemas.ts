import { z } from 'zod';

import type { Operations } from '../http/operation.ts';
import {
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from '../rig-protocol/values.schemas.ts';

export const siteInputSchema = z
  .object({
    lat: latitudeSchema,
    lon: longitudeSchema,
    elevationM: z.number().min(-500).max(9000),
    name: nameSchema.nullable().default(null),
    horizonAltDeg: z.number().min(0).max(85).default(0),
    source: z.enum(['gps', 'manual', 'rig']),
  })
  .meta({ id: 'SiteInput' });

const siteSchema = siteInputSchema
  .extend({
    timeZone: z.string().describe('IANA time zone at the coordinates'),
  })
  .meta({ id: 'Site' });

export const siteSettingSchema = z
  .object({ site: siteSchema.nullable() })
  .meta({ id: 'SiteSetting' });

export const siteOperations = {
  getSite: {
    method: 'get',
    path: '/api/site',
    summary: 'Get the observing site',
    response: siteSettingSchema,
  },
  saveSite: {
    method: 'put',
    path: '/api/site',
    summary: 'Set the observing site',
    body: siteInputSchema,
    response: siteSettingSchema,
  },
} satisfies Operations;

export type SiteInput = z.infer<typeof siteInputSchema>;
export type Site = z.infer<typeof siteSchema>;
export type SiteSetting = z.infer<typeof siteSettingSchema>;
