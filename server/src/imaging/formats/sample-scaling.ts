import { createDamagedError } from './unreadable-frame-error.ts';

/** The ranges that programs store in floating-point and wide integer samples. */
const CONVENTIONAL_FULL_SCALES = [1, 0xffff, 0xffffffff];
/** Flat division and summing lift star cores above the nominal full scale. */
const FULL_SCALE_HEADROOM = 16;

/** A sample's physical value is `zero + scale * stored`. */
export interface SampleScaling {
  zero: number;
  scale: number;
  /** Physical value that becomes 1; null infers it from the brightest sample. */
  fullScale: number | null;
  /** Stored value that marks an undefined sample. */
  blank: number | null;
  isFloatingPoint: boolean;
}

/** Fills `target` from the start of `samples`. `normalizePlanes` completes the conversion. */
export function scaleSamples(
  samples: ArrayLike<number>,
  target: Float32Array,
  scaling: SampleScaling,
): void {
  const gain = 1 / (scaling.fullScale ?? 1);
  const { zero, scale, blank } = scaling;
  const sampleCount = target.length;
  for (let index = 0; index < sampleCount; index++) {
    target[index] = (samples[index]! * scale + zero) * gain;
  }
  if (blank !== null) {
    markBlankSamples(samples, target, blank);
  }
}

/** Applies an inferred full scale, and replaces undefined samples with their plane's mean. */
export function normalizePlanes(
  planes: Float32Array[],
  scaling: SampleScaling,
): void {
  if (
    scaling.fullScale !== null &&
    scaling.blank === null &&
    !scaling.isFloatingPoint
  ) {
    return;
  }
  const summaries = planes.map(summarizeFiniteSamples);
  const maximum = Math.max(...summaries.map((summary) => summary.maximum));
  const gain = scaling.fullScale === null ? 1 / inferFullScale(maximum) : 1;
  planes.forEach((plane, channelIndex) => {
    const { mean } = summaries[channelIndex]!;
    for (let index = 0; index < plane.length; index++) {
      const value = plane[index]!;
      plane[index] = (Number.isFinite(value) ? value : mean) * gain;
    }
  });
}

function markBlankSamples(
  samples: ArrayLike<number>,
  target: Float32Array,
  blank: number,
): void {
  for (let index = 0; index < target.length; index++) {
    if (samples[index] === blank) {
      target[index] = NaN;
    }
  }
}

function inferFullScale(maximum: number): number {
  return (
    CONVENTIONAL_FULL_SCALES.find(
      (fullScale) => maximum <= fullScale * FULL_SCALE_HEADROOM,
    ) ?? maximum
  );
}

function summarizeFiniteSamples(plane: Float32Array): {
  mean: number;
  maximum: number;
} {
  let sum = 0;
  let finiteCount = 0;
  let maximum = -Infinity;
  for (let index = 0; index < plane.length; index++) {
    const value = plane[index]!;
    if (Number.isFinite(value)) {
      sum += value;
      finiteCount++;
      maximum = value > maximum ? value : maximum;
    }
  }
  if (finiteCount === 0) {
    throw createDamagedError('none of its pixels has a value');
  }
  return { mean: sum / finiteCount, maximum };
}
