import type { Night } from '@/api/types.gen';
import { DAY_MS } from '@/helpers/time-units';
import { usePlanningNight } from '@/hooks/use-planning-night';

/** Planning moves on at sunrise, but a session that is over stays on its own night. */
export const useSessionNight = ({ date, endedAt }: Night) => {
  const planningDate = usePlanningNight()?.night.date ?? date;
  return usePlanningNight(
    endedAt ? (Date.parse(date) - Date.parse(planningDate)) / DAY_MS : 0,
  );
};
