import { useCallback, useSyncExternalStore } from 'react';

// A timer can fire just before the clock shows its time.
const TIMER_SLACK_MS = 20;

/** True once `time` lies over `ageMs` back, or as far ahead, as it does after the phone's clock is set back. */
export function useOlderThan(time, ageMs) {
  const subscribe = useCallback(
    (onChange) => {
      const timer = time && setTimeout(onChange, time + ageMs + TIMER_SLACK_MS - Date.now());
      return () => clearTimeout(timer);
    },
    [time, ageMs],
  );
  return useSyncExternalStore(subscribe, () => Math.abs(Date.now() - time) > ageMs);
}
