import { useDispatch, useSelector } from 'react-redux';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { dashboardDateChosen } from '../../store/activity';
import { endpoints } from '../../store/endpoints';
import { dashboardSiteChosen } from '../../store/session';
import { dateOf, formatDate, formatSpan, formatWeekday, wallTime } from '../../utils/times';
import { knownDashboard } from './fallbacks';

const SITES_SHOWN = 5;

const isOver = (reading, now) => now >= Date.parse(reading?.dayEndsAt);

/** Names a reading's day unless it is today: a `date` that was asked for, or one that midnight has passed by. */
export function useDateLabel(date, reading) {
  const now = useServerNow();
  if (date) return date.slice(0, 4) === wallTime(now).slice(0, 4) ? formatWeekday(date) : formatDate(date);
  return isOver(reading, now) ? formatSpan(reading.dates[0], reading.dates.at(-1), formatWeekday) : null;
}

/** The Dashboard's reading for the remembered site, and for `date`, which is undefined for today. */
export function useDashboard() {
  const dispatch = useDispatch();
  const site = useSelector((state) => state.session.dashboardSite);
  const sort = useSelector((state) => state.session.siteSort);
  const date = useSelector((state) => state.activity.dashboardDate);
  const live = useLiveQuery(
    endpoints.dashboard,
    { siteId: site?.id, date, sort, limit: SITES_SHOWN },
    { fallback: knownDashboard },
  );
  const now = useServerNow();
  return {
    live,
    site,
    date,
    today: (!isOver(live.data, now) && live.data?.today) || dateOf(wallTime(now)),
    dateLabel: useDateLabel(date, live.data),
    chooseSite: (chosen) => dispatch(dashboardSiteChosen(chosen)),
    chooseDate: (chosen) => dispatch(dashboardDateChosen(chosen)),
  };
}
