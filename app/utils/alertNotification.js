import { SEVERITIES } from '../constants/labels';
import { pluralize } from './figures';
import { joinWithDots, placeOf } from './words';

export const SIGNED_OUT = {
  id: 'signed-out',
  title: 'You have been signed out',
  body: 'No alerts will reach you here until you sign in again.',
  data: {},
};

const hasCleared = ({ state }) => state === 'resolved';

// A silent gateway or an offline pump is only a warning, but it hides any critical alert behind it.
const isWanted = ({ severity, urgent }, alertPrefs) => alertPrefs[severity] || (urgent && alertPrefs.critical);

const countSites = (alerts) => new Set(alerts.map(({ siteId }) => siteId)).size;

function wordsForOne(alert) {
  const { word } = SEVERITIES[alert.severity];
  return {
    title: `${word}${hasCleared(alert) ? ', now cleared' : ''}: ${alert.message}`,
    body: joinWithDots(...placeOf(alert)),
  };
}

function wordsForSeveral(alerts) {
  const critical = alerts.filter(({ severity }) => severity === 'critical').length;
  const cleared = alerts.filter(hasCleared).length;
  const sites = countSites(alerts);
  return {
    title: pluralize(alerts.length, 'new alert'),
    body: joinWithDots(
      critical && `${critical} critical`,
      cleared && `${cleared} now cleared`,
      sites === 1 ? alerts[0].siteName : pluralize(sites, 'site'),
    ),
  };
}

/** Where a tap leads: `{ dispenserId }`, or the route params of Alerts. */
function destinationOf(alerts) {
  const [{ dispenserId, siteId, siteName }] = alerts;
  if (alerts.length === 1 && dispenserId) return { dispenserId };
  return {
    ...(countSites(alerts) === 1 && { siteId, siteName }),
    ...(alerts.every(hasCleared) && { clearedUnseen: 'true' }),
  };
}

/** The one notification for a burst from the feed, or null if the user's toggles leave none. */
export function notificationFor(burst, alertPrefs) {
  const alerts = burst.alerts.filter((alert) => isWanted(alert, alertPrefs));
  if (alerts.length === 0) return null;
  const words = alerts.length === 1 ? wordsForOne(alerts[0]) : wordsForSeveral(alerts);
  return { id: `alerts-${burst.cursor}`, ...words, data: destinationOf(alerts) };
}
