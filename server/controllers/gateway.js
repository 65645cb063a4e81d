import { inTransaction } from '../database/transactions.js';
import { applyEvents } from '../ingest/index.js';
import { timeOutOverdue, unansweredCommandsAt } from '../models/commands.js';
import { dispensersAt } from '../models/dispensers.js';
import { nozzlesOf } from '../models/nozzles.js';
import { hasRealSales } from '../models/sales.js';
import { findSite, lockSite, noteGatewayCall } from '../models/sites.js';
import { backlogReachedBy } from '../rules/backlog.js';
import { isOverdue } from '../rules/commands.js';
import { callingSinceAfter, clockRunAfter } from '../rules/watch/contact.js';
import { watchScheduleAfter } from '../rules/watch/habits.js';
import { readEvent } from '../schemas/events.js';
import { publishAlerts } from '../services/alertFeed.js';
import { commandsAt } from '../services/wakeups.js';
import { gatewayCommandView } from '../views/commands.js';
import { gatewaySiteView } from '../views/sites.js';
import { withSnapshot } from './helpers.js';

// These describe only the present, and the next heartbeat says it again, so they need not wait for the disk.
const TRANSIENT_TYPES = ['heartbeat', 'sale-start'];

export async function postEvents(call) {
  const { db, siteId, timeZone, input, now } = call;
  const events = input.events.map((raw) => readEvent(raw, { timeZone, now }));
  async function store(trx) {
    const site = await lockSite(trx, siteId);
    const outcome = await applyEvents({ db: trx, site, now }, events);
    await noteGatewayCall(trx, {
      id: siteId,
      lastGatewayAt: now,
      backlogReachedAt: backlogReachedBy(events, now),
      callingSince: callingSinceAfter(site, events, now),
      ...clockRunAfter(site, outcome.addedSales, now),
      ...watchScheduleAfter(site, outcome.addedSales, now),
    });
    return outcome;
  }
  const durable = events.some(({ type }) => !TRANSIENT_TYPES.includes(type));
  const storing = durable ? call.writeHealth.track(inTransaction(db, store)) : call.groupCommit(siteId, store);
  const { results, raisedAlert } = await storing;
  if (raisedAlert) await publishAlerts(call);
  return { results };
}

export const pollCommands = ({ db, siteId, input, clock, response, wakeups, identify }) =>
  wakeups.hold({ topic: commandsAt(siteId), callerId: siteId, seconds: input.wait, response }, async (woken) => {
    if (woken) await identify();
    const commands = await unansweredCommandsAt(db, { siteId });
    const now = clock();
    await timeOutOverdue(db, commands, now);
    return {
      items: commands.filter((command) => !isOverdue(command, now)).map((command) => gatewayCommandView(command, now)),
    };
  });

export const showSite = withSnapshot(async ({ db, siteId }) => {
  const dispensers = await dispensersAt(db, siteId);
  const dispenserIds = dispensers.map(({ id }) => id);
  const site = { ...(await findSite(db, siteId)), hasRealSales: await hasRealSales(db, siteId) };
  return gatewaySiteView(site, dispensers, await nozzlesOf(db, dispenserIds));
});
