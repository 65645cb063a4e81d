import { setTimeout as sleep } from 'node:timers/promises';
import { startServer } from '../../../server/start.js';
import { clientOf } from './client.js';
import { scratchDatabase } from './database.js';
import { START } from './events.js';

export const ADMIN = { email: 'admin@example.com', password: 'first administrator' };
export const PASSWORD = 'forecourt pass';
export const NOZZLES = [
  { number: 1, grade: 'Diesel', unitPrice: '1.850' },
  { number: 2, grade: 'Unleaded', unitPrice: '1.950' },
];

/** A real server on its own database, with a clock that moves only when told to. */
export class TestServer {
  time = Date.parse(START);
  #users = 0;
  #unnamedSites = 0;

  async start(settings) {
    this.settings = { now: () => this.time, admin: ADMIN, timedJobs: false, ...this.settings, ...settings };
    Object.assign(this, await startServer(this.settings));
    this.nobody = clientOf(this);
    this.admin ??= await this.signIn(ADMIN);
    return this;
  }

  async restart() {
    await this.close();
    await this.start();
  }

  advance(seconds) {
    this.time += seconds * 1000;
  }

  /** Jumps to any time, and signs the administrator in there. */
  async travelTo(time) {
    this.time = Date.parse(time);
    this.admin = await this.signIn(ADMIN);
  }

  async signIn({ email, password = PASSWORD }) {
    const { token, user } = await this.nobody.post('/auth/sign-in', { email, password });
    return { ...clientOf(this, token), id: user.id, email: user.email };
  }

  invite(fields) {
    return this.admin.post('/users', { email: `user${(this.#users += 1)}@example.com`, role: 'operator', ...fields });
  }

  async addUser(sites, fields) {
    const { user, code } = await this.invite({ siteIds: sites.map(({ id }) => id), ...fields });
    await this.nobody.post('/auth/redeem', { email: user.email, code, password: PASSWORD });
    return this.signIn(user);
  }

  /** Archives every site, and frees its name for the next test. */
  async retireSites() {
    this.#unnamedSites = 0;
    const retired = this.db.raw(`'Retired ' || id`);
    await this.db('sites').update({ archived: true, name: retired, sortName: retired });
  }

  #nextSiteName() {
    this.#unnamedSites += 1;
    return this.#unnamedSites === 1 ? 'Harbour Road' : `Harbour Road ${this.#unnamedSites}`;
  }

  async addSite({ pumps = [1], name = this.#nextSiteName(), ...fields } = {}) {
    const site = await this.admin.post('/sites', { name, timeZone: 'UTC', currency: 'EUR', ...fields });
    const siteId = site.id;
    const gateway = clientOf(this, (await this.admin.post(`/sites/${siteId}/gateway-key`)).key);
    const pumpIds = {};
    const addPump = async (pumpNumber, more) => {
      const body = { siteId, name: `Pump ${pumpNumber}`, pumpNumber, nozzles: NOZZLES, ...more };
      const dispenser = await this.admin.post('/dispensers', body);
      pumpIds[pumpNumber] = dispenser.id;
      return dispenser;
    };
    for (const pump of pumps) await addPump(pump);

    const results = async (...events) => (await gateway.post('/gateway/events', { events })).results;
    const read = (path) => (query) => this.admin.get(path, { siteId, ...query });
    return {
      ...site,
      gateway,
      pumpIds,
      addPump,
      results,
      send: async (...events) => (await results(...events)).map(({ status }) => status),
      edit: (changes) => this.admin.patch(`/sites/${siteId}`, changes),
      pump: (number = 1) => this.admin.get(`/dispensers/${pumpIds[number]}`),
      dashboard: read('/dashboard'),
      row: async () => (await read('/dashboard')()).sites[0],
      sales: async (query) => (await read('/transactions')(query)).items,
      alerts: async (query) => (await read('/alerts')(query)).items,
      refusedSales: (query) => this.admin.get(`/sites/${siteId}/refused-sales`, query),
    };
  }

  async finished({ id }, user = this.admin) {
    for (;;) {
      const report = await user.get(`/reports/${id}`);
      if (['ready', 'failed'].includes(report.state)) return report;
      await sleep(25);
    }
  }

  async report(fields, user = this.admin) {
    const today = { type: 'sales_summary', from: '2026-06-10', to: '2026-06-10' };
    return this.finished(await user.post('/reports', { ...today, ...fields }), user);
  }
}

/** One server for a file or `describe`. Each test starts at START, with earlier tests' sites archived. */
export function testServer(settings) {
  const server = new TestServer();
  let database;
  beforeAll(async () => {
    database = await scratchDatabase();
    await server.start({ ...database.location, ...settings });
  });
  afterEach(async () => {
    server.time = Date.parse(START);
    await server.retireSites();
  });
  afterAll(async () => {
    await server.close();
    await database.remove();
  });
  return server;
}
