import { useEffect, useState } from 'react';

/** Follows `value` once it has stayed the same for `delayMs`. */
export function useDebounced(value, delayMs, initial = value) {
  const [debounced, setDebounced] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debounced;
}
