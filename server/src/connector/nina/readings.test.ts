import { describe, expect, it } from 'vitest';

import { parseGuidingRms } from './readings.ts';

describe('parseGuidingRms', () => {
  it.each([
    ['Tot: 0.84(0.70")', 0.7],
    ['Ges: 0,84 (0,70")', 0.7],
    ['Tot: 0.00 (0.00")', null],
    ['', null],
  ])('reads %j as %j arcseconds', (rmsText, expectedArcsec) => {
    expect(parseGuidingRms(rmsText)).toBe(expectedArcsec);
  });
});
