import type { CatalogObject } from './catalog.schemas.ts';

/** The user-facing type and the category of each kind of object. */
export const OBJECT_KINDS = {
  spiralGalaxy: { type: 'Spiral galaxy', category: 'galaxy' },
  barredSpiralGalaxy: { type: 'Barred spiral galaxy', category: 'galaxy' },
  lenticularGalaxy: { type: 'Lenticular galaxy', category: 'galaxy' },
  ellipticalGalaxy: { type: 'Elliptical galaxy', category: 'galaxy' },
  irregularGalaxy: { type: 'Irregular galaxy', category: 'galaxy' },
  galaxy: { type: 'Galaxy', category: 'galaxy' },
  galaxyGroup: { type: 'Galaxy group', category: 'galaxy' },
  emissionNebula: { type: 'Emission nebula', category: 'nebula' },
  reflectionNebula: { type: 'Reflection nebula', category: 'nebula' },
  brightNebula: { type: 'Bright nebula', category: 'nebula' },
  darkNebula: { type: 'Dark nebula', category: 'nebula' },
  planetaryNebula: { type: 'Planetary nebula', category: 'nebula' },
  supernovaRemnant: { type: 'Supernova remnant', category: 'nebula' },
  globularCluster: { type: 'Globular cluster', category: 'cluster' },
  openCluster: { type: 'Open cluster', category: 'cluster' },
  nebulousCluster: { type: 'Cluster with nebula', category: 'cluster' },
  starCloud: { type: 'Star cloud', category: 'cluster' },
  star: { type: 'Star', category: 'star' },
  doubleStar: { type: 'Double star', category: 'star' },
  asterism: { type: 'Asterism', category: 'other' },
  unclassified: { type: 'Unclassified object', category: 'other' },
} satisfies Record<string, Pick<CatalogObject, 'type' | 'category'>>;

export type ObjectKind = keyof typeof OBJECT_KINDS;
