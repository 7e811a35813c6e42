/**
 * Caches `compute` by the identity of its first argument, an immutable object, and by the values of
 * the others. The entries are released with that object.
 */
export function memoizeByIdentity<
  Owner extends object,
  Keys extends (string | number | boolean)[],
  Result,
>(compute: (owner: Owner, ...keys: Keys) => Result): (owner: Owner, ...keys: Keys) => Result {
  const resultsByOwner = new WeakMap<Owner, Map<string, Result>>();
  return (owner, ...keys) => {
    let results = resultsByOwner.get(owner);
    if (!results) {
      results = new Map();
      resultsByOwner.set(owner, results);
    }
    const cacheKey = keys.join();
    if (!results.has(cacheKey)) results.set(cacheKey, compute(owner, ...keys));
    return results.get(cacheKey) as Result;
  };
}
