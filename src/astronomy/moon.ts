import {
  Body,
  Equator,
  Horizon,
  Illumination,
  MoonPhase,
  Observer,
} from 'astronomy-engine';

import { MINUTE_MS } from '@/helpers/time-units';

import type {
  AltitudeSample,
  Equatorial,
  Geographic,
  TimeSpan,
} from './astronomy.types';
import { findPositiveSpans, listSampleTimes } from './time-spans';
import { RISE_ALT_DEG } from './twilight';

// The lunar theory is the slowest part of a night's ephemeris, and the curve is smooth.
const SAMPLE_INTERVAL_MS = 30 * MINUTE_MS;

interface MoonAppearance {
  /** Topocentric, J2000. */
  position: Equatorial;
  /** The lit fraction of the disc, from 0 to 1. */
  illumination: number;
  phaseDeg: number;
}

/** The moon's course through a night, and its appearance in the middle of it. */
export interface MoonEphemeris extends MoonAppearance {
  curve: AltitudeSample[];
  upSpans: TimeSpan[];
  /** Null when it does not happen during the night. */
  riseMs: number | null;
  setMs: number | null;
}

/** The topocentric altitude of the moon's centre, without refraction. */
export const computeMoonAltDeg = ({ lat, lon }: Geographic, timeMs: number) => {
  const time = new Date(timeMs);
  const observer = new Observer(lat, lon, 0);
  const positionOfDate = Equator(Body.Moon, time, observer, true, true);
  return Horizon(time, observer, positionOfDate.ra, positionOfDate.dec)
    .altitude;
};

/** The moon's ecliptic longitude east of the sun: 0 is new, 90 first quarter, 180 full. */
export const computeMoonPhaseDeg = (timeMs: number) =>
  MoonPhase(new Date(timeMs));

export const computeMoonAppearance = (
  { lat, lon }: Geographic,
  timeMs: number,
): MoonAppearance => {
  const time = new Date(timeMs);
  const { ra, dec } = Equator(
    Body.Moon,
    time,
    new Observer(lat, lon, 0),
    false,
    true,
  );
  return {
    position: { raHours: ra, decDeg: dec },
    illumination: Illumination(Body.Moon, time).phase_fraction,
    phaseDeg: computeMoonPhaseDeg(timeMs),
  };
};

export const computeMoonEphemeris = (
  site: Geographic,
  span: TimeSpan,
): MoonEphemeris => {
  const curve = listSampleTimes(span, SAMPLE_INTERVAL_MS).map((timeMs) => ({
    timeMs,
    altDeg: computeMoonAltDeg(site, timeMs),
  }));
  const upSpans = findPositiveSpans(
    curve,
    ({ altDeg }) => altDeg - RISE_ALT_DEG,
  );

  return {
    ...computeMoonAppearance(site, (span.startMs + span.endMs) / 2),
    curve,
    upSpans,
    riseMs:
      upSpans.find(({ startMs }) => startMs > span.startMs)?.startMs ?? null,
    setMs: upSpans.find(({ endMs }) => endMs < span.endMs)?.endMs ?? null,
  };
};
