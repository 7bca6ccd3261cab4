import {
  formatCountdown,
  formatDuration,
  formatExposure,
} from './format-duration';

describe('formatDuration', () => {
  it.each([
    [0, '0 s'],
    [40, '40 s'],
    [59.6, '1 min'],
    [3590, '1 h'],
    [18_720, '5 h 12 min'],
    [-3, '0 s'],
    [null, '–'],
  ])('formats %s s as %s', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
  });
});

describe('formatCountdown', () => {
  it.each([
    [168, '2:48'],
    [0.2, '0:01'],
    [-5, '0:00'],
  ])('formats %d s as %s', (remainingSec, expected) => {
    expect(formatCountdown(remainingSec)).toBe(expected);
  });
});

describe('formatExposure', () => {
  it.each([
    [300, '300 s'],
    [0.25, '0.25 s'],
    [179.99999, '180 s'],
  ])('formats %d s as %s', (exposureSec, expected) => {
    expect(formatExposure(exposureSec)).toBe(expected);
  });
});
