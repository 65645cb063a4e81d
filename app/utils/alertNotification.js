import { SEVERITIES } from '../constants/labels';
import { pluralize } from './figures';
import { joinWithDots } from './words';

/** The one notification for a burst of alerts, or null if the user's toggles leave none. */
export function notificationFor(burst, alertPrefs) {
  const alerts = burst.filter(({ severity }) => alertPrefs[severity]);
  if (alerts.length === 0) return null;

  const [{ severity, message, dispenserId, dispenserName, siteName }] = alerts;
  if (alerts.length === 1) {
    return {
      title: `${SEVERITIES[severity].word}: ${message}`,
      body: joinWithDots(dispenserName, siteName),
      data: { dispenserId },
    };
  }

  const critical = alerts.filter((alert) => alert.severity === 'critical').length;
  const sites = new Set(alerts.map((alert) => alert.siteId)).size;
  return {
    title: pluralize(alerts.length, 'new alert'),
    body: joinWithDots(critical && `${critical} critical`, sites === 1 ? siteName : pluralize(sites, 'site')),
    data: {},
  };
}
