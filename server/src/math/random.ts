const UINT32_RANGE = 2 ** 32;
const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;

/** Returns a uniform number in [0, 1). */
export type RandomGenerator = () => number;

/** SplitMix32: the same `seeds` always give the same sequence. */
export function createRandomGenerator(...seeds: number[]): RandomGenerator {
  // A typed array keeps the 32-bit state from being boxed on every call.
  const state = Int32Array.of(
    seeds.reduce(
      (hash, seed) => mixBits(hash + GOLDEN_RATIO_INCREMENT + seed),
      0,
    ),
  );
  return () => {
    state[0] = (state[0] ?? 0) + GOLDEN_RATIO_INCREMENT;
    return (mixBits(state[0]) >>> 0) / UINT32_RANGE;
  };
}

/** Standard normal deviate, by the Box–Muller transform. */
export function sampleGaussian(getRandom: RandomGenerator): number {
  return (
    Math.sqrt(-2 * Math.log(1 - getRandom())) *
    Math.cos(2 * Math.PI * getRandom())
  );
}

export function sampleRange(
  getRandom: RandomGenerator,
  minimum: number,
  maximum: number,
): number {
  return minimum + (maximum - minimum) * getRandom();
}

function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x21f0aaad);
  const second = Math.imul(first ^ (first >>> 15), 0x735a2d97);
  return second ^ (second >>> 15);
}
