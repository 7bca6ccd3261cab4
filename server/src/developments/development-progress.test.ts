import { expect, it } from 'vitest';

import { estimateProgress } from './development-progress.ts';

const SAMPLE = {
  initialProgress: 0,
  callWork: 30,
  laterWork: 10,
  callFraction: 1 / 3,
  elapsedMs: 20_000,
};

it('extrapolates the measured speed over the remaining work', () => {
  expect(estimateProgress(SAMPLE)).toEqual({ progress: 0.25, etaSec: 60 });
});

it('continues from the progress of the previous call', () => {
  expect(
    estimateProgress({ ...SAMPLE, initialProgress: 0.6 }).progress,
  ).toBeCloseTo(0.7);
});

it('gives no time before any work is measured', () => {
  expect(estimateProgress({ ...SAMPLE, callFraction: 0 }).etaSec).toBeNull();
});
