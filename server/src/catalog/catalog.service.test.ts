import { describe, expect, it } from 'vitest';

import { listCatalogEntries } from './catalog.repository.ts';
import { catalogOperations } from './catalog.schemas.ts';
import { getCatalogObject, searchCatalog } from './catalog.service.ts';

describe('searchCatalog', () => {
  it.each([
    'M31',
    'm 31',
    'M-31',
    'M031',
    'Messier 31',
    'NGC 224',
    'ngc0224',
    'andromeda',
    ' Androm',
    'The Andromeda Galaxy',
    'M31 Andromeda',
    'Ｍ３１',
  ])('ranks the Andromeda Galaxy first for "%s"', (query) => {
    expect(searchCatalog(query)[0].name).toBe('Andromeda Galaxy');
  });

  it.each([
    ['M1', 'M1'],
    ['M45', 'M45'],
    ['Pleiades', 'M45'],
    ['Pléiades', 'M45'],
    ['seven sisters', 'M45'],
    ['NGC 891', 'NGC891'],
    ['NGC 70', 'NGC70'],
    ['NGC 7000', 'NGC7000'],
    ['IC 434', 'IC434'],
    ['horsehead', 'B33'],
    ['horse head nebula', 'B33'],
    ['Barnard 33', 'B33'],
    ['Sh2-129', 'Sh2-129'],
    ['SH 2 129', 'Sh2-129'],
    ['Sharpless 129', 'Sh2-129'],
    ['Sharpless 2-129', 'Sh2-129'],
    ['Sh2-5', 'Sh2-5'],
    ['Sh2-190', 'IC1805'],
    ['C14', 'C14'],
    ['Caldwell 20', 'NGC7000'],
    ['NGC 884', 'C14'],
    ['LBN 777', 'LBN777'],
    ['LDN 1251', 'LDN1251'],
    ['vdb141', 'vdB141'],
    ['Melotte 22', 'M45'],
    ['orion', 'M42'],
    ['pinwheel', 'M101'],
    ['flame', 'NGC2024'],
    ['rosette', 'NGC2237'],
    ['Bode’s galaxy', 'M81'],
    ['elephant trunk', 'IC1396'],
    ['trunk', 'IC1396'],
    ['Vega', 'HIP91262'],
    ['α Lyr', 'HIP91262'],
    ['alpha lyrae', 'HIP91262'],
    ['Alpha Centauri', 'HIP71683'],
  ])('ranks the object meant by "%s" first', (query, expectedId) => {
    expect(searchCatalog(query)[0].id).toBe(expectedId);
  });

  it.each([
    ['M', 110],
    ['C', 109],
  ])('resolves every number from %s1 to %i', (prefix, objectCount) => {
    const designations = Array.from(
      { length: objectCount },
      (_value, index) => `${prefix}${index + 1}`,
    );

    const unresolved = designations.filter(
      (designation) =>
        !searchCatalog(designation)[0].designations.includes(designation),
    );

    expect(unresolved).toEqual([]);
  });

  it.each(['', ' ', '%', '_', "'", '|', '.*', '\0', 'no such object'])(
    'finds nothing for %j',
    (query) => {
      expect(searchCatalog(query)).toEqual([]);
    },
  );

  it('limits a broad query to 30 different objects', () => {
    const ids = searchCatalog('ngc').map((object) => object.id);

    expect(ids).toHaveLength(30);
    expect(new Set(ids).size).toBe(30);
  });
});

describe('getCatalogObject', () => {
  it('merges the visual magnitude, the shape and the designations from different sources', () => {
    expect(getCatalogObject('M31')).toEqual({
      id: 'M31',
      name: 'Andromeda Galaxy',
      designations: ['M31', 'NGC 224'],
      commonNames: ['Andromeda Galaxy', 'Andromeda Nebula'],
      type: 'Spiral galaxy',
      category: 'galaxy',
      constellation: 'Andromeda',
      raHours: expect.closeTo(10.6848 / 15, 5),
      decDeg: expect.closeTo(41.2691, 3),
      mag: 3.4,
      sizeArcmin: 177.83,
      minorSizeArcmin: 69.66,
      positionAngleDeg: 35,
    });
  });

  it('keeps the sign of a declination just south of the equator', () => {
    expect(getCatalogObject('M77').decDeg).toBe(-0.01328);
  });

  it('gives a dark nebula no magnitude', () => {
    expect(getCatalogObject('B33').mag).toBeNull();
  });

  it('gives a large nebula its whole size', () => {
    expect(getCatalogObject('IC1396')).toMatchObject({
      sizeArcmin: 170,
      minorSizeArcmin: 140,
    });
  });
});

describe('catalogue data', () => {
  it('satisfies the response schema', () => {
    const result =
      catalogOperations.searchCatalog.response.safeParse(listCatalogEntries());

    expect(result.error).toBeUndefined();
  });

  it('has a unique, URL-safe id for every object', () => {
    const ids = listCatalogEntries().map((entry) => entry.id);

    expect(new Set(ids).size).toBe(ids.length);
    expect(ids.filter((id) => encodeURIComponent(id) !== id)).toEqual([]);
  });
});
