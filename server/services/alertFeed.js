import { numberDueAlerts } from '../models/alertFeed.js';
import { loggable } from './logging.js';
import { ALERTS } from './wakeups.js';

/**
 * Adds committed alerts to the feed and wakes its readers. It never fails, since the alerts are already stored and the
 * job `alertFeed` tries again.
 */
export async function publishAlerts({ db, clock, wakeups, logger }) {
  try {
    if ((await numberDueAlerts(db, clock())) > 0) wakeups.announce(ALERTS);
  } catch (error) {
    logger.warn(loggable(error), 'Alerts could not be added to the feed yet');
  }
}
