import { useMemo } from 'react';

import { useSequences } from '@/actions/sequences';
import {
  computeLocalSky,
  isAboveHorizon,
  listSkyAnnotations,
} from '@/astronomy/sky-map/local-sky';
import type { Annotation } from '@/astronomy/sky-map/sky-map.types';
import { listTargetAnnotations } from '@/astronomy/sky-map/target-annotations';
import { convertEquatorialToVector } from '@/astronomy/sky-map/vector';
import { isSequenceActive } from '@/helpers/descriptions/describe-sequence';
import type { PlanningNight } from '@/hooks/use-planning-night';
import { useRankedTargets } from '@/hooks/use-ranked-targets';

import {
  type SkySubject,
  useTelescopePointing,
} from './use-telescope-pointing';

/** The sky of the current minute, its annotations by importance, and the subject of the card. */
export const useSkyContents = (planning: PlanningNight) => {
  const {
    night: { site },
    horizon,
    nowMs: timeMs,
  } = planning;
  const { data: sequences } = useSequences();
  const rankedTargets = useRankedTargets(planning);
  const pointing = useTelescopePointing();
  const localSky = useMemo(
    () => computeLocalSky({ site, timeMs }, horizon),
    [site, horizon, timeMs],
  );

  const skyAnnotations = useMemo(() => {
    const sequenceTargets = (sequences ?? [])
      .filter(
        (sequence) => sequence.state === 'ready' || isSequenceActive(sequence),
      )
      .flatMap(({ targets }) => targets);
    return listSkyAnnotations(
      { site, timeMs },
      localSky,
      horizon,
      listTargetAnnotations(sequenceTargets, rankedTargets),
    );
  }, [site, horizon, timeMs, localSky, sequences, rankedTargets]);

  const annotations = useMemo((): Annotation[] => {
    if (!pointing) return skyAnnotations;
    const { name: label, objectId } = pointing;
    return [
      {
        kind: 'telescope',
        label,
        objectId,
        direction: convertEquatorialToVector(pointing),
      },
      ...skyAnnotations.filter(
        (annotation) => !objectId || annotation.objectId !== objectId,
      ),
    ];
  }, [pointing, skyAnnotations]);

  const bestTarget = rankedTargets.find(({ target }) =>
    isAboveHorizon(localSky, horizon, convertEquatorialToVector(target)),
  )?.target;
  const subject: SkySubject | undefined =
    pointing ??
    (bestTarget && {
      ...bestTarget,
      objectId: bestTarget.id,
      caption: 'Good tonight',
    });

  return { localSky, annotations, subject };
};

export type SkyContents = ReturnType<typeof useSkyContents>;
