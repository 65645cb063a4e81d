import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import supertest from 'supertest';
import { issueAdminCode } from '../../server/services/administrators.js';
import { startServer } from '../../server/start.js';
import { clientOf, promptly } from './support/client.js';
import { scratchDatabase } from './support/database.js';
import { sale } from './support/events.js';
import { ADMIN, testServer } from './support/server.js';

const webDir = await mkdtemp(path.join(tmpdir(), '.fuel-web-'));
await writeFile(path.join(webDir, 'index.html'), '<title>App</title>');
afterAll(() => rm(webDir, { recursive: true }));

const server = testServer({ webDir });

describe('the first administrator', () => {
  let database;
  beforeEach(async () => {
    database = await scratchDatabase();
  });
  afterEach(() => database.remove());

  async function whileRunning(settings, action) {
    const started = await startServer({ ...database.location, ...settings });
    return action(started, clientOf(started)).finally(started.close);
  }

  test('gets a random password, once', async () => {
    const created = await whileRunning({}, async ({ createdAdmin }) => createdAdmin);
    expect(created).toEqual({ email: 'admin@example.com', password: expect.stringMatching(/^\w{20}$/) });
    await whileRunning({ admin: ADMIN }, async ({ createdAdmin, db }, client) => {
      expect(createdAdmin).toBeUndefined();
      expect(await client.status('POST /auth/sign-in', ADMIN)).toBe(401);
      expect(await client.status('POST /auth/sign-in', created)).toBe(200);
      expect(await db('secrets').pluck('value')).not.toEqual(await server.db('secrets').pluck('value'));
    });
  });

  test('is not used up by a start that fails', async () => {
    const start = (settings) => startServer({ ...database.location, ...settings });
    await expect(start({ port: Number(new URL(server.url).port) })).rejects.toMatchObject({ code: 'EADDRINUSE' });
    await expect(start({ admin: { password: 'short' } })).rejects.toThrow('at least 8 characters');
    expect(await whileRunning({ admin: ADMIN }, async ({ createdAdmin }) => createdAdmin)).toEqual(ADMIN);
  });
});

test('a locked-out administrator, and nobody else, gets a code from the server, which is audited', async () => {
  const { email } = await server.addUser([], { role: 'admin' });
  const { code } = await issueAdminCode(server.db, ` ${email.toUpperCase()}`, server.time);
  expect((await server.admin.get('/audit')).items[0]).toMatchObject({ action: 'user_code', userId: null });
  expect(await server.nobody.status('POST /auth/redeem', { email, code, password: 'back in again' })).toBe(204);
  const { user } = await server.invite();
  await expect(issueAdminCode(server.db, user.email)).rejects.toThrow('No active administrator');
});

test('the browser build is served for any screen, and can run over plain HTTP', async () => {
  const { text, headers } = await supertest(server.url).get('/dispensers/1').expect(200);
  expect(text).toBe('<title>App</title>');
  expect(headers['content-security-policy']).toContain("script-src 'self'");
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  await supertest(server.url).get('/missing.js').expect(404);
});

test('an unknown API path is a JSON 404, and no API reply may be stored', async () => {
  expect((await server.admin.call('GET /nothing')).body).toMatchObject({ error: { code: 'not_found' } });
  expect((await server.admin.call('GET /site-options')).headers).toMatchObject({
    'cache-control': 'no-store',
    'content-encoding': 'gzip',
  });
});

test('stopping answers held polls, finishes a request in hand and drops unused connections', async () => {
  const site = await server.addSite();
  const unused = connect(new URL(server.url).port, '127.0.0.1').resume();
  // "100 Continue" shows that the server has a request in hand.
  async function begin(method, endpoint, { token }) {
    const outgoing = request(`${server.url}/api${endpoint}`, {
      method,
      headers: { authorization: `Bearer ${token}`, expect: '100-continue' },
    });
    const reply = once(outgoing, 'response').then(([response]) => json(response));
    if (method === 'GET') outgoing.end();
    await once(outgoing, 'continue');
    return { outgoing, reply };
  }
  const polls = [
    await begin('GET', '/gateway/commands?wait=30', site.gateway),
    await begin('GET', '/alerts/feed?wait=30', server.admin),
  ];
  const post = await begin('POST', '/gateway/events', site.gateway);

  const stopped = Promise.all([server.close(), once(unused, 'close')]);
  for (const { reply } of polls) expect((await promptly(reply)).items).toHaveLength(0);
  post.outgoing.end(JSON.stringify({ events: [sale()] }));
  expect((await post.reply).results[0].status).toBe('accepted');
  await promptly(stopped);
  await server.start();
  expect((await site.row()).sales).toBe(1);
});
