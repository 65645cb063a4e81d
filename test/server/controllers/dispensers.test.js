import { randomUUID } from 'node:crypto';
import { inParallel, refusalOf } from '../support/client.js';
import { alert, heartbeat, sale } from '../support/events.js';
import { NOZZLES, testServer } from '../support/server.js';

const server = testServer();
let site;
let path;
beforeEach(async () => {
  site = await server.addSite();
  path = `/dispensers/${site.pumpIds[1]}`;
});

const namesFor = async (query) => (await server.admin.get('/dispensers', query)).items.map(({ name }) => name);
const create = (fields) =>
  server.admin.call('POST /dispensers', { siteId: site.id, name: 'New', pumpNumber: 2, ...fields });

test('the list is by site name and pump number, and can be filtered and cut', async () => {
  await server.addSite({ name: 'airport', pumps: [10, 9] });
  await site.addPump(2, { lat: 0, lng: 0 });
  expect(await namesFor({ status: '', siteId: '', search: ' ' })).toEqual(['Pump 9', 'Pump 10', 'Pump 1', 'Pump 2']);
  expect(await namesFor({ siteId: site.id, located: false })).toEqual(['Pump 1']);
  expect(await namesFor({ located: true })).toEqual(['Pump 2']);
  expect(await server.admin.get('/dispensers', { limit: 1 })).toMatchObject({
    total: 4,
    items: [{ siteName: 'airport' }],
  });
});

test.each([
  ['Trụ Đông', 'TRỤ đô'],
  ['Trụ Đông', 'trụ'.normalize('NFD')],
  ['Trụ Đông', 'tru dong'],
  ['Lane 2', 'lane2'],
  ['Lane 2', ' lane   2 '],
  ['Straße', 'STRASSE'],
  ['STRAẞE', 'straße'],
  ['İzmir', 'izm'],
  ['100% bio', '%'],
  ['lane_a', '_'],
  ['stop!\\', '!\\'],
])('%s is found by searching for %s', async (name, search) => {
  await site.addPump(2, { name });
  expect(await namesFor({ search })).toEqual([name]);
});

test("the map gives the middle of each site's located dispensers, even across the 180th meridian", async () => {
  await server.addSite();
  await site.addPump(2, { lat: -16.8, lng: 179.999 });
  await site.addPump(3, { lat: -16.802, lng: -179.997 });
  await site.send(heartbeat(), heartbeat({ pump: 2 }));
  const counts = { fueling: 0, idle: 1, offline: 1, locked: 0, alert: 0 };
  expect((await server.admin.get('/map')).items).toMatchObject([
    { id: site.id, name: site.name, lat: -16.801, lng: -179.999, counts },
  ]);
});

test('a pump number is unique in its site, even when saved twice at once', async () => {
  const replies = await inParallel(3, () => create());
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  const refusal = await refusalOf(server.admin.call(`PATCH ${path}`, { pumpNumber: 2 }));
  expect(refusal).toMatchObject({ status: 409, fields: { pumpNumber: 'New already has pump number 2' } });
});

test('a price is read as typed, unless it can be read two ways', async () => {
  const priced = (unitPrice) => create({ nozzles: [{ number: 1, grade: 'Diesel', unitPrice }] });
  expect((await refusalOf(priced('24,280'))).fields).toEqual({
    'nozzles.0.unitPrice': expect.stringContaining('two ways'),
  });
  expect((await priced('1,85')).body.nozzles).toMatchObject([{ unitPrice: '1.850' }]);
});

test('a dispenser needs a real site, and never moves to another', async () => {
  const moved = server.admin.call(`PATCH ${path}`, { siteId: (await server.addSite()).id });
  for (const reply of [moved, create({ siteId: randomUUID() })]) {
    expect(await refusalOf(reply)).toMatchObject({ status: 400, fields: { siteId: expect.any(String) } });
  }
});

test('an edit changes only what it names, and a kept nozzle keeps its id and totalizer', async () => {
  await site.send(heartbeat(), sale({ totalizerEnd: 500 }));
  const { nozzles } = await site.pump();
  expect(await server.admin.patch(path, { siteId: site.id, name: 'Lorries' })).toMatchObject({
    status: 'idle',
    nozzles,
  });
  expect(await namesFor({ search: 'lorr' })).toEqual(['Lorries']);
  const edited = await server.admin.patch(path, { nozzles: [{ ...NOZZLES[0], unitPrice: 2 }] });
  expect(edited.nozzles).toEqual([{ ...nozzles[0], unitPrice: '2.000', totalizer: '500.000' }]);
});

test('a dispenser with transactions cannot be deleted', async () => {
  await site.send(sale({ status: 'voided' }));
  expect(await refusalOf(server.admin.call(`DELETE ${path}`))).toMatchObject({
    status: 409,
    message: expect.stringContaining('Archive the site instead'),
  });
});

test('one with none is deleted with its alerts and commands', async () => {
  server.advance(5);
  await site.send(heartbeat(), alert());
  await server.admin.post(`${path}/commands`, { type: 'lock' });
  expect([await server.admin.status(`DELETE ${path}`), await server.admin.status(`GET ${path}`)]).toEqual([204, 404]);
  expect(await site.dashboard()).toMatchObject({ openAlerts: { total: 0 }, sites: [{ dispensers: 0 }] });
  expect((await site.gateway.get('/gateway/commands')).items).toEqual([]);
});

test('a located site is on the map with no located dispenser, and tells of its other pumps and their alerts', async () => {
  const site = await server.addSite({ lat: 53, lng: -6 });
  await site.send(heartbeat(), alert());
  expect((await server.admin.get('/map')).items).toMatchObject([
    { lat: 53, lng: -6, unlocated: { alert: 1 }, openCritical: 1 },
  ]);
});

test('full-width digits are read as numbers', async () => {
  const site = await server.addSite({ pumps: [] });
  expect(
    await site.addPump('１２', { nozzles: [{ number: 1, grade: 'Regular', unitPrice: '１４８．５' }] }),
  ).toMatchObject({
    pumpNumber: 12,
    nozzles: [{ unitPrice: '148.500' }],
  });
});
