import {
  DEGREES_PER_HOUR,
  normalizeSignedDegrees,
  ZENITH_ALT_DEG,
} from './angles';
import type { AltitudeSample, Equatorial, TimeSpan } from './astronomy.types';
import { computeSeparationDeg, createDiurnalPath } from './coordinates';
import type { Horizon } from './horizon';
import {
  type NightEphemeris,
  SIDEREAL_RATE_DEG_PER_MS,
} from './night-ephemeris';
import {
  clipSpans,
  findPositiveSpans,
  isWithinSpan,
  sumDurationsSec,
} from './time-spans';

/**
 * - `twilightOnly`: above the horizon in the darkest hours of a night without astronomical darkness.
 * - `belowHorizon`: it rises at this latitude, but does not clear the horizon in the darkest hours.
 */
type VisibilityKind =
  'observable' | 'twilightOnly' | 'belowHorizon' | 'neverRises';

export interface CurveSample extends AltitudeSample {
  /** The horizon's altitude in the target's direction. */
  horizonAltDeg: number;
}

export interface Visibility {
  kind: VisibilityKind;
  curve: CurveSample[];
  /** The upper transit nearest to the middle of the night; it may fall in daylight. */
  transit: AltitudeSample;
  /** The highest point between sunset and sunrise. */
  peak: AltitudeSample;
  /** While the target is above the horizon in the night's darkest hours. */
  darkSpans: TimeSpan[];
  /** The time above the horizon with the sun below −18°. */
  observableSec: number;
  moonSeparationDeg: number;
}

const computeTransit = (
  positionOfDate: Equatorial,
  { midpoint, site }: NightEphemeris,
): AltitudeSample => {
  const hourAngleDeg = normalizeSignedDegrees(
    midpoint.siderealAngleDeg - positionOfDate.raHours * DEGREES_PER_HOUR,
  );
  return {
    timeMs: midpoint.timeMs - hourAngleDeg / SIDEREAL_RATE_DEG_PER_MS,
    altDeg: ZENITH_ALT_DEG - Math.abs(site.lat - positionOfDate.decDeg),
  };
};

const computeCurve = (
  positionOfDate: Equatorial,
  { midpoint, sampleTimesMs, site }: NightEphemeris,
  horizon: Horizon,
) => {
  const getDirection = createDiurnalPath(positionOfDate, site);
  return sampleTimesMs.map((timeMs): CurveSample => {
    const { altDeg, azDeg } = getDirection(
      midpoint.siderealAngleDeg +
        (timeMs - midpoint.timeMs) * SIDEREAL_RATE_DEG_PER_MS,
    );
    return { timeMs, altDeg, horizonAltDeg: horizon.getAltDeg(azDeg) };
  });
};

const findHighestSample = (curve: AltitudeSample[]) =>
  curve.reduce((highest, sample) =>
    sample.altDeg > highest.altDeg ? sample : highest,
  );

const classifyVisibility = (
  transit: AltitudeSample,
  darkSpans: TimeSpan[],
  night: NightEphemeris,
): VisibilityKind => {
  if (transit.altDeg <= 0) return 'neverRises';
  if (darkSpans.length === 0) return 'belowHorizon';
  return night.hasDarkness ? 'observable' : 'twilightOnly';
};

/** The course of a J2000 `position` through `night`. */
export const computeVisibility = (
  position: Equatorial,
  night: NightEphemeris,
  horizon: Horizon,
): Visibility => {
  const positionOfDate = night.precessPosition(position);
  const curve = computeCurve(positionOfDate, night, horizon);
  const transit = computeTransit(positionOfDate, night);
  const upSpans = findPositiveSpans(
    curve,
    ({ altDeg, horizonAltDeg }) => altDeg - horizonAltDeg,
  );
  const darkSpans = clipSpans(upSpans, night.darkestSpan);

  return {
    kind: classifyVisibility(transit, darkSpans, night),
    curve,
    transit,
    peak: isWithinSpan(transit.timeMs, night.span)
      ? transit
      : findHighestSample(curve),
    darkSpans,
    observableSec: night.hasDarkness ? sumDurationsSec(darkSpans) : 0,
    moonSeparationDeg: computeSeparationDeg(position, night.moon.position),
  };
};
