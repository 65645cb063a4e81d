import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { endpoints } from '../../store/endpoints';
import { dashboardSiteChosen } from '../../store/session';
import { formatDay, formatSpan } from '../../utils/times';

function dateLabelOf(reading, now) {
  if (!reading?.dayEndsAt || now < Date.parse(reading.dayEndsAt)) return null;
  const dates = reading.sites.map((site) => site.date).sort();
  return formatSpan(dates[0], dates.at(-1), formatDay);
}

/** The Dashboard's reading for the remembered site. `dateLabel` names its date once a site's midnight has passed it by. */
export function useDashboard() {
  const dispatch = useDispatch();
  const site = useSelector((state) => state.session.dashboardSite);
  const live = useLiveQuery(endpoints.dashboard, { siteId: site?.id });
  const chooseSite = useCallback((chosen) => dispatch(dashboardSiteChosen(chosen)), [dispatch]);
  return { live, site, chooseSite, dateLabel: dateLabelOf(live.data, useServerNow()) };
}
