import { closeSync, openSync, readSync, writeSync } from 'node:fs';

type Transfer = (
  descriptor: number,
  array: Float32Array,
  offset: number,
  length: number,
  position: number,
) => number;

function createFloatTransfer(transferBytes: Transfer, flags: string) {
  return (path: string, array: Float32Array, firstIndex: number): void => {
    const descriptor = openSync(path, flags);
    try {
      for (let offset = 0; offset < array.byteLength;) {
        const position = firstIndex * array.BYTES_PER_ELEMENT + offset;
        const byteCount = transferBytes(
          descriptor,
          array,
          offset,
          array.byteLength - offset,
          position,
        );
        if (byteCount === 0)
          throw new Error(`Unexpected end of ${path} at byte ${position}`);
        offset += byteCount;
      }
    } finally {
      closeSync(descriptor);
    }
  };
}

/** Fills `array` from a file of raw 32-bit floats, starting at `firstIndex`. Blocks the thread. */
export const readFloats = createFloatTransfer(readSync, 'r');

/** Writes `array` into an existing file of raw 32-bit floats at `firstIndex`. Blocks the thread. */
export const writeFloats = createFloatTransfer(writeSync, 'r+');
