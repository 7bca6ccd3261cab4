/**
 * Returns a function that hands out the same memory on every call, with unspecified content.
 * Reuse avoids the page faults and the garbage of one large allocation per frame.
 */
export function createScratchArray(): (length: number) => Float32Array {
  let array = new Float32Array(0);
  return (length) => {
    if (array.length < length) array = new Float32Array(length);
    return array.subarray(0, length);
  };
}
