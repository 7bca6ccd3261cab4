import type { CatalogObject } from '@/api/types.gen';
import type { PlanningNight } from '@/hooks/use-planning-night';
import { useRankedTargets } from '@/hooks/use-ranked-targets';

import { ObjectList } from './ObjectList';

export const SUGGESTION_COUNT = 8;

interface Props {
  planning: PlanningNight;
  onSelect: (object: CatalogObject) => void;
}

/** The best targets that are up now or, before dark, the best of the coming night. */
export const SuggestedObjects = ({ planning, onSelect }: Props) => {
  const rankedTargets = useRankedTargets(planning);
  const risenTargets = rankedTargets.filter(
    ({ isObservableNow }) => isObservableNow,
  );
  const isDark = risenTargets.length > 0;
  const objects = (isDark ? risenTargets : rankedTargets)
    .slice(0, SUGGESTION_COUNT)
    .map(({ target }) => target);

  return (
    <ObjectList
      title={isDark ? 'Up now' : 'Good tonight'}
      objects={objects}
      planning={planning}
      onSelect={onSelect}
    />
  );
};
