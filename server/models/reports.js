import { v7 as uuid } from 'uuid';
import { countOf, inList, pageOf } from '../database/sql.js';
import { inTransaction } from '../database/transactions.js';
import { listAllSites } from './sites.js';
import { inSiteSetsWithin, saveSiteSet } from './siteSets.js';

const UNFINISHED = ['queued', 'running'];

/** A condition for the reports all of whose sites are in a user's whole scope. Administrators see every one. */
const visibleIn = (db, scope) => (scope.operatorId ? inSiteSetsWithin(db, scope) : {});

const described = (db) =>
  db('reports')
    .join('users', 'users.id', 'reports.createdBy')
    .join('site_sets', 'site_sets.id', 'reports.siteSetId')
    .leftJoin('sites as onlySite', 'onlySite.id', 'site_sets.onlySiteId')
    .select('reports.*', 'siteCount', { siteName: 'onlySite.name', createdByEmail: 'users.email' });

export const findReport = async (db, id, scope = {}) =>
  described(db)
    .leftJoin('report_summaries', 'reportId', 'reports.id')
    .where('reports.id', id)
    .where(await visibleIn(db, scope))
    .first('summary');

export async function pageOfReports(db, scope, page) {
  const visible = db('reports').where(await visibleIn(db, scope));
  const { items: numbers, total } = await pageOf(visible.select('seq').orderBy('seq', 'desc'), page);
  const onPage = inList(
    db,
    'reports.seq',
    numbers.map(({ seq }) => seq),
  );
  return { items: await described(db).where(onPage).orderBy('reports.seq', 'desc'), total };
}

export const findReportFile = (db, reportId) => db('report_files').where({ reportId }).first();

export const sitesOfReport = (db, { siteSetId }) =>
  listAllSites(db).whereIn('id', db('site_set_members').select('siteId').where({ siteSetId }));

export const countUnfinishedBy = (db, createdBy) =>
  countOf(db('reports').where({ createdBy }).whereIn('state', UNFINISHED));

/** Queues a report on the sites that are in the scope now. */
export async function insertReport(db, fields, scope) {
  const id = uuid();
  await db('reports').insert({ id, state: 'queued', siteSetId: await saveSiteSet(db, scope), ...fields });
  return id;
}

// Each claim raises `attempt`, so a server whose lease was taken over can no longer change the report.
const asClaimed = (db, { id, attempt }) => db('reports').where({ id, attempt }).whereIn('state', UNFINISHED);

/** Takes the oldest report that no live server is running, if there is one. */
export async function claimReport(db, now, leaseEndsAt) {
  const unleased = (query) => query.where('leaseEndsAt', '<', now);
  const next = await db('reports').whereIn('state', UNFINISHED).modify(unleased).orderBy('seq').first();
  if (!next) return null;
  const claim = { state: 'running', attempt: next.attempt + 1, leaseEndsAt };
  const [claimed] = await asClaimed(db, next).modify(unleased).update(claim, '*');
  return claimed ?? claimReport(db, now, leaseEndsAt);
}

export const updateClaimed = (db, report, changes) => asClaimed(db, report).update(changes);

export const finishReport = (db, report, { summary, gzippedCsv }) =>
  inTransaction(db, async (trx) => {
    if (!(await updateClaimed(trx, report, { state: 'ready' }))) return;
    await trx('report_summaries').insert({ reportId: report.id, summary: JSON.stringify(summary) });
    await trx('report_files').insert({ reportId: report.id, gzippedCsv: Buffer.from(gzippedCsv) });
  });
