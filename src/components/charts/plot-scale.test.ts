import { computeAxisRange } from './plot-scale';

it.each([
  { values: [2.05, 2.78], minStep: 0.5, expected: { min: 2, max: 3 } },
  { values: [0, 1482], minStep: 10, expected: { min: 0, max: 1600 } },
  {
    values: [12480, 12530],
    minStep: 100,
    expected: { min: 12400, max: 12600 },
  },
  { values: [-10, -10], minStep: 1, expected: { min: -11, max: -9 } },
  { values: [0], minStep: 10, expected: { min: 0, max: 10 } },
])('spans $values with $expected', ({ values, minStep, expected }) => {
  expect(computeAxisRange(values, minStep)).toEqual(expected);
});
