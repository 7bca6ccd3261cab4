import { readFileSync } from 'node:fs';

import {
  DEGREES_PER_HOUR,
  type SkyPosition,
} from '../../src/sky-image/render/vector.ts';

/** Right ascension from −180° to 180°, and declination. */
export type Coordinates = [longitudeDeg: number, latitudeDeg: number];

interface Feature<Properties, Geometry> {
  id: string | number;
  properties: Properties;
  geometry: { coordinates: Geometry };
}

/** Reads a file in the data directory of the d3-celestial package. */
export function readCelestialFile(fileName: string): unknown {
  return JSON.parse(
    readFileSync(
      new URL(import.meta.resolve(`d3-celestial/data/${fileName}`)),
      'utf8',
    ),
  );
}

export function readFeatures<Properties, Geometry = Coordinates>(
  fileName: string,
): Feature<Properties, Geometry>[] {
  return (
    readCelestialFile(fileName) as { features: Feature<Properties, Geometry>[] }
  ).features;
}

/** Maps each constellation's abbreviation to its name or its genitive. */
export function readConstellationNames(
  form: 'name' | 'gen',
): Map<string, string> {
  const features = readFeatures<Record<typeof form, string>>(
    'constellations.json',
  );
  return new Map(
    features.map(({ id, properties }) => [
      String(id),
      properties[form].normalize('NFKC').replace(/ (Caput|Cauda)$/, ''),
    ]),
  );
}

export function toPosition([
  longitudeDeg,
  latitudeDeg,
]: Coordinates): SkyPosition {
  return {
    raHours: ((longitudeDeg + 360) % 360) / DEGREES_PER_HOUR,
    decDeg: latitudeDeg,
  };
}
