import { useEffect, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { keepPlaces, sortSites } from './siteOrder';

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

/** The sites in the chosen order. While `steady`, their figures change but their places don't. */
export function useSteadyOrder(sites, steady) {
  const sort = useSelector((state) => state.session.siteSort);
  const sorted = useMemo(() => sortSites(sites, sort), [sites, sort]);

  const [held, setHeld] = useState(null);
  if (steady && held?.sort !== sort) setHeld({ sort, sorted });
  if (!steady && held) setHeld(null);

  return useMemo(() => (held ? keepPlaces(sorted, held.sorted) : sorted), [sorted, held]);
}
