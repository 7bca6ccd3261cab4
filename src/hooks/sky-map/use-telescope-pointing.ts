import { useMemo } from 'react';

import { useDevice } from '@/actions/devices';
import { useIsSequenceRunning, useNight } from '@/actions/nights';
import { useIsRigReachable } from '@/actions/rig';
import type { Equatorial } from '@/astronomy/astronomy.types';
import { computeSeparationDeg } from '@/astronomy/coordinates';
import { BUNDLED_TARGETS } from '@/helpers/bundled-targets';
import {
  describeMountState,
  isMountMoving,
} from '@/helpers/descriptions/describe-device';
import { isKnown } from '@/helpers/formatting/format-number';

/** Within this angle, the telescope counts as pointing at a catalogue object. */
const ON_TARGET_RADIUS_DEG = 1;

/** What the card below the map describes. */
export interface SkySubject extends Equatorial {
  name: string;
  objectId?: string;
  caption: string;
}

const findNearestTarget = (position: Equatorial) =>
  BUNDLED_TARGETS.filter(
    (target) => computeSeparationDeg(target, position) <= ON_TARGET_RADIUS_DEG,
  ).sort(
    (first, second) =>
      computeSeparationDeg(first, position) -
      computeSeparationDeg(second, position),
  )[0];

/** Where the mount points, and at what; null while its position is unknown. */
export const useTelescopePointing = (): SkySubject | null => {
  const status = useDevice('mount')?.status;
  const isReachable = useIsRigReachable();
  const { data: night } = useNight();
  const { targetId, targetName } = (useIsSequenceRunning() && night) || {};
  const { raHours, decDeg } = status ?? {};
  const mountState = status && describeMountState(status);
  const isFollowingSky = Boolean(
    status?.tracking && !status.parked && !isMountMoving(status),
  );

  // Only primitive dependencies: most readings of the mount leave the map's scene as it is.
  return useMemo(() => {
    if (!mountState || !isKnown(raHours) || !isKnown(decDeg)) return null;
    const candidate = targetName
      ? { id: targetId, name: targetName }
      : findNearestTarget({ raHours, decDeg });
    const target = isFollowingSky ? candidate : undefined;
    const liveCaption = target ? 'Telescope is here' : mountState;
    return {
      raHours,
      decDeg,
      name: target?.name ?? 'Telescope',
      objectId: target?.id ?? undefined,
      caption: isReachable ? liveCaption : 'Last known position',
    };
  }, [
    raHours,
    decDeg,
    mountState,
    isFollowingSky,
    isReachable,
    targetId,
    targetName,
  ]);
};
