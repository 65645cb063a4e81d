import { routes } from '../../../server/routes/table.js';
import { exampleRequests } from '../support/endpoints.js';
import { testServer } from '../support/server.js';

const server = testServer();

const OUTSIDERS = { nobody: 401, gateway: 401, otherGateway: 401, disabled: 401 };
const users = (otherOperator, operator, admin) => ({ ...OUTSIDERS, otherOperator, operator, admin });

const anyUser = (status) => users(status, status, status);
const ownSite = (status) => users(403, status, status);
const adminOnly = (status) => users(403, 403, status);
const anyone = (status) => Object.fromEntries(Object.keys(users()).map((caller) => [caller, status]));
const gateways = { ...anyUser(401), gateway: 200, otherGateway: 200 };

// `operator` is at the site, without control. `otherOperator` has control, at another site.
const ACCESS = {
  'GET /health': anyone(200),
  'POST /gateway/events': gateways,
  'GET /gateway/commands': gateways,
  'GET /gateway/site': gateways,
  'GET /dashboard': ownSite(200),
  'POST /auth/sign-in': anyone(200),
  'POST /auth/forgot': anyone(204),
  'POST /auth/redeem': anyone(400),
  'GET /me': anyUser(200),
  'GET /me/mail': anyUser(200),
  'PATCH /me': anyUser(200),
  'POST /me/password': anyUser(400),
  'POST /me/device-tokens': anyUser(204),
  'GET /users': adminOnly(200),
  'POST /users': adminOnly(201),
  'PATCH /users/:id': adminOnly(200),
  'POST /users/:id/code': adminOnly(200),
  'GET /sites': anyUser(200),
  'GET /sites/:id': ownSite(200),
  'GET /site-options': adminOnly(200),
  'POST /sites': adminOnly(201),
  'PATCH /sites/:id': adminOnly(200),
  'POST /sites/:id/gateway-key': adminOnly(200),
  'GET /sites/:id/refused-sales': ownSite(200),
  'GET /dispensers': ownSite(200),
  'GET /dispensers/:id': ownSite(200),
  'GET /map': anyUser(200),
  'POST /dispensers': adminOnly(201),
  'PATCH /dispensers/:id': adminOnly(200),
  'DELETE /dispensers/:id': adminOnly(204),
  'POST /dispensers/:id/commands': adminOnly(201),
  'GET /commands/:id': ownSite(200),
  'GET /transactions': ownSite(200),
  'GET /transactions/:id': ownSite(200),
  'GET /grades': ownSite(200),
  'GET /alerts': ownSite(200),
  'GET /alerts/feed': anyUser(200),
  'GET /alerts/counts': anyUser(200),
  'GET /alerts/:id': ownSite(200),
  'POST /alerts/:id/acknowledge': users(403, 200, 409),
  'GET /reports': anyUser(200),
  'POST /reports': ownSite(201),
  'GET /reports/:id': ownSite(200),
  'GET /reports/:id/file': ownSite(200),
  'GET /audit': adminOnly(200),
  'POST /auth/sign-out': anyUser(204),
};

test('every endpoint has a row', () => {
  expect(Object.keys(ACCESS).sort()).toEqual(routes.map(({ method, path }) => `${method} ${path}`).sort());
});

test("nothing that an operator or a gateway reads changes with another site's data", async () => {
  const own = await server.addSite();
  const operator = await server.addUser([own]);
  const paths = routes.filter(({ method, path }) => method === 'GET' && !path.includes(':id')).map(({ path }) => path);
  async function readAll(caller) {
    const bodies = {};
    for (const path of paths) {
      const { cursor, pageCursor, ...body } = (await caller.call(`GET ${path}`, { after: 0, includeArchived: true }))
        .body;
      bodies[path] = body;
    }
    return bodies;
  }
  const before = [await readAll(operator), await readAll(own.gateway)];
  await exampleRequests(server);
  expect([await readAll(operator), await readAll(own.gateway)]).toEqual(before);
  expect(JSON.stringify(await readAll(server.admin))).toContain('Private');
});

test('each endpoint answers each kind of caller as its row says', async () => {
  const { site, requests } = await exampleRequests(server);
  const other = await server.addSite();
  const callers = {
    nobody: server.nobody,
    gateway: site.gateway,
    otherGateway: other.gateway,
    disabled: await server.addUser([site], { role: 'admin' }),
    otherOperator: await server.addUser([other], { canControl: true }),
    operator: await server.addUser([site]),
    admin: await server.addUser([], { role: 'admin' }),
  };
  await server.admin.patch(`/users/${callers.disabled.id}`, { disabled: true });

  const answers = {};
  for (const endpoint of Object.keys(ACCESS)) {
    const { id, input } = requests[endpoint];
    answers[endpoint] = {};
    for (const [name, caller] of Object.entries(callers)) {
      answers[endpoint][name] = await caller.status(endpoint.replace(':id', id), input);
    }
  }
  expect(answers).toEqual(ACCESS);
});
