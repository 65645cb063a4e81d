import { compareSeverity } from '../rules/alerts.js';
import { localIsoTime } from '../rules/time.js';

const MOST_LISTED = 50;
const LONGEST_SUBJECT = 150;

const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ');

const siteTime = ({ timeZone }, time) => localIsoTime(timeZone, time).slice(0, 16).replace('T', ' ');

function headlineOf({ severity, state, siteName, dispenserName, pumpNumber, message }) {
  const place = [dispenserName ?? (pumpNumber && `Pump ${pumpNumber}`), siteName].filter(Boolean).join(' at ');
  return oneLine(
    `${severity === 'critical' ? 'Critical' : 'Warning'}${state === 'resolved' ? ', cleared' : ''}: ${place}: ${message}`,
  );
}

function paragraphOf(alert) {
  const cleared = alert.resolvedAt === null ? '' : `, cleared ${siteTime(alert, alert.resolvedAt)}`;
  return `${headlineOf(alert)}\n${oneLine(alert.code)}, raised ${siteTime(alert, alert.raisedAt)}${cleared} (time at the site)`;
}

/** One message for a burst of alerts from `alertsToMail`, the worst first. */
export function alertMailView(alerts) {
  const listed = alerts.toSorted((a, b) => compareSeverity(b, a)).slice(0, MOST_LISTED);
  const headline = [...headlineOf(listed[0])].slice(0, LONGEST_SUBJECT).join('');
  const more = alerts.length > MOST_LISTED ? [`${alerts.length - MOST_LISTED} more are in the app.`] : [];
  const footer = 'Open Fuel Pump Monitoring to acknowledge alerts. You can turn these messages off in its Settings.';
  return {
    to: alerts[0].email,
    subject: alerts.length === 1 ? headline : `${alerts.length} alerts. ${headline}`,
    text: [...listed.map(paragraphOf), ...more, footer].join('\n\n'),
  };
}
