import { unresolvedAlertsOf } from './alerts.js';
import { latestCommandOf } from './commands.js';
import { nozzlesOf } from './nozzles.js';
import { latestSalesOf } from './sales.js';
import { findFlows } from './watch.js';

const LATEST_SALES = 10;

/** A dispenser from `findDispenser`, with the records that its detail shows. */
export const readDispenserDetail = async (db, dispenser) => ({
  dispenser,
  nozzles: await nozzlesOf(db, [dispenser.id]),
  flows: await findFlows(db, dispenser.siteId),
  command: await latestCommandOf(db, dispenser.id),
  alerts: await unresolvedAlertsOf(db, dispenser.id),
  sales: await latestSalesOf(db, dispenser.id, LATEST_SALES),
});
