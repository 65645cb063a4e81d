import { useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { endpoints } from '../../store/endpoints';

/**
 * Pages of the sales that fit `filters`. The first page follows new sales until it is scrolled. From then on one
 * reading is held, with a cursor for each page up to the one shown, so that no row shifts or repeats.
 */
export function useSalePages(filters) {
  const key = JSON.stringify(filters);
  const latest = { key, cursors: [], held: null };
  const [stored, setPlace] = useState(latest);
  if (stored.key !== key) setPlace(latest);
  const { cursors, held } = stored;

  const reading = useLiveQuery(
    endpoints.transactions,
    cursors.length > 0 ? { cursor: cursors.at(-1) } : { ...filters, visit: undefined },
  );
  const data = reading.data && (held ?? reading.data);
  const page = cursors.length || 1;

  return {
    live: { ...reading, data },
    page,
    listKey: key + cursors.length,
    isLatest: cursors.length === 0,
    showLatest: () => setPlace(latest),

    turnTo: (next) =>
      setPlace({
        ...latest,
        cursors: next < page ? cursors.slice(0, next) : [...cursors.slice(0, -1), data.pageCursor, data.cursor],
      }),

    onScroll({ nativeEvent }) {
      const scrolled = nativeEvent.contentOffset.y > 0;
      // A scroll's last event can come after the page or the filters have changed.
      setPlace((place) => {
        const onFirstPage = place.key === key && place.cursors.length === 0;
        return onFirstPage && scrolled !== Boolean(place.held) ? { ...latest, held: scrolled ? data : null } : place;
      });
    },
  };
}
