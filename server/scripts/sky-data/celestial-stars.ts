import type { StarRow } from '../../src/catalog/catalog.repository.ts';
import {
  readCelestialFile,
  readFeatures,
  toPosition,
} from './celestial-files.ts';
import { roundNumber, type SourceRecord } from './source-record.ts';

interface StarName {
  name: string;
  bayer: string;
  /** Constellation abbreviation. */
  c: string;
}

export interface CatalogStar {
  hipparcosNumber: number;
  row: StarRow;
  name: string | undefined;
  bayerDesignation: string | undefined;
}

const SOLAR_COLOR_INDEX = 0.65;

/** Reads the stars down to `limitingMag`, brightest first. */
export function readStars(limitingMag: 6 | 8): CatalogStar[] {
  const starNames = readCelestialFile('starnames.json') as Record<
    string,
    StarName
  >;
  return readFeatures<{ mag: number; bv: string }>(`stars.${limitingMag}.json`)
    .sort((first, second) => first.properties.mag - second.properties.mag)
    .map(({ id, properties, geometry }) => {
      const { raHours, decDeg } = toPosition(geometry.coordinates);
      const colorIndex = properties.bv
        ? Number(properties.bv)
        : SOLAR_COLOR_INDEX;
      const starName = starNames[id];
      return {
        hipparcosNumber: Number(id),
        row: [
          roundNumber(raHours, 5),
          decDeg,
          properties.mag,
          roundNumber(colorIndex, 2),
        ],
        name: starName?.name || undefined,
        bayerDesignation: starName?.bayer
          ? `${starName.bayer} ${starName.c}`
          : undefined,
      };
    });
}

export function listNamedStars(stars: CatalogStar[]): SourceRecord[] {
  return stars.flatMap(
    ({
      hipparcosNumber,
      row: [raHours, decDeg, mag],
      name,
      bayerDesignation,
    }) => {
      if (!name) return [];
      const designations = [
        bayerDesignation ?? [],
        `HIP ${hipparcosNumber}`,
      ].flat();
      return {
        designations,
        commonNames: [name],
        kind: 'star',
        position: { raHours, decDeg },
        mag,
      };
    },
  );
}
