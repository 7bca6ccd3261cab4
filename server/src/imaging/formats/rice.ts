import {
  createDamagedError,
  createUnsupportedError,
} from './unreadable-frame-error.ts';

/** Bits of a block's header, and the split position that marks verbatim differences. */
const CODINGS_BY_SAMPLE_BYTES = new Map([
  [1, { headerBitCount: 3, verbatimSplit: 6 }],
  [2, { headerBitCount: 4, verbatimSplit: 14 }],
  [4, { headerBitCount: 5, verbatimSplit: 25 }],
]);

export interface RiceParameters {
  /** Samples that share one split position (BLOCKSIZE). */
  blockLength: number;
  /** BYTEPIX. */
  sampleBytes: number;
}

/** Reads bits, most significant first. */
class BitReader {
  private readonly bytes: Uint8Array;
  private byteIndex = 0;
  private pendingBits = 0;
  private pendingBitCount = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  /** Reads up to 32 bits; the result is a signed 32-bit integer. */
  readBits(bitCount: number): number {
    let value = 0;
    let missingBitCount = bitCount;
    while (missingBitCount > this.pendingBitCount) {
      value = (value << this.pendingBitCount) | this.pendingBits;
      missingBitCount -= this.pendingBitCount;
      this.loadByte();
    }
    this.pendingBitCount -= missingBitCount;
    value =
      (value << missingBitCount) | (this.pendingBits >> this.pendingBitCount);
    this.pendingBits &= (1 << this.pendingBitCount) - 1;
    return value;
  }

  /** Counts zero bits, and consumes the one bit that ends them. */
  readUnary(): number {
    let zeroCount = 0;
    while (this.pendingBits === 0) {
      zeroCount += this.pendingBitCount;
      this.loadByte();
    }
    const highestBitIndex = 31 - Math.clz32(this.pendingBits);
    zeroCount += this.pendingBitCount - highestBitIndex - 1;
    this.pendingBitCount = highestBitIndex;
    this.pendingBits ^= 1 << highestBitIndex;
    return zeroCount;
  }

  private loadByte(): void {
    if (this.byteIndex >= this.bytes.length) {
      throw createDamagedError('a compressed tile ends early');
    }
    this.pendingBits = this.bytes[this.byteIndex++]!;
    this.pendingBitCount = 8;
  }
}

/** Fills `samples` from one RICE_1 tile. As in FITS, bytes are unsigned and wider samples signed. */
export function decodeRice(
  bytes: Uint8Array,
  samples: Int32Array,
  { blockLength, sampleBytes }: RiceParameters,
): void {
  const coding = CODINGS_BY_SAMPLE_BYTES.get(sampleBytes);
  if (
    coding === undefined ||
    !Number.isInteger(blockLength) ||
    blockLength < 1
  ) {
    throw createUnsupportedError(
      `Rice compression with ${sampleBytes}-byte pixels in blocks of ${blockLength}`,
    );
  }
  const sampleBitCount = sampleBytes * 8;
  const unusedBitCount = 32 - sampleBitCount;
  const reader = new BitReader(bytes);
  let value = reader.readBits(sampleBitCount);

  for (
    let blockStart = 0;
    blockStart < samples.length;
    blockStart += blockLength
  ) {
    const blockEnd = Math.min(blockStart + blockLength, samples.length);
    // A split of -1 marks a constant block, which stores no differences.
    const split = reader.readBits(coding.headerBitCount) - 1;
    for (let index = blockStart; index < blockEnd; index++) {
      let zigzagDifference = 0;
      if (split === coding.verbatimSplit) {
        zigzagDifference = reader.readBits(sampleBitCount);
      } else if (split >= 0) {
        zigzagDifference =
          (reader.readUnary() << split) | reader.readBits(split);
      }
      value =
        (value + ((zigzagDifference >>> 1) ^ -(zigzagDifference & 1))) | 0;
      samples[index] =
        sampleBytes === 1
          ? value & 0xff
          : (value << unusedBitCount) >> unusedBitCount;
    }
  }
}
