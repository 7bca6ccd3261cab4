import { z } from 'zod';

import type { Site } from '@/api/types.gen';
import { zSiteInput } from '@/api/zod.gen';

import { createOptionalNumberSchema, getRange } from './field-schemas';
import { createCoordinateSchema } from './parse-geographic';

/** About one metre. */
const COORDINATE_FRACTION_DIGITS = 5;

export const coordinatesSchema = z.object({
  lat: createCoordinateSchema('latitude'),
  lon: createCoordinateSchema('longitude'),
});

export const siteFormSchema = coordinatesSchema.extend({
  name: z.string().transform((name) => name.trim() || null),
  elevationM: createOptionalNumberSchema(
    { ...getRange(zSiteInput.shape.elevationM), isInteger: true },
    0,
  ),
  horizonAltDeg: createOptionalNumberSchema(
    getRange(zSiteInput.shape.horizonAltDeg.unwrap().unwrap()),
    0,
  ),
  source: zSiteInput.shape.source,
});

export const formatCoordinateField = (angleDeg: number) =>
  String(Number(angleDeg.toFixed(COORDINATE_FRACTION_DIGITS)));

export const createSiteFormValues = (
  site: Site | null,
): z.input<typeof siteFormSchema> => ({
  name: site?.name ?? '',
  lat: site ? formatCoordinateField(site.lat) : '',
  lon: site ? formatCoordinateField(site.lon) : '',
  elevationM: site?.elevationM.toFixed(0) ?? '',
  horizonAltDeg: String(site?.horizonAltDeg ?? ''),
  source: site?.source ?? 'manual',
});
