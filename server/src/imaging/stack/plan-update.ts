import type { LightCalibration } from '../calibration/plan-calibration.ts';
import { getFilterKey } from '../filter-key.ts';
import type { FrameHeader, MeasuredFrame } from '../frame.types.ts';
import { groupBy } from '../group-by.ts';
import type {
  FilterStack,
  Manifest,
  ProcessedFrame,
  Reference,
} from './manifest.ts';

export interface PlannedLight extends MeasuredFrame {
  calibration: LightCalibration;
}

export interface UpdatePlan {
  /** Null when the first light that shows stars is to become the reference. */
  reference: Reference | null;
  /** For each filter, what can be kept and the lights to add to it. */
  filters: { stack: FilterStack; pendingLights: PlannedLight[] }[];
}

const MIN_REFERENCE_STAR_COUNT = 12;

export function toProcessedFrame({
  id,
  calibration,
}: PlannedLight): ProcessedFrame {
  return {
    id,
    calibrationKey: [calibration.offsetKey, calibration.flatKey].join(),
  };
}

function countStackChannels({
  bayerPattern,
  channelCount,
}: FrameHeader): number {
  return bayerPattern ? 3 : channelCount;
}

function getStackKey(filter: string | null, channelCount: number): string {
  return `${channelCount}:${getFilterKey(filter)}`;
}

function hasEnoughStars({ measurement }: MeasuredFrame): boolean {
  return measurement.starCount >= MIN_REFERENCE_STAR_COUNT;
}

/** The first light with enough stars or, in a sparse field, the one with the most. */
export function selectReferenceLight(
  lights: PlannedLight[],
): PlannedLight | undefined {
  return (
    lights.find(hasEnoughStars) ??
    lights.toSorted(
      (first, second) =>
        second.measurement.starCount - first.measurement.starCount,
    )[0]
  );
}

/** Samples cannot be taken out of an accumulator, so it is kept only if all of its frames are unchanged. */
function planFilter(
  lights: PlannedLight[],
  stored?: FilterStack,
): UpdatePlan['filters'][number] {
  const calibrationKeys = new Map(
    lights.map((light) => [light.id, toProcessedFrame(light).calibrationKey]),
  );
  const isUnchanged = ({ id, calibrationKey }: ProcessedFrame) =>
    calibrationKeys.get(id) === calibrationKey;

  if (!stored?.frames.every(isUnchanged)) {
    const { header } = lights[0]!;
    const filter =
      getFilterKey(header.filter) === '' ? null : header.filter!.trim();
    const channelCount = countStackChannels(header);
    return {
      stack: {
        filter,
        channelCount,
        fileName: null,
        baseline: null,
        frames: [],
        unalignedFrames: [],
      },
      pendingLights: lights,
    };
  }

  const stack = {
    ...stored,
    unalignedFrames: stored.unalignedFrames.filter(isUnchanged),
  };
  const processedIds = new Set(
    [...stack.frames, ...stack.unalignedFrames].map(({ id }) => id),
  );
  return {
    stack,
    pendingLights: lights.filter(({ id }) => !processedIds.has(id)),
  };
}

function planFilters(
  lights: PlannedLight[],
  storedStacks: FilterStack[],
): UpdatePlan['filters'] {
  const groups = groupBy(lights, ({ header }) =>
    getStackKey(header.filter, countStackChannels(header)),
  );
  return [...groups].map(([key, group]) =>
    planFilter(
      group,
      storedStacks.find(
        ({ filter, channelCount }) => getStackKey(filter, channelCount) === key,
      ),
    ),
  );
}

/** Plans a new stack of `lights` in the geometry of `referenceLight`. */
export function planRestack(
  lights: PlannedLight[],
  referenceLight = selectReferenceLight(lights),
): UpdatePlan {
  const otherLights = lights.filter((light) => light !== referenceLight);
  return {
    reference: null,
    filters: planFilters(
      referenceLight ? [referenceLight, ...otherLights] : [],
      [],
    ),
  };
}

/** Plans the least work that brings the `stored` stack up to date with `lights`. */
export function planUpdate(
  stored: Manifest,
  lights: PlannedLight[],
): UpdatePlan {
  const referenceLight = lights.find(
    ({ id }) => id === stored.reference?.frameId,
  );
  const keepsReference =
    referenceLight &&
    (hasEnoughStars(referenceLight) ||
      referenceLight === selectReferenceLight(lights));
  return keepsReference
    ? {
        reference: stored.reference,
        filters: planFilters(lights, stored.filterStacks),
      }
    : planRestack(lights);
}
