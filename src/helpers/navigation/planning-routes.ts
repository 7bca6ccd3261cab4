import { router } from 'expo-router';
import { z } from 'zod';

import type { SequenceTarget } from '@/api/types.gen';
import { zSequenceTarget } from '@/api/zod.gen';
import { type Framing, useReframingStore } from '@/stores/reframing.store';

import { navigateBack } from './navigate-back';

/** The id in the route of a sequence that is not saved yet. */
export const NEW_SEQUENCE_ID = 'new';

const framingParamsSchema = z.object({
  centerRa: z.coerce.number().pipe(zSequenceTarget.shape.centerRa),
  centerDec: z.coerce.number().pipe(zSequenceTarget.shape.centerDec),
  rotationDeg: z.coerce.number().pipe(zSequenceTarget.shape.rotationDeg),
});

export const openObject = ({ id }: { id: string }) =>
  router.push({ pathname: '/objects/[id]', params: { id } });

export const openSequence = (id: string) => router.push(`/sequences/${id}`);

export const openFraming = (objectId: string) =>
  router.push({ pathname: '/framing', params: { objectId } });

/** Opens Framing on a sequence's `target`; `finishReframing` passes the result to `applyFraming`. */
export const startReframing = (
  {
    objectId,
    centerRa,
    centerDec,
    rotationDeg,
  }: Omit<SequenceTarget, 'exposures'>,
  applyFraming: (framing: Framing) => void,
) => {
  useReframingStore.setState({ applyFraming });
  router.push({
    pathname: '/framing',
    params: { objectId, centerRa, centerDec, rotationDeg },
  });
};

/** The framing that `startReframing` put into the route's `params`; null when Framing was opened on an object. */
export const parseReframingParams = (params: unknown): Framing | null =>
  framingParamsSchema.safeParse(params).data ?? null;

export const finishReframing = (framing: Framing) => {
  useReframingStore.getState().applyFraming?.(framing);
  useReframingStore.setState({ applyFraming: null });
  navigateBack();
};
