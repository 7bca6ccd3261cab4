import {
  buildCloudyFrame,
  buildFrame,
  buildFrames,
} from '@dev/fixtures/frames';

import type { Frame } from '@/api/types.gen';
import { createFrameTimeline } from '@/helpers/frame-timeline';

import { createChartSegments, createTimeAxis } from './chart-samples';

const createGuidingSegments = (frames: Frame[]) => {
  const { points } = createFrameTimeline({ points: frames, markers: [] });
  return createChartSegments(
    points,
    'guidingRmsArcsec',
    createTimeAxis(points),
  );
};

const listSegmentLengths = (frames: Frame[]) =>
  createGuidingSegments(frames).map((segment) => segment.length);

it('leaves a gap for a missing value, but not for 0', () => {
  const frames = [0.7, 0, null, 0.7].map((guidingRmsArcsec, number) =>
    buildFrame({ number, guidingRmsArcsec }),
  );

  expect(listSegmentLengths(frames)).toEqual([2, 1]);
});

it('leaves a gap for a pause', () => {
  const frames = [1, 2, 3, 20, 21].map((number) => buildFrame({ number }));

  expect(listSegmentLengths(frames)).toEqual([3, 2]);
});

it('keeps the two 02:30 frames of a clock change in order and an hour apart', () => {
  const frames = [
    buildFrame({ at: '2026-10-25T02:30:00+01:00', guidingRmsArcsec: 2 }),
    buildFrame({ at: '2026-10-25T02:30:00+02:00', guidingRmsArcsec: 1 }),
    buildFrame({ at: '2026-10-25T03:30:00+01:00', guidingRmsArcsec: 3 }),
  ];

  expect(createGuidingSegments(frames)).toMatchObject([
    [
      { x: 0, value: 1 },
      { x: 0.5, value: 2 },
      { x: 1, value: 3 },
    ],
  ]);
});

it('reduces 2,000 frames without losing a spike or a flagged frame', () => {
  const frames = buildFrames(2000);
  frames[700] = buildFrame({ number: 701, guidingRmsArcsec: 9 });
  frames[1300] = buildCloudyFrame({ number: 1301, guidingRmsArcsec: 0.62 });

  const samples = createGuidingSegments(frames).flat();

  expect(samples.length).toBeLessThan(130);
  expect(samples.filter(({ value }) => value === 9)).toHaveLength(1);
  expect(samples.filter(({ isFlagged }) => isFlagged)).toHaveLength(1);
});

it('centres a single frame', () => {
  expect(createGuidingSegments([buildFrame()])).toMatchObject([[{ x: 0.5 }]]);
});
