import { createHash } from 'node:crypto';

import { listCalibrationFrames } from '../calibration/calibration.repository.ts';
import type { ServerContext } from '../context.ts';
import { matchCalibration } from '../imaging/calibration/match-calibration.ts';
import type { StackRequest } from '../imaging/engine.types.ts';
import { getFilterKey } from '../imaging/filter-key.ts';
import type {
  FrameFile,
  FrameHeader,
  MeasuredFrame,
} from '../imaging/frame.types.ts';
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

/** Lights with equal keys match the same calibration frames, so one of them stands for all. */
function getSettingsKey({
  filter,
  exposureSec,
  gain,
  offset,
  binning,
  readoutMode,
  sensorTempC,
  rotatorDeg,
}: FrameHeader): string {
  return [
    getFilterKey(filter),
    exposureSec,
    gain,
    offset,
    binning,
    readoutMode,
    sensorTempC?.toFixed(),
    rotatorDeg?.toFixed(),
  ].join();
}

/** Darks take precedence over biases. */
function listOffsetFrames({
  dark,
  bias,
}: ReturnType<typeof matchCalibration<FrameFile>>): FrameFile[] {
  return dark.frames.length > 0 ? dark.frames : bias.frames;
}

function listMatchingFrames(
  light: FrameHeader,
  library: FrameFile[],
): FrameFile[] {
  const matches = matchCalibration(light, library);
  const [flat] = matches.flat.frames;
  const flatOffsetFrames = flat
    ? listOffsetFrames(matchCalibration(flat.header, library))
    : [];
  return [
    ...listOffsetFrames(matches),
    ...matches.flat.frames,
    ...flatOffsetFrames,
  ];
}

/** Changes when the lights change, or the calibration frames that match them. */
export function computeInputKey({
  lights,
  calibrationFrames,
}: StackInputs): string {
  const headers = new Map(
    lights.map(({ header }) => [getSettingsKey(header), header]),
  );
  const matchingFrames = [...headers.values()].flatMap((header) =>
    listMatchingFrames(header, calibrationFrames),
  );
  const frameIds = new Set([...lights, ...matchingFrames].map(({ id }) => id));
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
