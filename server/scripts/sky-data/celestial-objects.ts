import type { ObjectKind } from '../../src/catalog/object-kinds.ts';
import {
  readCelestialFile,
  readFeatures,
  toPosition,
} from './celestial-files.ts';
import { parseDesignations } from './designations.ts';
import type { AxesArcmin, SourceRecord } from './source-record.ts';

interface ObjectProperties {
  desig: string;
  type: string;
  morph: string;
  mag: string | number;
  dim: string;
}

/** An unknown magnitude is given as 99 or 999. */
const MIN_PLACEHOLDER_MAG = 99;
const KINDS_BY_TYPE: Record<string, ObjectKind> = {
  s: 'spiralGalaxy',
  s0: 'lenticularGalaxy',
  e: 'ellipticalGalaxy',
  sd: 'ellipticalGalaxy',
  i: 'galaxy',
  g: 'galaxy',
  gg: 'galaxyGroup',
  en: 'emissionNebula',
  sfr: 'emissionNebula',
  bn: 'brightNebula',
  rn: 'reflectionNebula',
  dn: 'darkNebula',
  pn: 'planetaryNebula',
  snr: 'supernovaRemnant',
  gc: 'globularCluster',
  oc: 'openCluster',
};
const GALAXY_TYPES = ['s', 's0', 'e', 'sd', 'i', 'g'];
/** The morphology is more reliable than the type code. The first match applies. */
const KINDS_BY_MORPHOLOGY: [RegExp, ObjectKind][] = [
  [/S[AB]*(\([a-z]+\))?0/, 'lenticularGalaxy'],
  [/SB/, 'barredSpiralGalaxy'],
  [/S[Aa-dm]/, 'spiralGalaxy'],
  [/^d?I/, 'irregularGalaxy'],
  [/^[cd]?E/, 'ellipticalGalaxy'],
];
const SPIRAL_STAGES: Record<string, number> = {
  a: 1,
  ab: 2,
  b: 3,
  bc: 4,
  c: 5,
  cd: 6,
  d: 7,
  dm: 8,
  m: 9,
};
/** Entries of the name list that are remarks or survey numbers. */
const NON_NAME_PATTERN =
  /NGC|IC \d|group$|Faust|Justifiable|^Galaxy Cluster|Possible|Second Closest|Shapley|Burbidge|IRS/;

export function readCelestialObjects(): SourceRecord[] {
  return readFeatures<ObjectProperties>('dsos.20.json').map(
    ({ id, properties, geometry }) => ({
      designations: parseDesignations([String(id), properties.desig]),
      kind: getKind(properties),
      spiralStage:
        SPIRAL_STAGES[
          /S[AB]*(?:\([a-z]+\))?([a-dm]{1,2})/.exec(properties.morph)?.[1] ?? ''
        ],
      position: toPosition(geometry.coordinates),
      mag:
        properties.mag === '' || Number(properties.mag) >= MIN_PLACEHOLDER_MAG
          ? undefined
          : Number(properties.mag),
      axesArcmin: parseAxes(properties.dim),
    }),
  );
}

export function readMessierMagnitudes(): SourceRecord[] {
  return readFeatures<{ mag: number }>('messier.json').map(
    ({ id, properties }) => ({
      designations: [String(id)],
      mag: properties.mag,
    }),
  );
}

export function readCelestialNames(): SourceRecord[] {
  const names = readCelestialFile('dsonames.json') as Record<
    string,
    { name: string }
  >;
  return Object.entries(names)
    .filter(([, { name }]) => !NON_NAME_PATTERN.test(name))
    .map(([designation, { name }]) => ({
      designations: parseDesignations([designation]),
      commonNames: [name],
    }));
}

function getKind({ type, morph }: ObjectProperties): ObjectKind | undefined {
  const galaxyKind = KINDS_BY_MORPHOLOGY.find(([pattern]) =>
    pattern.test(morph),
  )?.[1];
  return GALAXY_TYPES.includes(type) && galaxyKind
    ? galaxyKind
    : KINDS_BY_TYPE[type];
}

function parseAxes(dimensions: string): AxesArcmin | undefined {
  const [major, minor] = dimensions
    .split('x')
    .map(Number)
    .filter((axis) => axis > 0)
    .sort((first, second) => second - first);
  return major === undefined ? undefined : [major, minor];
}
