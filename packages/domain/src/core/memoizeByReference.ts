/**
 * Caches `computeValue` per argument identity. Collections are immutable, so an index or a sorted list derived
 * from one stays valid until an edit replaces that collection.
 */
export function memoizeByReference<Argument extends object, Value extends object>(
  computeValue: (argument: Argument) => Value,
): (argument: Argument) => Value {
  const cache = new WeakMap<Argument, Value>();
  return argument => {
    const cachedValue = cache.get(argument);
    if (cachedValue) return cachedValue;
    const value = computeValue(argument);
    cache.set(argument, value);
    return value;
  };
}
