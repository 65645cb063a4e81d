import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { conflict, forbidden, found, tooMany } from '../errors.js';
import { audit } from '../models/audit.js';
import { countUnfinishedBy, findReport, findReportFile, insertReport, pageOfReports } from '../models/reports.js';
import { scopeOf } from '../models/scope.js';
import { listView } from '../views/lists.js';
import { fileNameOf, listedReportView, reportView } from '../views/reports.js';
import { withSnapshot, withTransaction } from './helpers.js';

const MAX_UNFINISHED = 20;

async function checkedReport({ db, user, id }) {
  const report = await findReport(db, id, await scopeOf(db, user));
  if (report) return report;
  found(await findReport(db, id), 'report');
  throw forbidden("This report covers a site that you don't have access to");
}

const queue = withTransaction(async (call) => {
  const { db, user, input, now } = call;
  const scope = await scopeOf(db, user, input.siteId, { history: true });
  if ((await countUnfinishedBy(db, user.id)) >= MAX_UNFINISHED) {
    throw tooMany(`You have ${MAX_UNFINISHED} reports waiting. Try again when one is ready.`);
  }
  const report = await findReport(db, await insertReport(db, { ...input, createdBy: user.id, createdAt: now }, scope));
  await audit(call, 'report', report.id, { ...input, siteName: report.siteName, siteCount: report.siteCount });
  return report;
});

export async function create(call) {
  const report = await queue(call);
  call.reportRunner.wake();
  return reportView(report);
}

export const list = withSnapshot(async ({ db, user, input }) =>
  listView(await pageOfReports(db, await scopeOf(db, user), input.page), listedReportView),
);

export const show = async (call) => reportView(await checkedReport(call));

export async function download(call) {
  const report = await checkedReport(call);
  const file = await findReportFile(call.db, report.id);
  if (!file) throw conflict('not_ready', 'This report has no file yet');
  await pipeline(createGunzip().end(file.gzippedCsv), call.response.attachment(fileNameOf(report)));
}
