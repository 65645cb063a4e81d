import { randomUUID } from 'node:crypto';
import { inParallel, refusalOf } from '../support/client.js';
import { secondsIn } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();
const edit = ({ id }, changes, by = server.admin) => by.call(`PATCH /users/${id}`, changes);

test('an invitation gives a user with no password and a code that expires', async () => {
  const { id } = await server.addSite();
  expect(await server.invite({ email: ' New@Example.com', siteIds: [id, id] })).toMatchObject({
    user: { email: 'new@example.com', invited: true, siteIds: [id], canControl: false },
    code: expect.stringMatching(/^\w{4}-\w{4}-\w{4}$/),
    expiresAt: secondsIn(3 * 86_400),
  });
});

test('an email belongs to one user, and sites must exist', async () => {
  const statuses = await inParallel(3, () =>
    server.admin.status('POST /users', { email: 'twice@example.com', role: 'operator' }),
  );
  expect(statuses.sort()).toEqual([201, 409, 409]);
  const { user } = await server.invite();
  expect(await refusalOf(edit(user, { email: 'TWICE@example.com' }))).toMatchObject({
    status: 409,
    fields: { email: expect.any(String) },
  });
  expect(await refusalOf(edit(user, { siteIds: [randomUUID()] }))).toMatchObject({
    status: 400,
    fields: { siteIds: expect.any(String) },
  });
});

test("a change of control, sites, role or disabled holds from the user's next request", async () => {
  const [site, other] = [await server.addSite(), await server.addSite()];
  const user = await server.addUser([site]);
  const unlock = () => user.status(`POST /dispensers/${site.pumpIds[1]}/commands`, { type: 'unlock' });
  expect(await unlock()).toBe(403);
  await edit(user, { canControl: true });
  expect(await unlock()).toBe(201);
  await edit(user, { siteIds: [other.id] });
  expect(await unlock()).toBe(403);
  await other.edit({ archived: true });
  expect(await refusalOf(user.call('GET /dashboard'))).toMatchObject({ status: 403, code: 'no_access' });
  await edit(user, { role: 'admin', siteIds: [] });
  expect((await user.get('/dashboard')).sites).toMatchObject([{ id: site.id }]);
  await edit(user, { disabled: true });
  expect(await user.status('GET /dashboard')).toBe(401);
});

test.each([{ disabled: true }, { role: 'operator' }])(
  'the last administrator who can sign in cannot be given %j',
  async (changes) => {
    await server.invite({ role: 'admin' });
    expect(await refusalOf(edit(server.admin, changes))).toMatchObject({ status: 409, code: 'last_admin' });
    expect(await server.admin.get('/me')).toMatchObject({ role: 'admin', disabled: false });
  },
);

test('two administrators who step down at once leave one', async () => {
  const admins = [server.admin, await server.addUser([], { role: 'admin' })];
  const replies = await Promise.all(admins.map((admin) => edit(admin, { disabled: true }, admin)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  server.admin = admins[replies.findIndex(({ status }) => status === 409)];
});

test('users set their own theme and alert toggles, and nothing else', async () => {
  const user = await server.addUser([await server.addSite()]);
  await user.patch('/me', { alertPrefs: { warning: true }, role: 'admin', canControl: true });
  await user.patch('/me', { theme: 'dark' });
  const alertPrefs = { info: false, warning: true, critical: true };
  expect(await user.get('/me')).toMatchObject({ theme: 'dark', alertPrefs, role: 'operator', canControl: false });
});

test('disabling a user ends their sessions for good', async () => {
  const user = await server.addUser([await server.addSite()]);
  for (const disabled of [true, false]) await server.admin.patch(`/users/${user.id}`, { disabled });
  expect(await user.status('GET /me')).toBe(401);
});

test.each(['tom@example,com', 'tom@example..com', 'tom;ann@example.com', 'tom@example.com.'])(
  '%s is not invited',
  async (email) => {
    expect(await server.admin.status('POST /users', { email, role: 'operator' })).toBe(400);
  },
);

test("an edit of a user's sites keeps what another administrator changed meanwhile", async () => {
  const [kept, taken, added] = [await server.addSite(), await server.addSite(), await server.addSite()];
  const user = await server.addUser([kept, taken]);
  await edit(user, { siteIds: [kept.id] });
  await edit(user, { siteIds: [kept.id, taken.id, added.id], previous: { siteIds: [kept.id, taken.id] } });
  expect((await user.get('/me')).siteIds.sort()).toEqual([kept.id, added.id].sort());
});
