import type { CatalogObject, SequenceTarget } from '@/api/types.gen';

import type { RankedTarget } from '../rank-targets';
import type { Annotation } from './sky-map.types';
import { convertEquatorialToVector } from './vector';

/** How many of the best targets show at zoom 1, over the whole sky. The count grows with the square of the zoom. */
const BASE_TARGET_COUNT = 24;

/** A longer name is replaced by the designation. */
const MAX_NAME_LENGTH = 14;

const getShortName = ({ name, designations }: CatalogObject) =>
  name.length > MAX_NAME_LENGTH ? (designations[0] ?? name) : name;

/** The user's own targets, then the best of the night. */
export const listTargetAnnotations = (
  sequenceTargets: SequenceTarget[],
  rankedTargets: RankedTarget[],
): Annotation[] => {
  const plannedTargets = sequenceTargets.map(
    ({ objectId, name, centerRa, centerDec }): Annotation => ({
      kind: 'target',
      label: name,
      direction: convertEquatorialToVector({
        raHours: centerRa,
        decDeg: centerDec,
      }),
      objectId,
    }),
  );
  const suggestedTargets = rankedTargets
    .filter(
      ({ target }) =>
        !plannedTargets.some(({ objectId }) => objectId === target.id),
    )
    .map(({ target }, index): Annotation => ({
      kind: 'target',
      label: getShortName(target),
      direction: convertEquatorialToVector(target),
      objectId: target.id,
      minZoom: Math.sqrt(index / BASE_TARGET_COUNT),
    }));
  return [...plannedTargets, ...suggestedTargets];
};
