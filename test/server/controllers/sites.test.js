import { clientOf, refusalOf } from '../support/client.js';
import { alert, heartbeat, sale } from '../support/events.js';
import { NOZZLES, testServer } from '../support/server.js';

const server = testServer();
const create = (fields) =>
  server.admin.call('POST /sites', { name: 'Quay', timeZone: 'UTC', currency: 'EUR', ...fields });

test('a new site is cleaned up as typed', async () => {
  const { status, body } = await create({ name: ' Quay ', currency: ' vnd', lat: '10,776', lng: '106.7' });
  expect(status).toBe(201);
  expect(body).toEqual({
    id: expect.any(String),
    name: 'Quay',
    timeZone: 'UTC',
    currency: 'VND',
    lat: 10.776,
    lng: 106.7,
    archived: false,
    lastGatewayAt: null,
    hasGatewayKey: false,
    date: '2026-06-10',
  });
  expect(await server.admin.patch(`/sites/${body.id}`, {})).toEqual(body);
});

test.each(['UTC', 'Etc/GMT-7', 'Asia/Kolkata', 'Asia/Ho_Chi_Minh', 'Europe/Kyiv'])(
  '%s is taken in any letter case and keeps its name',
  async (timeZone) => {
    expect((await create({ timeZone: timeZone.toLowerCase() })).body).toMatchObject({ timeZone });
  },
);

test.each([
  [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
  [{ timeZone: 'BST' }, 'timeZone'],
  [{ timeZone: '+07:00' }, 'timeZone'],
  [{ currency: 'ABC' }, 'currency'],
  [{ name: 'a'.repeat(81) }, 'name'],
  [{ lat: 91, lng: 0 }, 'lat'],
  [{ lat: 10 }, 'lng'],
])('%j is refused beside %s', async (fields, field) => {
  const refusal = await refusalOf(create(fields));
  expect([refusal.status, Object.keys(refusal.fields)]).toEqual([400, [field]]);
});

test('the options list zones under their present names, and currencies by name', async () => {
  const { timeZones, currencies } = await server.admin.get('/site-options');
  expect(timeZones).toEqual(
    expect.arrayContaining(['Asia/Kolkata', 'Asia/Ho_Chi_Minh', 'Europe/Kyiv', 'Asia/Kathmandu', 'UTC']),
  );
  expect(currencies).toContainEqual({ code: 'EUR', name: 'Euro' });
});

test('sites are listed as people sort names', async () => {
  const names = ['avenue', 'École', 'Site 2', 'site 10', 'Zoo'];
  for (const name of names.toReversed()) await create({ name });
  expect((await server.admin.get('/sites')).items.map(({ name }) => name)).toEqual(names);
});

test('a position is cleared whole or not at all', async () => {
  const site = await server.addSite({ lat: 1, lng: 2 });
  expect(await server.admin.status(`PATCH /sites/${site.id}`, { lat: null })).toBe(400);
  expect(await site.edit({ lat: null, lng: '' })).toMatchObject({ lat: null, lng: null });
});

test("a site's currency can change only until its first sale", async () => {
  const site = await server.addSite();
  await site.edit({ currency: 'GBP' });
  await site.send(sale({ status: 'voided' }));
  const refusal = await refusalOf(server.admin.call(`PATCH /sites/${site.id}`, { currency: 'EUR', name: 'New' }));
  expect(refusal).toMatchObject({ status: 409, fields: { currency: expect.any(String) } });
  expect(await site.edit({ currency: 'gbp' })).toMatchObject({ currency: 'GBP', name: 'Harbour Road' });
});

test("a new gateway key stops the old one, and reads the site's set-up", async () => {
  const site = await server.addSite();
  await site.send(heartbeat({ locked: true }));
  const { key } = await server.admin.post(`/sites/${site.id}/gateway-key`);
  expect(await site.gateway.status('POST /gateway/events', { events: [] })).toBe(401);
  expect(await clientOf(server, key).get('/gateway/site')).toEqual({
    hasRealSales: false,
    name: 'Harbour Road',
    timeZone: 'UTC',
    currency: 'EUR',
    pumps: [{ pump: 1, locked: true, nozzles: NOZZLES }],
  });
});

test('an archived site leaves every live list, keeps its history and can be restored', async () => {
  const site = await server.addSite({ pumps: [] });
  await site.addPump(1, { lat: 1, lng: 2 });
  const { cursor } = await server.admin.get('/alerts/feed');
  await site.send(heartbeat(), sale(), alert());
  const lists = [
    '/sites',
    '/dispensers',
    '/map',
    '/transactions',
    '/grades',
    '/alerts',
    `/alerts/feed?after=${cursor}`,
  ];
  const sizes = () => Promise.all(lists.map(async (path) => (await server.admin.get(path)).items.length));

  await site.edit({ archived: true });
  expect(await sizes()).toEqual(lists.map(() => 0));
  expect(await server.admin.get('/dashboard')).toMatchObject({ sites: [], problem: null, openAlertsAnywhere: 0 });
  expect(await server.admin.status('GET /dashboard', { siteId: site.id })).toBe(404);
  expect(await server.admin.status(`POST /dispensers/${site.pumpIds[1]}/commands`, { type: 'lock' })).toBe(404);
  expect(await site.sales()).toHaveLength(1);
  expect((await server.admin.get('/sites', { includeArchived: true })).items.map(({ id }) => id)).toContain(site.id);

  await site.edit({ archived: false });
  expect(await sizes()).toEqual(lists.map(() => 1));
});

test('refused sales are paged, newest first', async () => {
  const site = await server.addSite();
  await site.send(...Array.from({ length: 26 }, (_, externalId) => sale({ externalId, pump: 9 })));
  expect(await site.refusedSales({ page: 2 })).toMatchObject({
    total: 26,
    items: [{ externalId: '0', reason: 'pump 9 is not set up at this site' }],
  });
});

test('a name that another site has is refused whatever its case or spaces, even when sent twice at once', async () => {
  const create = (name) => server.admin.status('POST /sites', { name, timeZone: 'UTC', currency: 'EUR' });
  expect((await Promise.all([create('Petrolimex'), create(' PETROLIMEX ')])).sort()).toEqual([201, 409]);
  const other = await server.addSite();
  const { status, body } = await server.admin.call(`PATCH /sites/${other.id}`, { name: 'petrolimex' });
  expect([status, Object.keys(body.error.fields)]).toEqual([409, ['name']]);
  expect([await create('Hoà An'), await create('Hoa An'), (await other.edit({ name: 'HARBOUR ROAD' })).name]).toEqual([
    201,
    201,
    'HARBOUR ROAD',
  ]);
});
