import { Constellation } from 'astronomy-engine';

import type { CatalogEntry } from '../../src/catalog/catalog.repository.ts';
import {
  OBJECT_KINDS,
  type ObjectKind,
} from '../../src/catalog/object-kinds.ts';
import { readConstellationNames } from './celestial-files.ts';
import {
  readCelestialNames,
  readCelestialObjects,
  readMessierMagnitudes,
} from './celestial-objects.ts';
import { CORRECTIONS } from './corrections.ts';
import { compareByCatalog } from './designations.ts';
import { mergeRecords } from './merge-records.ts';
import { buildSearchKeys } from './search-keys.ts';
import { roundNumber, type SourceRecord } from './source-record.ts';
import { readTargets } from './targets.ts';

interface CatalogSources {
  openNgc: SourceRecord[];
  crossReferences: SourceRecord[];
  namedStars: SourceRecord[];
}

const MESSIER_OR_CALDWELL_PATTERN = /^[MC]\d+$/;
const CONSTELLATION_NAMES = readConstellationNames('name');
const naturalCollator = new Intl.Collator('en', { numeric: true });

/** Merges the sources into one entry per object: targets first, then named stars, then the rest. */
export function buildCatalog({
  openNgc,
  crossReferences,
  namedStars,
}: CatalogSources): CatalogEntry[] {
  const celestialObjects = readCelestialObjects();
  const targets = readTargets();
  const targetDesignations = new Set(
    targets.flatMap((target) => target.designations),
  );
  const targetNames = new Set(
    targets.flatMap((target) => target.commonNames ?? []),
  );
  const otherNames = readCelestialNames().filter(
    (record) => !record.commonNames?.some((name) => targetNames.has(name)),
  );

  const entries = mergeRecords([
    ...targets,
    ...CORRECTIONS,
    ...openNgc.map(selectPreferredFields),
    ...readMessierMagnitudes(),
    ...listMagnitudes([...celestialObjects, ...openNgc]),
    ...celestialObjects,
    ...otherNames,
    ...openNgc,
    ...crossReferences,
  ]).flatMap((record) =>
    toEntry({
      ...record,
      designations: sortDesignations(record.designations, targetDesignations),
    }),
  );

  return [
    ...entries.filter((entry) => entry.popularity > 1),
    ...entries
      .filter((entry) => entry.popularity === 1)
      .sort(compareByDesignation),
    ...namedStars.flatMap(toEntry),
    ...entries
      .filter((entry) => entry.popularity === 0)
      .sort(compareByDesignation),
  ];
}

/** OpenNGC has the better positions and galaxy shapes, and d3-celestial the better types. */
function selectPreferredFields({
  designations,
  position,
  kind,
  axesArcmin,
}: SourceRecord): SourceRecord {
  return {
    designations,
    position,
    axesArcmin: kind === 'galaxy' ? axesArcmin : undefined,
  };
}

/** Brightest first: where two sources differ, the fainter value is a blue magnitude or that of the nucleus. */
function listMagnitudes(records: SourceRecord[]): SourceRecord[] {
  return records
    .flatMap(({ designations, mag }) => (mag ? { designations, mag } : []))
    .sort((first, second) => first.mag - second.mag);
}

function sortDesignations(
  designations: string[],
  preferredDesignations: Set<string>,
): string[] {
  return designations.toSorted(
    (first, second) =>
      Number(preferredDesignations.has(second)) -
        Number(preferredDesignations.has(first)) ||
      compareByCatalog(first, second),
  );
}

function compareByDesignation(
  { designations: [first = ''] }: CatalogEntry,
  { designations: [second = ''] }: CatalogEntry,
): number {
  return (
    compareByCatalog(first, second) || naturalCollator.compare(first, second)
  );
}

/** Returns no entry for a record that no source gives a position. */
function toEntry(record: SourceRecord): CatalogEntry[] {
  const { designations, commonNames = [], position, axesArcmin } = record;
  const [designation = ''] = designations;
  if (!position && record.popularity)
    throw new Error(`targets.txt lists ${designation}, which no source has`);
  if (!position) return [];

  const kind = getKind(record);
  const { symbol } = Constellation(position.raHours, position.decDeg);
  return [
    {
      id: (
        designations.find((text) => text.startsWith('HIP ')) ?? designation
      ).replace(' ', ''),
      name: commonNames[0] ?? designation,
      designations,
      commonNames,
      ...OBJECT_KINDS[kind],
      constellation: CONSTELLATION_NAMES.get(symbol) ?? symbol,
      raHours: roundNumber(position.raHours, 6),
      decDeg: roundNumber(position.decDeg, 5),
      // The sources give a dark nebula's opacity class as its magnitude.
      mag: kind === 'darkNebula' ? null : roundOptional(record.mag, 1),
      sizeArcmin: roundOptional(axesArcmin?.[0], 2),
      // A globular cluster's second dimension is not a minor axis.
      minorSizeArcmin:
        kind === 'globularCluster' ? null : roundOptional(axesArcmin?.[1], 2),
      positionAngleDeg: roundOptional(record.positionAngleDeg, 0),
      kind,
      spiralStage: record.spiralStage ?? null,
      popularity:
        record.popularity ??
        Number(
          designations.some((text) => MESSIER_OR_CALDWELL_PATTERN.test(text)),
        ),
      searchKeys: buildSearchKeys(designations, commonNames),
    },
  ];
}

/** A bright nebula or cluster in the Sharpless catalogue is an H II region. */
function getKind({
  kind = 'unclassified',
  designations,
}: SourceRecord): ObjectKind {
  const isIonized = designations.some((designation) =>
    designation.startsWith('Sh2-'),
  );
  return ['brightNebula', 'openCluster'].includes(kind) && isIonized
    ? 'emissionNebula'
    : kind;
}

function roundOptional(
  value: number | undefined,
  decimalCount: number,
): number | null {
  return value === undefined ? null : roundNumber(value, decimalCount);
}
