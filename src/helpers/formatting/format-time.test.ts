import {
  formatNightDate,
  formatNightName,
  formatRecentTime,
  formatTime,
  formatTimeRange,
} from './format-time';

describe('formatTime', () => {
  it.each([
    ['2026-12-10T05:50:00Z', 'America/Chicago', '23:50'],
    ['2026-12-10T06:10:00Z', 'America/Chicago', '00:10'],
    ['2026-10-25T00:30:00Z', 'Europe/Berlin', '02:30'],
    ['2026-10-25T01:30:00Z', 'Europe/Berlin', '02:30'],
    [null, 'Europe/Berlin', '–'],
  ])('formats %s in %s as %s', (instant, timeZone, expected) => {
    expect(formatTime(instant, timeZone)).toBe(expected);
  });
});

describe('formatTimeRange', () => {
  it('spans midnight', () => {
    expect(
      formatTimeRange(
        '2026-10-17T18:08:00Z',
        '2026-10-18T03:57:00Z',
        'Europe/Berlin',
      ),
    ).toBe('20:08 – 05:57');
  });
});

describe('formatRecentTime', () => {
  it.each([
    ['2026-10-18T05:00:00Z', '23:39'],
    ['2026-10-20T05:00:00Z', '17 Oct, 23:39'],
  ])('at %s formats the evening of 17 October as %s', (now, expected) => {
    expect(
      formatRecentTime(
        '2026-10-17T21:39:00Z',
        'Europe/Berlin',
        Date.parse(now),
      ),
    ).toBe(expected);
  });
});

describe('night names', () => {
  it('names a night by its evening', () => {
    expect(formatNightName('2026-12-09')).toBe('Night of 9 December');
  });

  it('has a short form with the weekday', () => {
    expect(formatNightDate('2026-10-17')).toBe('Sat 17 Oct');
  });
});
