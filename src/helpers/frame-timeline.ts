import type { FramePoint, FrameSeries, QualityStatus } from '@/api/types.gen';

export type TimelinePoint = FramePoint & { timeMs: number };
export type TimelineMarker = FrameSeries['markers'][number] & {
  timeMs: number;
};

/** The frames, autofocus runs and flips of a night, each oldest first. */
export interface FrameTimeline {
  points: TimelinePoint[];
  markers: TimelineMarker[];
}

const sortByTime = <Item extends { at: string }>(items: Item[]) =>
  items
    .map((item) => ({ ...item, timeMs: Date.parse(item.at) }))
    .sort((first, second) => first.timeMs - second.timeMs);

export const createFrameTimeline = ({
  points,
  markers,
}: FrameSeries): FrameTimeline => ({
  points: sortByTime(points),
  markers: sortByTime(markers),
});

/** The filter names in the order of their first use. */
export const listFilterNames = (points: TimelinePoint[]) =>
  [...new Set(points.map((point) => point.filter))].filter(
    (name) => name !== null,
  );

/** The points taken through `filter`, or all of them when it is null. */
export const selectFilterPoints = (
  points: TimelinePoint[],
  filter: string | null,
) =>
  filter === null ? points : points.filter((point) => point.filter === filter);

export const countPoints = (
  points: TimelinePoint[],
  qualityStatus: QualityStatus,
) => points.filter((point) => point.qualityStatus === qualityStatus).length;

export const findNearestPoint = (points: TimelinePoint[], timeMs: number) =>
  points.reduce<TimelinePoint | undefined>(
    (nearest, point) =>
      nearest &&
      Math.abs(nearest.timeMs - timeMs) <= Math.abs(point.timeMs - timeMs)
        ? nearest
        : point,
    undefined,
  );
