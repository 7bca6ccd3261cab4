/** Returns the value of `key` in `cache`, and calls `createValue` only for a new key. */
export function getOrCreate<Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  if (!cache.has(key)) cache.set(key, createValue());
  return cache.get(key)!;
}
