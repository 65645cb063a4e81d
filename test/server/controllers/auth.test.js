import jwt from 'jsonwebtoken';
import { clientOf, inParallel, refusalOf } from '../support/client.js';
import { START } from '../support/events.js';
import { PASSWORD, testServer } from '../support/server.js';

const DAY = 86_400;
const server = testServer();
let site;
let user;
beforeEach(async () => {
  site = await server.addSite({ pumps: [] });
  user = await server.addUser([site]);
});

const signIn = (fields) =>
  server.nobody.call('POST /auth/sign-in', { email: user.email, password: PASSWORD, ...fields });
const redeem = (code, fields) =>
  server.nobody.call('POST /auth/redeem', { email: user.email, code, password: 'a new password', ...fields });
const newCode = async () => (await server.admin.post(`/users/${user.id}/code`)).code;

describe('signing in', () => {
  test("ignores an email's case and outer spaces, and gives the user without secrets", async () => {
    expect((await signIn({ email: ` ${user.email.toUpperCase()} ` })).body.user).toEqual({
      id: user.id,
      email: user.email,
      role: 'operator',
      canControl: false,
      siteIds: [site.id],
      disabled: false,
      theme: 'system',
      alertPrefs: { info: false, warning: false, critical: true },
      createdAt: START,
      invited: false,
      mailAlerts: true,
      resetRequestedAt: null,
    });
  });

  test('answers alike for a wrong password, an unknown email and a user with no password yet', async () => {
    const { user: invited } = await server.invite();
    for (const fields of [{ password: 'wrong' }, { email: 'nobody@example.com' }, { email: invited.email }]) {
      expect(await refusalOf(signIn(fields))).toEqual({
        status: 401,
        code: 'unauthorized',
        message: 'Wrong email or password',
      });
    }
  });

  test.each([{ disabled: true }, { siteIds: [] }])(
    'with %j says "No access" only after the right password',
    async (changes) => {
      await server.admin.patch(`/users/${user.id}`, changes);
      expect((await signIn({ password: 'wrong' })).status).toBe(401);
      expect(await refusalOf(signIn())).toEqual({
        status: 403,
        code: 'no_access',
        message: 'No access. Contact your administrator.',
      });
    },
  );
});

describe('a token', () => {
  test('survives a restart and expires after 14 days', async () => {
    await server.restart();
    server.advance(14 * DAY - 1);
    expect(await user.status('GET /me')).toBe(200);
    server.advance(1);
    expect(await user.status('GET /me')).toBe(401);
  });

  test('ends on signing out, with its device token, while other tokens stay', async () => {
    const tablet = await server.signIn(user);
    await inParallel(2, () => user.post('/me/device-tokens', { token: 'phone', platform: 'ios' }));
    await tablet.post('/me/device-tokens', { token: 'tablet', platform: 'android' });
    expect(await user.status('POST /auth/sign-out')).toBe(204);
    expect([await user.status('GET /me'), await tablet.status('GET /me')]).toEqual([401, 200]);
    expect(await server.db('device_tokens').pluck('token')).toEqual(['tablet']);
  });

  test("is no good unless signed with this server's secret", async () => {
    const claims = jwt.decode(user.token);
    for (const token of [jwt.sign(claims, 'secret'), jwt.sign(claims, null, { algorithm: 'none' }), 'a.b.c']) {
      expect(await clientOf(server, token).status('GET /me')).toBe(401);
    }
  });
});

test("changing one's password needs the current one, and ends one's other tokens", async () => {
  const tablet = await server.signIn(user);
  const change = (currentPassword) => user.call('POST /me/password', { currentPassword, password: 'mật khẩu mới' });
  expect(await refusalOf(change('wrong'))).toMatchObject({
    status: 400,
    fields: { currentPassword: expect.any(String) },
  });
  expect((await change(PASSWORD)).status).toBe(204);
  expect([await user.status('GET /me'), await tablet.status('GET /me')]).toEqual([200, 401]);
  expect((await signIn()).status).toBe(401);
  expect((await signIn({ password: 'mật khẩu mới'.normalize('NFD') })).status).toBe(200);
});

test('"forgot password" answers the same for any address, and marks the user until a code is issued', async () => {
  for (const email of [user.email, 'nobody@example.com'])
    expect(await server.nobody.status('POST /auth/forgot', { email })).toBe(204);
  const listed = async () => (await server.admin.get('/users')).items.find(({ id }) => id === user.id);
  expect((await listed()).resetRequestedAt).toBe(START);
  await newCode();
  expect((await listed()).resetRequestedAt).toBeNull();
});

describe('a code', () => {
  test("sets the password, however it is typed, and ends the user's tokens", async () => {
    const code = await newCode();
    expect((await redeem(code, { password: 'short' })).status).toBe(400);
    expect(await user.status('GET /me')).toBe(200);
    expect((await redeem(` ${code.toLowerCase().replaceAll('-', ' ')}`)).status).toBe(204);
    expect(await user.status('GET /me')).toBe(401);
    expect((await signIn({ password: 'a new password' })).status).toBe(200);
  });

  test('works once, even when sent three times at once', async () => {
    const code = await newCode();
    expect((await inParallel(3, () => redeem(code))).map(({ status }) => status).sort()).toEqual([204, 400, 400]);
  });

  test('is no good once replaced, for another user, or after 3 days', async () => {
    const [replaced, code] = [await newCode(), await newCode()];
    const refused = { status: 400, fields: { code: expect.any(String) } };
    expect(await refusalOf(redeem(replaced))).toMatchObject(refused);
    expect(await refusalOf(redeem(code, { email: server.admin.email }))).toMatchObject(refused);
    server.advance(3 * DAY);
    expect(await refusalOf(redeem(code))).toMatchObject(refused);
  });
});
