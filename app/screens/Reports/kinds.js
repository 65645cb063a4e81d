import { pluralize } from '../../utils/figures';
import { addDays, formatClock, formatDate, formatSpan, wallTime } from '../../utils/times';
import { joinWithDots } from '../../utils/words';

export const REPORT_TYPES = {
  sales_summary: { word: 'Sales summary', icon: 'trending-up' },
  dispenser_uptime: { word: 'Dispenser uptime', icon: 'activity' },
  alert_summary: { word: 'Alert summary', icon: 'bell' },
};

export const REPORT_STATES = {
  queued: { word: 'Queued', icon: 'clock', tone: 'grey' },
  running: { word: 'Running', icon: 'loader', tone: 'blue' },
  ready: { word: 'Ready', icon: 'check', tone: 'green' },
  failed: { word: 'Failed', icon: 'x', tone: 'red' },
};

export const coverageOf = ({ siteName, siteCount, from, to }) =>
  joinWithDots(siteName ?? pluralize(siteCount, 'site'), formatSpan(from, to));

export const originOf = ({ createdAt, createdByEmail }) =>
  `Made ${formatDate(wallTime(createdAt))}, ${formatClock(wallTime(createdAt))} by ${createdByEmail}`;

/** The ranges of dates that can be chosen with one tap. */
export function periodsAt(today) {
  const yesterday = addDays(today, -1);
  const endOfLastMonth = addDays(`${today.slice(0, 7)}-01`, -1);
  return {
    today: { word: 'Today', from: today, to: today },
    yesterday: { word: 'Yesterday', from: yesterday, to: yesterday },
    lastMonth: { word: 'Last month', from: `${endOfLastMonth.slice(0, 7)}-01`, to: endOfLastMonth },
  };
}
