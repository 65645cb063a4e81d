import { v7 as uuid } from 'uuid';
import { countOf, inTransaction, pageOf, saveRows } from '../database/sql.js';
import { siteIdsWithin } from './scope.js';
import { listAllSites } from './sites.js';

const UNFINISHED = ['queued', 'running'];

/** The reports all of whose sites are in a user's whole scope. Administrators see every one. */
function reportsWithin(db, scope) {
  const covered = () => db('report_sites').where('reportId', db.ref('reports.id'));
  const query = db('reports')
    .leftJoin('sites as chosen', 'chosen.id', 'reports.siteId')
    .select('reports.*', { siteName: 'chosen.name', siteCount: covered().count('*') });
  if (!scope.operatorId) return query;
  return query.whereExists(covered()).whereNotExists(covered().whereNotIn('siteId', siteIdsWithin(db, scope)));
}

export const findReport = (db, id, scope = {}) => reportsWithin(db, scope).where('reports.id', id).first();

export const pageOfReports = (db, scope, page) => pageOf(reportsWithin(db, scope).orderBy('seq', 'desc'), page);

export const findReportFile = (db, reportId) => db('report_files').where({ reportId }).first();

export const sitesOfReport = (db, reportId) =>
  listAllSites(db).whereIn('id', db('report_sites').select('siteId').where({ reportId }));

export const countUnfinishedBy = (db, createdBy) =>
  countOf(db('reports').where({ createdBy }).whereIn('state', UNFINISHED));

/** Queues a report on the sites that are in the scope now. */
export async function insertReport(db, fields, scope) {
  const reportId = uuid();
  await db('reports').insert({ id: reportId, state: 'queued', ...fields });
  const sites = await siteIdsWithin(db, scope);
  await saveRows(
    db,
    'report_sites',
    sites.map(({ id }) => ({ reportId, siteId: id })),
  );
  return reportId;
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
    if (!(await updateClaimed(trx, report, { state: 'ready', summary: JSON.stringify(summary) }))) return;
    await trx('report_files').insert({ reportId: report.id, gzippedCsv: Buffer.from(gzippedCsv) });
  });
