import { join } from 'node:path';

import type { Master } from '../develop/develop.types.ts';
import {
  describeAccumulator,
  readManifest,
  sumExposureSec,
} from './manifest.ts';
import { resolveAccumulator } from './resolve-accumulator.ts';

export interface StackedMaster extends Master {
  frameCount: number;
}

/** One linear image per filter of the stored stack, all in the reference frame's geometry. */
export async function readMasters(stackDirectory: string) {
  const { reference, filterStacks } = await readManifest(stackDirectory);
  if (!reference) throw new Error('No frames have been stacked');

  const masters = filterStacks.flatMap((stack): StackedMaster | [] => {
    const { filter, frames, fileName } = stack;
    if (!fileName) return [];
    const resolved = resolveAccumulator(
      describeAccumulator(reference, stack),
      join(stackDirectory, fileName),
    );
    return {
      ...resolved,
      filter,
      integrationSec: sumExposureSec(frames),
      frameCount: frames.length,
    };
  });
  return { masters, isBottomUp: reference.isBottomUp };
}
