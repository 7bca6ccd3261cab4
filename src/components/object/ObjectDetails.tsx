import { useMemo, useState } from 'react';

import { useTimeZone } from '@/actions/site';
import type { CatalogObject } from '@/api/types.gen';
import { computeVisibility } from '@/astronomy/visibility';
import { Metric } from '@/components/Metric';
import { MetricRow } from '@/components/MetricRow';
import { MissingSiteState } from '@/components/site/MissingSiteState';
import { Skeleton } from '@/components/Skeleton';
import { formatObjectSize } from '@/helpers/descriptions/describe-object';
import {
  formatNumber,
  formatQuantity,
} from '@/helpers/formatting/format-number';
import { formatNightDate, formatTime } from '@/helpers/formatting/format-time';
import { usePlanningNight } from '@/hooks/use-planning-night';

import { NightPicker } from './NightPicker';
import { VisibilityCard } from './VisibilityCard';

interface Props {
  object: CatalogObject;
}

/** The object's figures, and its course through the chosen night. */
export const ObjectDetails = ({ object }: Props) => {
  const [dayOffset, setDayOffset] = useState(0);
  const timeZone = useTimeZone();
  const tonight = usePlanningNight()?.night;
  const planning = usePlanningNight(dayOffset);
  const visibility = useMemo(
    () =>
      planning && computeVisibility(object, planning.night, planning.horizon),
    [object, planning],
  );

  return (
    <>
      <MetricRow>
        <Metric label="Magnitude" value={formatNumber(object.mag, 1)} />
        <Metric label="Size" value={formatObjectSize(object)} />
        <Metric
          label="Highest"
          value={formatQuantity(visibility?.peak.altDeg, '°')}
          unit={`at ${formatTime(visibility?.peak.timeMs, timeZone)}`}
        />
      </MetricRow>
      {tonight && planning && visibility ? (
        <>
          <NightPicker
            tonight={tonight}
            dayOffset={dayOffset}
            onChange={setDayOffset}
          />
          <VisibilityCard
            title={
              dayOffset === 0 ? 'Tonight' : formatNightDate(planning.night.date)
            }
            position={object}
            visibility={visibility}
            planning={planning}
          />
        </>
      ) : (
        <MissingSiteState
          message="Set your site to see when this object is up, with the moon and clouds."
          skeleton={<Skeleton className="h-80" />}
        />
      )}
    </>
  );
};
