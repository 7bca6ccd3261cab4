import { createHash } from 'node:crypto';

import { listCalibrationFrames } from '../calibration/calibration.repository.ts';
import type { ServerContext } from '../context.ts';
import {
  type CalibrationMatches,
  createCalibrationMatcher,
} from '../imaging/calibration/match-calibration.ts';
import type { StackRequest } from '../imaging/engine.types.ts';
import type { FrameFile, MeasuredFrame } from '../imaging/frame.types.ts';
import { getFramePath } from '../storage/storage-paths.ts';
import {
  listStackLights,
  type StackContents,
  type StackRow,
} from './stacks.repository.ts';

export type StackInputs = Pick<StackRequest, 'lights' | 'calibrationFrames'>;

export interface StackBatch extends StackInputs {
  newLightCount: number;
  isComplete: boolean;
}

/** Bounds one job, so that new frames are checked between the batches of a long restack. */
export const MAX_BATCH_LIGHT_COUNT = 60;

const INPUT_KEY_LENGTH = 32;

export async function loadStackInputs(
  { database, settings }: ServerContext,
  stack: StackRow,
): Promise<StackInputs> {
  const { accountId } = stack;
  const locateFile = (sha256: string) => ({
    id: sha256,
    path: getFramePath(settings, { accountId, sha256 }, 'original'),
  });
  const lights = await listStackLights(database, stack);
  const calibrationFrames = await listCalibrationFrames(database, accountId);
  return {
    lights: lights.map(({ sha256, ...light }) => ({
      ...light,
      ...locateFile(sha256),
    })),
    calibrationFrames: calibrationFrames.map(({ sha256, header }) => ({
      header,
      ...locateFile(sha256),
    })),
  };
}

/** Darks take precedence over biases. */
function listOffsetFrames({
  dark,
  bias,
}: CalibrationMatches<FrameFile>): FrameFile[] {
  return dark.frames.length > 0 ? dark.frames : bias.frames;
}

function listMatchingFrames({
  lights,
  calibrationFrames,
}: StackInputs): FrameFile[] {
  const matchFrames = createCalibrationMatcher(calibrationFrames);
  const frameGroups = lights.flatMap(({ header }) => {
    const matches = matchFrames(header);
    const [flat] = matches.flat.frames;
    const flatOffsetFrames = flat
      ? listOffsetFrames(matchFrames(flat.header))
      : [];
    return [listOffsetFrames(matches), matches.flat.frames, flatOffsetFrames];
  });
  return [...new Set(frameGroups)].flat();
}

/** Changes when the lights change, or the calibration frames that match them. */
export function computeInputKey(inputs: StackInputs): string {
  const frames = [...inputs.lights, ...listMatchingFrames(inputs)];
  const frameIds = new Set(frames.map(({ id }) => id));
  return createHash('sha256')
    .update([...frameIds].sort().join())
    .digest('hex')
    .slice(0, INPUT_KEY_LENGTH);
}

/** The lights that the stored stack has processed; none when it has to be rebuilt. */
function listRetainedLights(
  inputs: StackInputs,
  contents: StackContents | null,
): MeasuredFrame[] {
  if (!contents) return [];
  const { stackedFrameIds, skippedFrames } = contents.summary;
  const processedIds = new Set([
    ...stackedFrameIds,
    ...skippedFrames.map(({ id }) => id),
  ]);
  const lights = inputs.lights.filter(({ id }) => processedIds.has(id));
  return computeInputKey({ ...inputs, lights }) === contents.inputKey
    ? lights
    : [];
}

/** Selects the inputs of the next update: the retained lights and a bounded number of new ones. */
export function selectBatch(
  inputs: StackInputs,
  contents: StackContents | null,
): StackBatch {
  const retainedLights = new Set(listRetainedLights(inputs, contents));
  const newLights = new Set(
    inputs.lights
      .filter((light) => !retainedLights.has(light))
      .slice(0, MAX_BATCH_LIGHT_COUNT),
  );
  const lights = inputs.lights.filter(
    (light) => retainedLights.has(light) || newLights.has(light),
  );
  return {
    ...inputs,
    lights,
    newLightCount: newLights.size,
    isComplete: lights.length === inputs.lights.length,
  };
}
