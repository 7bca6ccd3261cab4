import { useMemo } from 'react';

import { CURVE_INTERVAL_MS } from '@/astronomy/night-ephemeris';
import { rankTargets } from '@/astronomy/rank-targets';
import { BUNDLED_TARGETS } from '@/helpers/bundled-targets';

import type { PlanningNight } from './use-planning-night';
import { useSensorField } from './use-sensor-field';

/** The bundled targets that can still be captured in the night, best first; ranked anew every 10 minutes. */
export const useRankedTargets = ({ night, horizon, nowMs }: PlanningNight) => {
  const { field } = useSensorField();
  const rankingTimeMs =
    Math.ceil(nowMs / CURVE_INTERVAL_MS) * CURVE_INTERVAL_MS;

  return useMemo(
    () =>
      rankTargets(BUNDLED_TARGETS, {
        night,
        horizon,
        field,
        nowMs: rankingTimeMs,
      }),
    [night, horizon, field, rankingTimeMs],
  );
};
