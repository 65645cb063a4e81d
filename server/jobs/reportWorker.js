import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { stringify } from 'csv-stringify/sync';
import { isOutage, openDatabase } from '../database/index.js';
import { inSnapshot } from '../database/transactions.js';
import { sitesOfReport } from '../models/reports.js';
import { alertSummary } from './reports/alertSummary.js';
import { dispenserUptime } from './reports/dispenserUptime.js';
import { salesSummary } from './reports/salesSummary.js';

// Each yields its CSV rows a site at a time, so that memory stays level, and then returns its summary.
const REPORTS = { sales_summary: salesSummary, dispenser_uptime: dispenserUptime, alert_summary: alertSummary };

// With the byte-order mark a spreadsheet reads UTF-8, and with the escape it takes no name for a formula.
const BYTE_ORDER_MARK = '\ufeff';
const CSV = { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n;\t]/ };

async function build(db, { report, now, stopFlag }) {
  const sites = await sitesOfReport(db, report);
  const parts = REPORTS[report.type]({ db, sites, from: report.from, to: report.to, now });
  let part;
  async function* csv() {
    yield BYTE_ORDER_MARK;
    while (!stopFlag[0] && !(part = await parts.next()).done) yield stringify(part.value, CSV);
  }
  const gzippedCsv = await pipeline(csv, createGzip(), buffer);
  return part?.done ? { summary: part.value, gzippedCsv } : null;
}

/** Gives a report's summary and file, or null if the server is stopping or the database is unavailable. */
export default async function runReport({ location, ...task }) {
  const db = openDatabase(location);
  try {
    return await inSnapshot(db, (trx) => build(trx, task));
  } catch (error) {
    if (isOutage(error)) return null;
    throw error;
  } finally {
    await db.destroy();
  }
}
