import { pluralize } from '../../utils/figures';
import { formatSpan } from '../../utils/times';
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
