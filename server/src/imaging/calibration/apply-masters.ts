import { readFloats } from '../float-file.ts';
import { createScratchArray } from '../scratch-array.ts';
import { splitRange } from '../split-range.ts';

const CHUNK_LENGTH = 65_536;
/** Where the flat is darker (dead pixels, overscan), division would only amplify noise. */
const MIN_FLAT_RESPONSE = 0.05;

const getChunkArray = createScratchArray();

/** Streams the master through the CPU cache, so that no thread holds a whole one in memory. */
function applyMaster(
  samples: Float32Array,
  masterPath: string,
  applyChunk: (samples: Float32Array, master: Float32Array) => void,
): void {
  for (const { start, end } of splitRange(samples.length, CHUNK_LENGTH)) {
    const master = getChunkArray(end - start);
    readFloats(masterPath, master, start);
    applyChunk(samples.subarray(start, end), master);
  }
}

function subtractChunk(samples: Float32Array, offset: Float32Array): void {
  for (let index = 0; index < samples.length; index++)
    samples[index]! -= offset[index]!;
}

function divideChunk(samples: Float32Array, flat: Float32Array): void {
  for (let index = 0; index < samples.length; index++) {
    const response = flat[index]!;
    if (response > MIN_FLAT_RESPONSE) samples[index]! /= response;
  }
}

/** Subtracts a dark or bias master in place. Negative results are kept, so that noise averages out. */
export function subtractOffset(
  samples: Float32Array,
  masterPath: string,
): void {
  applyMaster(samples, masterPath, subtractChunk);
}

export function divideByFlat(samples: Float32Array, masterPath: string): void {
  applyMaster(samples, masterPath, divideChunk);
}
