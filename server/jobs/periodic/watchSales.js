// Raises and resolves NO_SALES, GRADE_NO_SALES, SLOW_FLOW and UNRECORDED_FUEL. A site is looked at only when enough
// sales or time have passed for the answer to change, and its sales are read without its lock.
import { gradeNamesOn } from '../../models/grades.js';
import { replaceMeterGaps } from '../../models/meterGaps.js';
import { nozzlesAt } from '../../models/nozzles.js';
import { updateSite } from '../../models/sites.js';
import {
  applyFindings,
  dropCheckpoint,
  findCheckpoint,
  saveWatch,
  sitesDueAWatch,
  unresolvedServerAlerts,
} from '../../models/watch.js';
import { DAY, MINUTE } from '../../rules/time.js';
import { withPresentExcuses } from '../../rules/watch/excuses.js';
import { SALES_CODES, WEEK } from '../../rules/watch/findings.js';
import { flowRates } from '../../rules/watch/flows.js';
import { HISTORY_MS, judgeHabits } from '../../rules/watch/habits.js';
import { dueGaps } from '../../rules/watch/meters.js';
import { underSiteLock, watchEachSite } from '../watch/eachSite.js';
import { isOutdated, learnHabits } from '../watch/learn.js';

const LEASE_MS = MINUTE;
const SALES_WHILE_CLAIMED = 1_000_000;

export const everyMs = 2000;

/** Takes a site that is still due, so that no other server does until the lease ends. */
async function claim(trx, site, now) {
  if (!(await sitesDueAWatch(trx, now).where({ id: site.id }).first('id'))) return null;
  const stored = await findCheckpoint(trx, site.id);
  const outdated = stored && isOutdated(stored, site, now);
  if (outdated) await dropCheckpoint(trx, site.id);
  const lease = { salesUntilWatch: SALES_WHILE_CLAIMED, watchAgainAt: now + LEASE_MS, oldestNewSaleAt: null };
  return { site: await updateSite(trx, site.id, lease), checkpoint: outdated ? null : stored };
}

async function judge(db, { site, checkpoint: stored }, now) {
  const { habits, dispensers, checkpoint } = await learnHabits(db, site.id, stored, now);
  const nozzles = await nozzlesAt(db, site.id);
  const verdict = judgeHabits(habits, {
    site,
    now,
    dispensers: withPresentExcuses(dispensers, now),
    nozzles: nozzles.map(({ dispenserId, number }) => ({ dispenserId, nozzleNumber: number })),
    gradeNames: gradeNamesOn(nozzles),
  });
  return { ...verdict, checkpoint, flows: flowRates(habits.flows), gaps: dueGaps(habits.meters, now) };
}

async function store(trx, site, verdict, now) {
  // An edit, or another server once the lease ran out, has asked for a newer look.
  if (site.watchAgainAt !== now + LEASE_MS) return false;

  await saveWatch(trx, site.id, verdict);
  // The history's first days lack the readings before them, so the gaps stored for those are left alone.
  await replaceMeterGaps(trx, site.id, verdict.gaps, now - HISTORY_MS + WEEK);
  const raised = await applyFindings(
    trx,
    { siteId: site.id, codes: SALES_CODES, now },
    site.archived ? [] : verdict.findings,
  );

  // While an alert is open, the very next sale may end its cause.
  const alerting = await unresolvedServerAlerts(trx, SALES_CODES).where({ siteId: site.id }).first('id');
  const salesMeanwhile = SALES_WHILE_CLAIMED - site.salesUntilWatch;
  await updateSite(trx, site.id, {
    salesUntilWatch: (alerting ? 1 : verdict.salesUntilChange) - salesMeanwhile,
    watchAgainAt: Math.min(verdict.changesAt, salesMeanwhile > 0 ? site.watchAgainAt : now + DAY),
  });
  return raised;
}

export async function run(services) {
  const { db, clock } = services;
  await watchEachSite(services, await sitesDueAWatch(db, clock()).pluck('id'), async (siteId) => {
    const now = clock();
    const claimed = await underSiteLock(db, siteId, (trx, site) => claim(trx, site, now));
    if (!claimed) return false;
    const verdict = await judge(db, claimed, now);
    return underSiteLock(db, siteId, (trx, site) => store(trx, site, verdict, now));
  });
}
