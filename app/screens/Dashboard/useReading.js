import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLive } from '../../hooks/useLive';
import { useServerNow } from '../../hooks/useServerNow';
import { endpoints } from '../../services/endpoints';
import { dashboardSiteChosen } from '../../store/session';
import { formatDay, formatSpan } from '../../utils/times';

function pastDayOf(reading, now) {
  if (!reading?.dayEndsAt || now < Date.parse(reading.dayEndsAt)) return null;
  const dates = reading.sites.map((site) => site.date).sort();
  return formatSpan(dates[0], dates.at(-1), formatDay);
}

/** The Dashboard's reading for the remembered site. `pastDay` names its date once a site's midnight has passed it by. */
export function useReading() {
  const dispatch = useDispatch();
  const site = useSelector((state) => state.session.dashboardSite);
  const live = useLive(endpoints.dashboard, { siteId: site?.id });
  const chooseSite = useCallback((chosen) => dispatch(dashboardSiteChosen(chosen)), [dispatch]);
  return { live, site, chooseSite, pastDay: pastDayOf(live.data, useServerNow()) };
}
