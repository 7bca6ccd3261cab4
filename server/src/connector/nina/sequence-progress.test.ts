import { describe, expect, it } from 'vitest';

import { sequenceTreeSchema } from './sequence.schemas.ts';
import { getSequenceProgress } from './sequence-progress.ts';

const EXPOSURES = [
  { ExposureTime: 30, Iterations: 1, CompletedIterations: 1 },
  { ExposureTime: 90, Iterations: 1, CompletedIterations: 0 },
];

function buildTree(Conditions) {
  return sequenceTreeSchema.parse([
    {},
    { Items: [] },
    { Items: [{ Conditions, Items: EXPOSURES }] },
    { Items: [] },
  ]);
}

describe('getSequenceProgress', () => {
  it('weights by exposure time and counts the passes of an outer loop', () => {
    const tree = buildTree([{ Iterations: 4, CompletedIterations: 1 }]);

    expect(getSequenceProgress(tree)).toEqual({
      progress: 150 / 480,
      plannedFrameCount: 8,
      remainingExposureSec: 330,
    });
  });

  it('is unknown for a loop that only a time ends', () => {
    const tree = buildTree([{ RemainingTime: '02:00:00' }]);

    expect(getSequenceProgress(tree)).toEqual({
      progress: null,
      plannedFrameCount: null,
      remainingExposureSec: null,
    });
  });
});
