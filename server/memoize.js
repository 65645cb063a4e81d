/** Remembers a one-argument function's results, and starts afresh once it holds `limit` of them. */
export function memoize(limit, compute) {
  const results = new Map();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      if (results.size >= limit) results.clear();
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}
