import { buildCatalogObject } from '@dev/fixtures/catalog';
import { buildRigProfile } from '@dev/fixtures/rig';

import { createDefaultOptions, createDefaultTarget } from './sequence-defaults';

describe('createDefaultTarget', () => {
  it.each([
    ['a galaxy', 'Spiral galaxy', buildRigProfile(), ['L', 'R', 'G', 'B']],
    [
      'an emission nebula',
      'Emission nebula',
      buildRigProfile(),
      ['Ha', 'OIII', 'SII'],
    ],
    [
      'other filter spellings',
      'Emission nebula',
      buildRigProfile({ filters: ['O3', 'H-alpha 7nm'] }),
      ['H-alpha 7nm', 'O3'],
    ],
    [
      'one narrowband filter',
      'Emission nebula',
      buildRigProfile({ filters: ['Red', 'Green', 'Blue', 'Ha'] }),
      ['Red', 'Green', 'Blue'],
    ],
    [
      'a color camera',
      'Emission nebula',
      buildRigProfile({ optics: { isColorSensor: true } }),
      [null],
    ],
    [
      'no filter wheel',
      'Spiral galaxy',
      buildRigProfile({ filters: [] }),
      [null],
    ],
    ['no rig', 'Spiral galaxy', null, [null]],
  ])('suggests filters for %s', (_name, type, profile, expectedFilters) => {
    const { exposures } = createDefaultTarget(
      buildCatalogObject({ type }),
      profile,
    );

    expect(exposures.map(({ filter }) => filter)).toEqual(expectedFilters);
  });
});

describe('createDefaultOptions', () => {
  it("raises the minimum altitude to the site's horizon", () => {
    expect(createDefaultOptions(35).minAltitudeDeg).toBe(35);
  });
});
