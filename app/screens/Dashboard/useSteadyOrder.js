import { useEffect, useMemo, useRef, useState } from 'react';

export const HOLD_MS = 10_000;

/** `touched` is true while someone is using the scroll view that takes `touchProps`, and for 10 s after. */
export function useRecentTouch() {
  const [touched, setTouched] = useState(false);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  function touch() {
    setTouched(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setTouched(false), HOLD_MS);
  }

  return {
    touched,
    touchProps: { onTouchStart: touch, onTouchMove: touch, onScrollEndDrag: touch, onPointerMove: touch },
  };
}

/** `sites` in the places that they have in `earlier`, with newcomers last. */
function keepPlaces(sites, earlier) {
  const places = new Map(earlier.map((site, place) => [site.id, place]));
  const placeOf = (site) => places.get(site.id) ?? earlier.length;
  return [...sites].sort((a, b) => placeOf(a) - placeOf(b));
}

/** Sites that the server has ordered by `sort`. While `steady`, their figures change but their places don't. */
export function useSteadyOrder(sites, sort, steady) {
  const [held, setHeld] = useState(null);
  if (steady && (!held || held.sort !== sort)) setHeld({ sort, sites });
  if (!steady && held) setHeld(null);
  return useMemo(() => (held ? keepPlaces(sites, held.sites) : sites), [sites, held]);
}
