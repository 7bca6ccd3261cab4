import { buildForecast } from '@dev/fixtures/catalog';
import { buildSite } from '@dev/fixtures/site';
import { FIXTURE_NIGHT_DATE } from '@dev/fixtures/values';

import { computeNightEphemeris } from '@/astronomy/night-ephemeris';

import { describeClouds, selectCloudSpans } from './describe-clouds';

const night = computeNightEphemeris(buildSite(), FIXTURE_NIGHT_DATE);

/** One character per hour from 18:00: "." is clear and "#" is 80 % cover. */
const parseHours = (pattern) =>
  buildForecast([...pattern].map((character) => (character === '#' ? 80 : 0)))
    .hours;

describe('describeClouds', () => {
  it.each([
    ['#...........##', 'Clear all night'],
    ['..........####', 'Clear until 04:00'],
    ['#####.........', 'Clear from 23:00'],
    ['...#.....#####', 'Clear 22:00 – 03:00'],
    ['##############', '80 % cover on average'],
  ])('describes %s as "%s"', (pattern, expectedSummary) => {
    expect(
      describeClouds(selectCloudSpans(parseHours(pattern), night), night),
    ).toBe(expectedSummary);
  });

  it("makes no forecast from the rig's readings", () => {
    const hours = parseHours('...#').map((hour) => ({
      ...hour,
      source: 'rig',
    }));

    expect(describeClouds(selectCloudSpans(hours, night), night)).toBe(
      '20 % cover so far',
    );
  });
});
