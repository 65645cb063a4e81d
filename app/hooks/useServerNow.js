import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

const TICK_MS = 15_000;

function subscribe(onTick) {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** The time by the server's clock, in steps of 15 s, so that a phone set wrong still shows true ages and days. */
export function useServerNow() {
  const skew = useSelector((state) => state.session.clockSkew);
  return useSyncExternalStore(subscribe, () => Math.floor((Date.now() + skew) / TICK_MS) * TICK_MS);
}
