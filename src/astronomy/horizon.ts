import type { HorizonPoint } from '@/api/types.gen';

import { FULL_CIRCLE_DEG, normalizeDegrees } from './angles';

export interface Horizon {
  /** The site's horizon altitude, which applies in every direction. */
  minAltDeg: number;
  /** The rig's profile; empty without one. */
  profile: HorizonPoint[];
  /** The altitude that a target must exceed at `azDeg` (0 to 360, east of north). */
  getAltDeg: (azDeg: number) => number;
}

/** The profile's altitude at each whole degree of azimuth, interpolated also across north. */
const tabulateProfile = (profile: HorizonPoint[]) => {
  const altitudesDeg = new Array<number>(FULL_CIRCLE_DEG).fill(0);

  profile.forEach((start, index) => {
    const end = profile[(index + 1) % profile.length] ?? start;
    const endAzDeg =
      index === profile.length - 1 ? end.azDeg + FULL_CIRCLE_DEG : end.azDeg;
    const widthDeg = Math.min(endAzDeg - start.azDeg, FULL_CIRCLE_DEG);
    const startAzDeg = normalizeDegrees(start.azDeg);
    for (
      let azDeg = Math.ceil(startAzDeg);
      azDeg < startAzDeg + widthDeg;
      azDeg += 1
    ) {
      altitudesDeg[azDeg % FULL_CIRCLE_DEG] =
        start.altDeg +
        ((end.altDeg - start.altDeg) * (azDeg - startAzDeg)) / widthDeg;
    }
  });

  return altitudesDeg;
};

/** The higher of `minAltDeg` and the rig's `profile`, which is sorted by azimuth and may be empty. */
export const createHorizon = (
  minAltDeg: number,
  profile: HorizonPoint[] = [],
): Horizon => {
  const altitudesDeg = tabulateProfile(profile).map((altDeg) =>
    Math.max(altDeg, minAltDeg),
  );

  return {
    minAltDeg,
    profile,
    getAltDeg: (azDeg) =>
      altitudesDeg[Math.round(azDeg) % FULL_CIRCLE_DEG] ?? minAltDeg,
  };
};
