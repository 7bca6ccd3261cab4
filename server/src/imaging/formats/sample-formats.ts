import { endianness } from 'node:os';

type ByteOrder = ReturnType<typeof endianness>;

export interface SampleFormat {
  sampleBytes: number;
  /** Null when the type does not tell which range the writer used. */
  fullScale: number | null;
  createView: (
    buffer: ArrayBufferLike,
    byteOffset: number,
    length: number,
  ) => ArrayLike<number>;
}

export const SAMPLE_FORMATS = {
  uint8: {
    sampleBytes: 1,
    fullScale: 0xff,
    createView: (...view) => new Uint8Array(...view),
  },
  int16: {
    sampleBytes: 2,
    fullScale: 0xffff,
    createView: (...view) => new Int16Array(...view),
  },
  uint16: {
    sampleBytes: 2,
    fullScale: 0xffff,
    createView: (...view) => new Uint16Array(...view),
  },
  int32: {
    sampleBytes: 4,
    fullScale: null,
    createView: (...view) => new Int32Array(...view),
  },
  uint32: {
    sampleBytes: 4,
    fullScale: null,
    createView: (...view) => new Uint32Array(...view),
  },
  int64: {
    sampleBytes: 8,
    fullScale: null,
    createView: (...view) =>
      Float64Array.from(new BigInt64Array(...view), Number),
  },
  float32: {
    sampleBytes: 4,
    fullScale: null,
    createView: (...view) => new Float32Array(...view),
  },
  float64: {
    sampleBytes: 8,
    fullScale: null,
    createView: (...view) => new Float64Array(...view),
  },
} satisfies Record<string, SampleFormat>;

/** Converts `bytes` in place between `byteOrder` and the host's byte order. */
export function convertByteOrder(
  bytes: Buffer,
  sampleBytes: number,
  byteOrder: ByteOrder,
): void {
  if (byteOrder === endianness()) {
    return;
  }
  if (sampleBytes === 2) {
    bytes.swap16();
  } else if (sampleBytes === 4) {
    bytes.swap32();
  } else if (sampleBytes === 8) {
    bytes.swap64();
  }
}

/** Views `bytes`, which must be aligned to the sample size and may be reordered in place. */
export function viewSamples(
  bytes: Buffer,
  format: SampleFormat,
  byteOrder: ByteOrder,
): ArrayLike<number> {
  convertByteOrder(bytes, format.sampleBytes, byteOrder);
  return format.createView(
    bytes.buffer,
    bytes.byteOffset,
    bytes.length / format.sampleBytes,
  );
}
