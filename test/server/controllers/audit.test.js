import { issueAdminCode } from '../../../server/services/administrators.js';
import { START } from '../support/events.js';
import { ADMIN, NOZZLES, PASSWORD, testServer } from '../support/server.js';

const logged = [];
const note = (...entry) => logged.push(entry);
const server = testServer({ logger: { error: note, warn: note, debug: note } });

test('each edit is told in words, newest first, and one that changes nothing is left out', async () => {
  const site = await server.addSite();
  const path = `/dispensers/${site.pumpIds[1]}`;
  await site.edit({ name: 'Quay', currency: 'EUR' });
  await server.admin.patch(path, { name: 'Pump 1', nozzles: NOZZLES.toReversed() });
  await server.admin.patch(path, { nozzles: [{ ...NOZZLES[0], unitPrice: 2 }] });
  await server.admin.post(`${path}/commands`, { type: 'unlock' });
  await server.admin.call(`DELETE ${path}`);
  const user = await server.addUser([site], { email: 'operator@example.com' });
  await server.admin.patch(`/users/${user.id}`, { disabled: true, canControl: true });
  await server.report({ siteId: site.id });
  await site.edit({ archived: true });

  const { items } = await server.admin.get('/audit');
  expect(items[0]).toMatchObject({ userId: server.admin.id, userEmail: ADMIN.email, targetId: site.id, at: START });
  expect(items.map(({ summary }) => summary)).toEqual([
    'Archived site Quay',
    'Generated a sales summary for Quay, 2026-06-10 to 2026-06-10',
    'Disabled operator@example.com: control permission from off to on',
    'Set a new password for operator@example.com',
    'Invited operator@example.com as an operator at Quay',
    'Deleted Pump 1 at Quay',
    'Asked to unlock Pump 1 at Quay',
    'Changed Pump 1 at Quay: nozzle 1 from Diesel at 1.850 to Diesel at 2.000; removed nozzle 2, Unleaded at 1.950',
    'Changed site Harbour Road: name from Harbour Road to Quay',
    'Added Pump 1 at Harbour Road',
    'Issued a gateway key for Harbour Road',
    'Created site Harbour Road',
  ]);
  expect(await server.admin.get('/audit', { page: 2 })).toEqual({ items: [], total: 12 });
});

test('sites are named, and a row keeps the email that its user had then', async () => {
  const [quay, mill] = [await server.addSite({ name: 'Quay' }), await server.addSite({ name: 'Mill' })];
  const user = await server.addUser([quay], { email: 'before@example.com' });
  await server.admin.patch(`/users/${user.id}`, { siteIds: [mill.id] });
  await server.admin.patch(`/users/${user.id}`, { email: 'after@example.com' });
  expect((await server.admin.get('/audit')).items.slice(1, 3)).toMatchObject([
    { summary: 'Changed before@example.com: assigned Mill; took away Quay' },
    { action: 'user_password', userEmail: 'before@example.com', actor: 'before@example.com' },
  ]);
});

test('a reset from the command line is credited to it', async () => {
  await issueAdminCode(server.db, ADMIN.email, server.time);
  expect((await server.admin.get('/audit')).items[0].actor).toBe("The server's command line");
});

async function withoutAuditTable(action) {
  await server.db.schema.renameTable('audit_events', 'set_aside');
  return action().finally(() => server.db.schema.renameTable('set_aside', 'audit_events'));
}

test('a change whose event cannot be stored does not happen', async () => {
  const site = await server.addSite();
  expect(await withoutAuditTable(() => server.admin.status(`PATCH /sites/${site.id}`, { name: 'Unrecorded' }))).toBe(
    500,
  );
  expect((await site.row()).name).toBe('Harbour Road');
});

test('no password, key, code or token is stored or logged, even when a request fails', async () => {
  const site = await server.addSite();
  const user = await server.addUser([site]);
  const { code } = await server.admin.post(`/users/${user.id}/code`);
  await withoutAuditTable(() =>
    server.nobody.call('POST /auth/redeem', { email: user.email, code, password: PASSWORD }),
  );

  const tables = await Promise.all(['users', 'sites', 'sessions', 'audit_events'].map((table) => server.db(table)));
  for (const secret of [ADMIN.password, PASSWORD, site.gateway.token, user.token, code, code.replaceAll('-', '')]) {
    expect(JSON.stringify([tables, logged])).not.toContain(secret);
  }
  expect(JSON.stringify(logged)).toContain('/api/auth/redeem');
  expect(JSON.stringify([tables[3], logged])).not.toMatch(/\$2b\$|[0-9a-f]{64}/);
});
