const caches: WeakMap<object, unknown>[] = [];

/**
 * Caches `compute` by the identity of its first argument, an immutable object, and by the values of
 * the others. The entries are released with that object. Call it at module level only.
 */
export function memoizeByIdentity<
  Owner extends object,
  Keys extends (string | number | boolean)[],
  Result,
>(compute: (owner: Owner, ...keys: Keys) => Result): (owner: Owner, ...keys: Keys) => Result {
  const resultsByOwner = new WeakMap<Owner, Map<Keys[number], Result>>();
  caches.push(resultsByOwner);
  return (owner, ...keys) => {
    let results = resultsByOwner.get(owner);
    if (!results) {
      results = new Map();
      resultsByOwner.set(owner, results);
    }
    const cacheKey = keys.length === 1 ? keys[0] : keys.join();
    if (!results.has(cacheKey)) results.set(cacheKey, compute(owner, ...keys));
    return results.get(cacheKey) as Result;
  };
}

/** Releases every cached result of an object that stays reachable but is no longer in use. */
export function evictCachedResults(owner: object): void {
  caches.forEach((cache) => cache.delete(owner));
}
