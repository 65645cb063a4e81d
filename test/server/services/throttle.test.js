import { clientOf, inParallel } from '../support/client.js';
import { PASSWORD, testServer } from '../support/server.js';

const server = testServer({ trustProxy: 1 });
let user;
beforeEach(async () => {
  user = await server.addUser([], { role: 'admin' });
});

// The server is reached on loopback; these documentation addresses only stand in a header, as a proxy would put them.
const via = (address) => clientOf(server, null, { 'X-Forwarded-For': address });
const signIn = (password, { email } = user, address = '192.0.2.1') =>
  via(address).status('POST /auth/sign-in', { email, password });
const countOf = (statuses, wanted) => statuses.filter((status) => status === wanted).length;

test('of 30 guesses at once only 10 are checked, and the block lifts after 15 minutes', async () => {
  const statuses = await inParallel(30, (guess) => signIn(`guess ${guess}`));
  expect([countOf(statuses, 401), countOf(statuses, 429)]).toEqual([10, 20]);
  const { status, headers } = await via('192.0.2.1').call('POST /auth/sign-in', {
    email: user.email,
    password: PASSWORD,
  });
  expect([status, headers['retry-after']]).toEqual([429, '900']);
  server.advance(900);
  expect(await signIn(PASSWORD)).toBe(200);
});

test('a block holds up neither others at that address nor the owner elsewhere, and a new password lifts it', async () => {
  await inParallel(10, () => signIn('guess'));
  expect(await signIn(PASSWORD, await server.addUser([], { role: 'admin' }))).toBe(200);
  expect(await signIn(PASSWORD, user, '192.0.2.2')).toBe(200);
  expect(await signIn(PASSWORD)).toBe(429);
  const { code } = await server.admin.post(`/users/${user.id}/code`);
  await server.nobody.post('/auth/redeem', { email: user.email, code, password: PASSWORD });
  expect(await signIn(PASSWORD)).toBe(200);
});

test('12 right sign-ins of one account at once all succeed', async () => {
  expect(await inParallel(12, () => signIn(PASSWORD))).toEqual(Array(12).fill(200));
});

test('guesses at a code from many addresses stop at 50', async () => {
  const body = { email: user.email, code: 'AAAA-AAAA-AAAA', password: PASSWORD };
  const statuses = await inParallel(60, (host) => via(`192.0.2.${host}`).status('POST /auth/redeem', body));
  expect([countOf(statuses, 400), countOf(statuses, 429)]).toEqual([50, 10]);
});

test('one address gets 1,200 account requests a minute, and its gateways and users are not limited', async () => {
  const forgot = () => via('192.0.2.200').status('POST /auth/forgot', {});
  for (let round = 0; round < 24; round += 1) expect(await inParallel(50, forgot)).not.toContain(429);
  expect(await forgot()).toBe(429);
  const { gateway } = await server.addSite();
  const headers = { 'X-Forwarded-For': '192.0.2.200' };
  expect(await clientOf(server, gateway.token, headers).status('POST /gateway/events', { events: [] })).toBe(200);
  expect(await clientOf(server, user.token, headers).status('GET /dashboard')).toBe(200);
});
