import bundledTargets from '@assets/sky/targets.json';
import { BAVARIA } from '@dev/fixtures/astronomy';

import { createHorizon } from './horizon';
import { computeNightEphemeris } from './night-ephemeris';
import { rankTargets } from './rank-targets';

const newMoonNight = computeNightEphemeris(BAVARIA, '2026-10-10');
const fullMoonNight = computeNightEphemeris(BAVARIA, '2026-10-25');

const createTarget = (id, overrides = {}) => ({
  id,
  category: 'galaxy',
  raHours: 1,
  decDeg: 45,
  sizeArcmin: 90,
  minorSizeArcmin: null,
  popularity: 2,
  ...overrides,
});

const rankTestTargets = (targets, conditions = {}) =>
  rankTargets(targets, {
    night: newMoonNight,
    horizon: createHorizon(0),
    field: { widthDeg: 3.4, heightDeg: 2.2 },
    nowMs: 0,
    ...conditions,
  });

const listRankedIds = (targets, conditions) =>
  rankTestTargets(targets, conditions).map(({ target }) => target.id);

describe('rankTargets', () => {
  it('puts the autumn showpieces on top in October', () => {
    const names = rankTestTargets(bundledTargets)
      .slice(0, 10)
      .map(({ target }) => target.name);

    expect(names).toEqual(
      expect.arrayContaining(['Andromeda Galaxy', 'Heart Nebula']),
    );
  });

  it.each([
    ['low', { decDeg: -20 }],
    ['briefly up', { raHours: 17, decDeg: 20 }],
    ['tiny', { sizeArcmin: 2 }],
    ['oversized', { sizeArcmin: 600 }],
    ['obscure', { popularity: 1 }],
  ])('ranks a target that is %s below an ideal one', (id, overrides) => {
    expect(
      listRankedIds([createTarget(id, overrides), createTarget('ideal')]),
    ).toEqual(['ideal', id]);
  });

  it('prefers a nebula to a galaxy under a full moon', () => {
    const targets = [
      createTarget('galaxy'),
      createTarget('nebula', { category: 'nebula' }),
    ];

    expect(listRankedIds(targets, { night: fullMoonNight })).toEqual([
      'nebula',
      'galaxy',
    ]);
  });

  it('ranks a target beside the full moon below a lower one far from it', () => {
    const targets = [
      createTarget('near', fullMoonNight.moon.position),
      createTarget('far', { raHours: 19, decDeg: 30 }),
    ];

    expect(listRankedIds(targets, { night: fullMoonNight })).toEqual([
      'far',
      'near',
    ]);
  });

  it('omits a target that has already set', () => {
    const targets = [createTarget('evening', { raHours: 18, decDeg: 0 })];

    expect(
      listRankedIds(targets, { nowMs: Date.parse('2026-10-11T01:00:00Z') }),
    ).toEqual([]);
  });

  it.each([
    [true, { sizeArcmin: 190, minorSizeArcmin: 60 }],
    [false, { sizeArcmin: 190, minorSizeArcmin: 190 }],
    [false, { sizeArcmin: 5 }],
    [false, { sizeArcmin: null }],
  ])('sets fitsField to %s for %j', (expectedFit, size) => {
    expect(rankTestTargets([createTarget('target', size)])[0].fitsField).toBe(
      expectedFit,
    );
  });
});
