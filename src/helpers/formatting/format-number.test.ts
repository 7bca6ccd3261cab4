import {
  formatBytes,
  formatCount,
  formatNumber,
  formatPercent,
  formatQuantity,
  joinDetails,
} from './format-number';

describe('formatNumber', () => {
  it.each([
    [1482, 0, '1,482'],
    [1234567.8912, 4, '1,234,567.8912'],
    [-10, 1, '−10.0'],
    [-0.04, 1, '0.0'],
    [0, 0, '0'],
  ])('formats %d with %d decimals as %s', (value, fractionDigits, expected) => {
    expect(formatNumber(value, fractionDigits)).toBe(expected);
  });

  it.each([null, undefined, NaN, Infinity])('shows %s as a dash', (value) => {
    expect(formatNumber(value)).toBe('–');
  });
});

describe('formatQuantity', () => {
  it.each([
    [-10, '°C', '−10.0 °C'],
    [65.24, '°', '65.2°'],
    [null, '°C', '–'],
  ])('formats %s %s as %s', (value, unit, expected) => {
    expect(formatQuantity(value, unit, 1)).toBe(expected);
  });
});

describe('formatPercent', () => {
  it('takes a fraction', () => {
    expect(formatPercent(0.42)).toBe('42 %');
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 frames'],
    [1, '1 frame'],
    [2000, '2,000 frames'],
  ])('formats %d as %s', (count, expected) => {
    expect(formatCount(count, 'frame')).toBe(expected);
  });
});

describe('formatBytes', () => {
  it.each([
    [0, '0 B'],
    [640_000_000, '640 MB'],
    [999_900_000, '1.0 GB'],
    [24_600_000_000, '24.6 GB'],
    [2.5e15, '2,500 TB'],
  ])('formats %d as %s', (byteCount, expected) => {
    expect(formatBytes(byteCount)).toBe(expected);
  });
});

describe('joinDetails', () => {
  it('skips missing parts', () => {
    expect(joinDetails('M31', null, false, '', '300 s')).toBe('M31 · 300 s');
  });
});
