import { useEffect, useMemo, useRef } from 'react';
import { useNavigateTo } from '../../hooks/useNavigateTo';

/** The filters of Transactions for the day shown. Across time zones, today is not the same date at every site. */
const daysOf = ({ dates, generatedAt }) =>
  dates.length > 1 ? { dayAt: generatedAt } : { from: dates[0], to: dates[0] };

function linksFor(navigateTo, { reading, site, date }) {
  const only = reading.siteCount === 1 && reading.sites[0];
  const sales = (filters) => navigateTo.transactions({ site, status: 'completed', ...daysOf(reading), ...filters });
  const alerts = (filters) => navigateTo.alerts({ site, ...filters });

  function reason({ kind, count, dispenserId, siteId, siteName }) {
    const oneSite = count === 1 && siteId && { id: siteId, name: siteName };
    const onePump = count === 1 && dispenserId && (() => navigateTo.dispenser(dispenserId));
    const dispensers = (filters) => () => navigateTo.dispensers({ site, ...filters });
    const follow = {
      critical: onePump || (() => alerts({ state: 'open', severity: 'critical' })),
      elsewhere: onePump || (() => alerts({ site: null, state: 'open', severity: 'critical' })),
      fault: onePump || (() => alerts({ state: 'acknowledged', severity: 'critical' })),
      noticed: onePump || (() => alerts({ state: 'open', source: 'server', code: reading.noticedCodes?.join() })),
      cleared: () => alerts({ clearedUnseen: true }),
      long_offline: onePump || dispensers({ longOffline: true }),
      silent: (oneSite || only) && dispensers({ site: oneSite || site, status: 'offline' }),
      stopped: oneSite && dispensers({ site: oneSite }),
      falling: only ? sales : oneSite && (() => navigateTo.site(oneSite)),
      never: only && dispensers(),
      catching_up: only && sales,
      refused: only && (() => navigateTo.refusedSales(only.id, only.date)),
      unrecorded: only && (() => alerts({ source: 'server', code: 'UNRECORDED_FUEL' })),
      implausible: () => sales({ flag: 'implausible' }),
      mismatch: () => sales({ flag: 'amount_mismatch' }),
    }[kind];
    return follow ? follow() : navigateTo.allSites({ only: kind, date });
  }

  return { sales, reason };
}

/**
 * Where the Dashboard's figures lead: `openSales(filters)` to just those sales of the day shown, and `openReason` to
 * the things behind a problem or a note. Both are stable, so memoised cards can take them.
 */
export function useLinks(shown) {
  const navigateTo = useNavigateTo();
  const latest = useRef(shown);
  useEffect(() => {
    latest.current = shown;
  });
  return useMemo(
    () => ({
      openSales: (filters) => linksFor(navigateTo, latest.current).sales(filters),
      openReason: (reason) => linksFor(navigateTo, latest.current).reason(reason),
    }),
    [navigateTo],
  );
}
