import type { CatalogObject } from '@/api/types.gen';
import { HOUR_MS, MINUTE_MS } from '@/helpers/time-units';

import { ARCMIN_PER_DEGREE } from './angles';
import type { TimeSpan } from './astronomy.types';
import type { FieldOfView } from './field-of-view';
import type { Horizon } from './horizon';
import type { NightEphemeris } from './night-ephemeris';
import { clipSpans, listSampleTimes, sumDurationsSec } from './time-spans';
import { computeVisibility, type Visibility } from './visibility';

/** Coarser than a drawn curve, because hundreds of targets are sampled. */
const SAMPLE_INTERVAL_MS = 30 * MINUTE_MS;

/** Time at the first altitude counts for nothing, and from the second one on in full. */
const POOR_ALT_DEG = 10;
const GOOD_ALT_DEG = 45;

/** Within this angle of the moon, its glare adds to the sky's general brightness. */
const MOON_GLARE_RADIUS_DEG = 60;

/** The share of its score that a target loses under a distant full moon. Narrowband filters protect nebulae. */
const MOONLIGHT_LOSS: Record<CatalogObject['category'], number> = {
  galaxy: 0.6,
  nebula: 0.3,
  cluster: 0.35,
  star: 0.1,
  other: 0.5,
};

/** A target fits when it fills this much of the frame. Catalogue sizes include faint outskirts. */
const MIN_FITTING_FILL = 0.15;
const MAX_FITTING_FILL = 1.2;
const IDEAL_FILL = 0.4;

/** An APS-C sensor at 500 mm, for ranking while the user's field is unknown. */
const TYPICAL_FIELD: FieldOfView = { widthDeg: 2.7, heightDeg: 1.8 };

/** A target of unknown size counts as a point of this diameter. */
const POINT_SIZE_ARCMIN = 1;

export interface ImagingTarget extends CatalogObject {
  /** From 1 to 3; 3 is a showpiece. */
  popularity: number;
}

export interface RankedTarget {
  target: ImagingTarget;
  /** Whether it is dark, and the target is above the horizon. */
  isObservableNow: boolean;
  fitsField: boolean;
  score: number;
}

interface RankingConditions {
  night: NightEphemeris;
  horizon: Horizon;
  field: FieldOfView | null;
  nowMs: number;
}

/** The share of the frame that `target` spans, with the sensor's long side along its major axis. */
const computeFill = (
  target: CatalogObject,
  { widthDeg, heightDeg }: FieldOfView,
) => {
  const majorArcmin = target.sizeArcmin ?? POINT_SIZE_ARCMIN;
  const minorArcmin = target.minorSizeArcmin ?? majorArcmin;
  return (
    Math.max(
      majorArcmin / Math.max(widthDeg, heightDeg),
      minorArcmin / Math.min(widthDeg, heightDeg),
    ) / ARCMIN_PER_DEGREE
  );
};

const scoreFill = (fill: number) =>
  Math.min(Math.sqrt(fill / IDEAL_FILL), 1, MAX_FITTING_FILL / fill);

/** Follows the signal-to-noise ratio: the square root of the hours in `spans`, weighted by altitude. */
const scoreAltitude = ({ curve }: Visibility, spans: TimeSpan[]) => {
  let weightedCount = 0;
  for (const { startMs, endMs } of spans) {
    for (const { timeMs, altDeg } of curve) {
      if (altDeg <= POOR_ALT_DEG || timeMs < startMs || timeMs > endMs)
        continue;
      weightedCount += Math.min(
        (altDeg - POOR_ALT_DEG) / (GOOD_ALT_DEG - POOR_ALT_DEG),
        1,
      );
    }
  }
  return Math.sqrt((weightedCount * SAMPLE_INTERVAL_MS) / HOUR_MS);
};

const scoreMoon = (
  target: CatalogObject,
  visibility: Visibility,
  spans: TimeSpan[],
  { moon }: NightEphemeris,
) => {
  const moonlitShare =
    sumDurationsSec(
      moon.upSpans.flatMap((upSpan) => clipSpans(spans, upSpan)),
    ) / sumDurationsSec(spans);
  const glare = Math.max(
    1 - visibility.moonSeparationDeg / MOON_GLARE_RADIUS_DEG,
    0,
  );
  const fullMoonLoss = 1 - (1 - MOONLIGHT_LOSS[target.category]) * (1 - glare);
  return 1 - fullMoonLoss * moon.illumination * moonlitShare;
};

const rankTarget = (
  target: ImagingTarget,
  { night, horizon, field, nowMs }: RankingConditions,
): RankedTarget | null => {
  const visibility = computeVisibility(target, night, horizon);
  const spans = clipSpans(visibility.darkSpans, {
    startMs: nowMs,
    endMs: night.darkestSpan.endMs,
  });
  if (spans.length === 0) return null;

  const fill = computeFill(target, field ?? TYPICAL_FIELD);
  return {
    target,
    isObservableNow: spans.some(({ startMs }) => startMs === nowMs),
    fitsField: fill >= MIN_FITTING_FILL && fill <= MAX_FITTING_FILL,
    score:
      target.popularity *
      scoreFill(fill) *
      scoreAltitude(visibility, spans) *
      scoreMoon(target, visibility, spans, night),
  };
};

/** The `targets` that can still be captured after `nowMs`, best first. */
export const rankTargets = (
  targets: ImagingTarget[],
  { night, ...conditions }: RankingConditions,
) => {
  const sampleTimesMs = listSampleTimes(night.darkestSpan, SAMPLE_INTERVAL_MS);
  const coarseConditions = {
    ...conditions,
    night: { ...night, sampleTimesMs },
  };

  return targets
    .flatMap((target) => rankTarget(target, coarseConditions) ?? [])
    .sort((first, second) => second.score - first.score);
};
