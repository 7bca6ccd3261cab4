import { z } from 'zod';

import type { NinaClient } from './nina-client.ts';
import { ignoreRefusal } from './nina-errors.ts';

/** Replaces the sequence that is open in N.I.N.A. */
export async function loadSequenceFile(
  nina: NinaClient,
  text: string,
  signal?: AbortSignal,
): Promise<void> {
  await nina.requestJson('/sequence/load', z.unknown(), { body: text, signal });
}

/** Without `skipValidation`, any issue would open a dialog on the rig's desktop and wait there. */
export async function startLoadedSequence(
  nina: NinaClient,
  signal?: AbortSignal,
): Promise<void> {
  await nina.requestJson('/sequence/start', z.unknown(), {
    query: { skipValidation: true },
    signal,
  });
}

/** Cancels the running instruction without the end area: nothing parks, and nothing flips any more. */
export async function haltSequence(
  nina: NinaClient,
  signal: AbortSignal,
): Promise<void> {
  await nina.requestJson('/sequence/stop', z.unknown(), { signal });
}

/** Does nothing when the sequence has just finished. */
export async function skipToEndArea(
  nina: NinaClient,
  signal: AbortSignal,
): Promise<void> {
  await ignoreRefusal(
    nina.requestJson('/sequence/skip', z.unknown(), {
      query: { type: 'ToEnd' },
      signal,
    }),
  );
}

export async function loadSavedSequence(
  nina: NinaClient,
  sequenceName: string,
  signal: AbortSignal,
): Promise<void> {
  await nina.requestJson('/sequence/load', z.unknown(), {
    query: { sequenceName },
    signal,
  });
}
