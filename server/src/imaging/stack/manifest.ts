import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { readJsonFile, writeJsonFile } from '../json-file.ts';
import type { ReferenceField } from '../registration/register-stars.ts';
import type { Accumulator } from './accumulator.ts';
import { computeSkyLevel } from './normalization.ts';
import type { Photometry } from './photometry.ts';

/** The frame whose geometry every filter of the stack shares. */
export interface Reference extends ReferenceField {
  frameId: string;
  isBottomUp: boolean;
}

export interface ProcessedFrame {
  id: string;
  /** Identifies the masters that the frame was calibrated with. */
  calibrationKey: string;
}

export interface FilterStack {
  filter: string | null;
  channelCount: number;
  /** The accumulator file and the photometry of the first frame; null until a frame is stacked. */
  fileName: string | null;
  baseline: Photometry | null;
  /** In the order of their frame numbers. */
  frames: (ProcessedFrame & { weight: number; exposureSec: number })[];
  unalignedFrames: (ProcessedFrame & { reason: string })[];
}

/**
 * Describes a stored stack. Accumulator files are never changed once a manifest names them,
 * so replacing the manifest commits an update atomically.
 */
export interface Manifest {
  reference: Reference | null;
  filterStacks: FilterStack[];
}

export const ACCUMULATOR_EXTENSION = '.accumulator';
/** The number is the format version: a stack in another format is not found, and so is rebuilt. */
const MANIFEST_FILE_NAME = 'manifest-1.json';

export async function readManifest(stackDirectory: string): Promise<Manifest> {
  return (
    (await readJsonFile<Manifest>(
      join(stackDirectory, MANIFEST_FILE_NAME),
    )) ?? {
      reference: null,
      filterStacks: [],
    }
  );
}

export function writeManifest(
  stackDirectory: string,
  manifest: Manifest,
): Promise<void> {
  return writeJsonFile(join(stackDirectory, MANIFEST_FILE_NAME), manifest);
}

/** Deletes the accumulators that were replaced, or left behind by an interrupted update. */
export async function removeUnusedAccumulators(
  stackDirectory: string,
): Promise<void> {
  const usedNames = (await readManifest(stackDirectory)).filterStacks.map(
    ({ fileName }) => fileName,
  );
  for (const name of await readdir(stackDirectory)) {
    if (name.endsWith(ACCUMULATOR_EXTENSION) && !usedNames.includes(name)) {
      await rm(join(stackDirectory, name), { force: true });
    }
  }
}

/** `stack` must have at least one frame. */
export function describeAccumulator(
  { width, height }: Reference,
  stack: FilterStack,
): Accumulator {
  return {
    width,
    height,
    channelCount: stack.channelCount,
    weights: new Float64Array([0, ...stack.frames.map(({ weight }) => weight)]),
    skyLevel: computeSkyLevel(stack.baseline!),
  };
}

export function sumExposureSec(frames: FilterStack['frames']): number {
  return frames.reduce((sum, { exposureSec }) => sum + exposureSec, 0);
}
