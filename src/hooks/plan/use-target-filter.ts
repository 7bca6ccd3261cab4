import { useState } from 'react';

import type { RankedTarget } from '@/astronomy/rank-targets';
import type { PlanningNight } from '@/hooks/use-planning-night';
import { useRankedTargets } from '@/hooks/use-ranked-targets';
import { useSensorField } from '@/hooks/use-sensor-field';

export const TARGET_FILTERS = [
  { value: 'fitting', label: 'Fits my field' },
  { value: 'all', label: 'All' },
  { value: 'nebula', label: 'Nebulae' },
  { value: 'galaxy', label: 'Galaxies' },
  { value: 'cluster', label: 'Clusters' },
] as const;

export type TargetFilter = (typeof TARGET_FILTERS)[number]['value'];

const matchesFilter = (
  { target, fitsField }: RankedTarget,
  filter: TargetFilter,
) =>
  filter === 'fitting'
    ? fitsField
    : filter === 'all' || filter === target.category;

/** The night's ranked targets under a filter. "Fits my field" applies only once the field is known. */
export const useTargetFilter = (
  planning: PlanningNight,
  initialFilter: TargetFilter = 'fitting',
) => {
  const [selectedFilter, setFilter] = useState(initialFilter);
  const { field } = useSensorField();
  const filter =
    selectedFilter === 'fitting' && !field ? 'all' : selectedFilter;
  const rankedTargets = useRankedTargets(planning).filter((rankedTarget) =>
    matchesFilter(rankedTarget, filter),
  );

  return { filter, setFilter, rankedTargets };
};
