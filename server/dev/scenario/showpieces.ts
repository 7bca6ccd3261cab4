import type { CatalogObject } from '../../src/catalog/catalog.schemas.ts';
import { getCatalogObject } from '../../src/catalog/catalog.service.ts';

export interface Showpiece extends CatalogObject {
  palette: Palette;
  filters: string[];
}

export type Palette = keyof typeof PALETTE_FILTERS;

const PALETTE_FILTERS = {
  SHO: ['SII', 'OIII', 'Ha'],
  HOO: ['OIII', 'Ha'],
  LRGB: ['R', 'G', 'B', 'L'],
  RGB: ['R', 'G', 'B'],
  Ha: ['Ha'],
};

/** Best fit to the dev rig's field first. The small objects at the end cover the remaining right ascensions. */
const PALETTES_BY_OBJECT_ID: Record<string, Palette> = {
  M31: 'LRGB',
  NGC2237: 'HOO',
  IC1805: 'SHO',
  NGC3372: 'SHO',
  M42: 'LRGB',
  NGC7000: 'SHO',
  NGC6992: 'HOO',
  M45: 'RGB',
  M8: 'RGB',
  IC1848: 'SHO',
  NGC6188: 'SHO',
  NGC2070: 'HOO',
  IC434: 'Ha',
  IC1396: 'HOO',
  IC1318: 'Ha',
  M16: 'SHO',
  M33: 'LRGB',
  NGC1499: 'HOO',
  IC2944: 'HOO',
  NGC6334: 'Ha',
  IC2177: 'SHO',
  NGC7822: 'SHO',
  NGC5139: 'RGB',
  IC4604: 'LRGB',
  NGC253: 'LRGB',
  NGC7293: 'HOO',
  NGC104: 'RGB',
  NGC55: 'LRGB',
  M101: 'LRGB',
  M81: 'LRGB',
  M66: 'LRGB',
  M86: 'LRGB',
  M13: 'RGB',
  M44: 'RGB',
};

export function listShowpieces(): Showpiece[] {
  return Object.entries(PALETTES_BY_OBJECT_ID).map(([objectId, palette]) => ({
    ...getCatalogObject(objectId),
    palette,
    filters: PALETTE_FILTERS[palette],
  }));
}
