import type { Plane } from '../frame.types.ts';
import type { Band, Composite } from './develop.types.ts';

export const COLOR_BANDS = ['R', 'G', 'B'] as const;
export const EMISSION_BANDS = ['SII', 'Ha', 'OIII'] as const;

export type ColorPixels = [
  red: Float32Array,
  green: Float32Array,
  blue: Float32Array,
];

export function getPlane(
  { width, height, bands }: Composite,
  band: Band,
): Plane {
  const pixels = bands.get(band);
  if (pixels === undefined) {
    throw new RangeError(
      `The composite has no band ${band}, only ${[...bands.keys()].join(', ')}`,
    );
  }
  return { width, height, pixels };
}

export function listPlanes(composite: Composite): Plane[] {
  return [...composite.bands.keys()].map((band) => getPlane(composite, band));
}

export function getColorPixels(composite: Composite): ColorPixels {
  return [
    getPlane(composite, 'R').pixels,
    getPlane(composite, 'G').pixels,
    getPlane(composite, 'B').pixels,
  ];
}
