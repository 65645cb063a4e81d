// A database as release 0.1.0 left it. Nothing here uses the server's models, which move on.
import { createHash, randomUUID } from 'node:crypto';
import { hashSync } from 'bcryptjs';
import { DateTime } from 'luxon';
import { migrate, openDatabase } from '../../../server/database/index.js';
import { scratchDatabase } from './database.js';
import { START } from './events.js';
import { ADMIN, TestServer } from './server.js';

const RELEASED_MIGRATIONS = ['001-sites', '002-accounts', '003-sales', '004-operations'];
const NOW = Date.parse(START);
const DAY = 86_400_000;

// For the columns that a test leaves out. `n` counts the rows inserted so far.
const DEFAULTS = {
  sites: (n, { name = `Site ${n}` }) => ({ name, sortName: name.toUpperCase(), timeZone: 'UTC', currency: 'EUR' }),
  dispensers: (_n, { pumpNumber = 1 }) => ({
    pumpNumber,
    name: `Pump ${pumpNumber}`,
    searchName: `PUMP${pumpNumber}`,
    createdAt: NOW - 30 * DAY,
  }),
  nozzles: () => ({ number: 1, grade: 'Diesel', unitPrice: 1850 }),
  sales: (n, { volume = 20_000, unitPrice = 1850 }) => ({
    seq: n,
    externalId: `released-${n}`,
    pump: 1,
    nozzleNumber: 1,
    grade: 'Diesel',
    volume,
    unitPrice,
    amount: Math.round((volume * unitPrice) / 10_000),
    endedAt: NOW,
    status: 'completed',
  }),
  alerts: (n) => ({ seq: n, code: 'LEAK', severity: 'critical', state: 'open', message: 'Leak', raisedAt: NOW }),
  refused_sales: (n) => ({ fingerprint: `${n}`, reason: 'Refused', awaitsPump: false, event: '{}', receivedAt: NOW }),
  commands: () => ({ type: 'lock', state: 'pending', issuedAt: NOW }),
  reports: () => ({ type: 'sales_summary', from: '2026-06-10', to: '2026-06-10', state: 'ready', createdAt: NOW }),
  audit_events: () => ({ detail: '{}', at: NOW }),
  users: (n) => ({
    email: `released${n}@example.com`,
    role: 'operator',
    alertPrefs: '{"info":false,"warning":false,"critical":true}',
    createdAt: NOW - 30 * DAY,
  }),
};

/** Creates the tables of release 0.1.0 in an empty database. */
export const createReleasedTables = (db) => migrate(db, { names: RELEASED_MIGRATIONS });

/** The running totals that release 0.1.0 kept of these sales and refusals, by table. */
function totalsOf(sites, sales, refusals) {
  const tables = { site_days: new Map(), grade_days: new Map(), site_grades: new Map() };
  function rowIn(table, key, zeros) {
    const id = JSON.stringify(key);
    return tables[table].get(id) ?? tables[table].set(id, { ...key, ...zeros }).get(id);
  }
  const zeros = { listed: 0, sales: 0, volume: 0, amount: 0, gatewayAmount: 0 };
  const siteDay = (key) => rowIn('site_days', key, { ...zeros, mismatches: 0, refused: 0, hours: Array(24).fill(0) });
  const localTime = (siteId, at) => DateTime.fromMillis(at, { zone: sites.find(({ id }) => id === siteId).timeZone });

  for (const { siteId, grade, endedAt, status, volume, unitPrice, amount, gatewayAmount } of sales) {
    const local = localTime(siteId, endedAt);
    const date = local.toISODate();
    const [day, gradeDay] = [siteDay({ siteId, date }), rowIn('grade_days', { siteId, date, grade }, zeros)];
    for (const row of [day, gradeDay, rowIn('site_grades', { siteId, grade }, { listed: 0 })]) row.listed += 1;
    if (status === 'voided') continue;
    const counted = { sales: 1, volume, amount, gatewayAmount: gatewayAmount ?? amount * 10 };
    for (const row of [day, gradeDay]) for (const name in counted) row[name] += counted[name];
    day.hours[local.hour] += volume;
    if (Math.abs(counted.gatewayAmount - amount * 10) > 10 + unitPrice / 100) day.mismatches += 1;
  }
  for (const { siteId, receivedAt } of refusals) {
    siteDay({ siteId, date: localTime(siteId, receivedAt).toISODate() }).refused += 1;
  }
  for (const day of tables.site_days.values()) day.hours = JSON.stringify(day.hours);
  for (const day of [...tables.site_days.values(), ...tables.grade_days.values()]) {
    Object.assign(day, { amount: String(day.amount), gatewayAmount: String(day.gatewayAmount) });
  }
  return tables;
}

async function storeTotalsAndCounters(db) {
  const totals = totalsOf(await db('sites'), await db('sales'), await db('refused_sales'));
  for (const [table, rows] of Object.entries(totals)) await db.batchInsert(table, [...rows.values()], 500);
  for (const name of ['sales', 'alerts']) {
    await db('counters')
      .where({ name })
      .update({ value: db(name).select(db.raw('coalesce(max(seq), 0)')) });
  }
}

/**
 * One server for a file or `describe`, started on a database of the released format that `fill` has filled.
 * `insert(table, row)` fills in the columns left out and gives the row. The running totals and counters are worked
 * out from the sales. `adminId` is the user behind `server.admin`, and a site's `key` is its gateway's.
 *
 *     const server = upgradedServer(async ({ insert }) => {
 *       const site = await insert('sites');
 *       const pump = await insert('dispensers', { siteId: site.id });
 *       await insert('sales', { siteId: site.id, dispenserId: pump.id, grade: 'DIESEL' });
 *     });
 */
export function upgradedServer(fill, settings) {
  const server = new TestServer();
  let database;
  let inserted = 0;

  beforeAll(async () => {
    database = await scratchDatabase();
    const db = openDatabase(database.location);
    async function insert(table, fields = {}) {
      const defaults = DEFAULTS[table] && { id: randomUUID(), ...DEFAULTS[table]((inserted += 1), fields) };
      const row = { ...defaults, ...fields };
      const key = table === 'sites' ? `gw_${row.id}` : undefined;
      await db(table).insert(key ? { gatewayKeyHash: createHash('sha256').update(key).digest('hex'), ...row } : row);
      return key ? { ...row, key } : row;
    }
    try {
      await createReleasedTables(db);
      const passwordHash = hashSync(ADMIN.password, 4);
      const admin = await insert('users', { email: ADMIN.email, passwordHash, role: 'admin', canControl: true });
      await fill({ db, insert, adminId: admin.id });
      await storeTotalsAndCounters(db);
    } finally {
      await db.destroy();
    }
    await server.start({ ...database.location, ...settings });
  });
  afterAll(async () => {
    await server.close?.();
    await database.remove();
  });
  return server;
}
