import { z } from 'zod';

import type { EquatorialCoordinates } from '../simulator.types.ts';
import { type FileNode, fileNodeSchema } from './read-file-json.ts';

const fieldsSchema = z.object({
  RAHours: z.int().default(0),
  RAMinutes: z.int().default(0),
  RASeconds: z.number().default(0),
  NegativeDec: z.boolean().default(false),
  DecDegrees: z.int().default(0),
  DecMinutes: z.int().default(0),
  DecSeconds: z.number().default(0),
});

/** N.I.N.A. applies the keys in file order: `NegativeDec` signs only the minutes and seconds after it. */
function readCoordinates(node: FileNode): EquatorialCoordinates {
  const fields = fieldsSchema.parse(node);
  const keys = Object.keys(node);
  const getSignedValue = (key: 'DecMinutes' | 'DecSeconds') =>
    fields.NegativeDec && keys.indexOf('NegativeDec') < keys.indexOf(key)
      ? -fields[key]
      : fields[key];
  return {
    raHours: fields.RAHours + fields.RAMinutes / 60 + fields.RASeconds / 3600,
    decDeg:
      fields.DecDegrees +
      getSignedValue('DecMinutes') / 60 +
      getSignedValue('DecSeconds') / 3600,
  };
}

export const inputCoordinatesSchema = fileNodeSchema
  .default({})
  .refine((node) => fieldsSchema.safeParse(node).success)
  .transform(readCoordinates);

export function writeCoordinates({ raHours, decDeg }: EquatorialCoordinates) {
  const raSeconds = raHours * 3600;
  const decSeconds = Math.abs(decDeg) * 3600;
  return {
    $type: 'NINA.Astrometry.InputCoordinates, NINA.Astrometry',
    RAHours: Math.floor(raSeconds / 3600),
    RAMinutes: Math.floor(raSeconds / 60) % 60,
    RASeconds: raSeconds % 60,
    NegativeDec: decDeg < 0,
    DecDegrees: Math.sign(decDeg) * Math.floor(decSeconds / 3600),
    DecMinutes: Math.floor(decSeconds / 60) % 60,
    DecSeconds: decSeconds % 60,
  };
}
