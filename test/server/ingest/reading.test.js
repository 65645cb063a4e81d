import * as fc from 'fast-check';
import supertest from 'supertest';
import { alert, heartbeat, sale, saleStart, secondsIn, START, voidOf } from '../support/events.js';
import { NOZZLES, testServer } from '../support/server.js';

const server = testServer();
let site;

beforeEach(async () => {
  site = await server.addSite({ pumps: [1, 2], timeZone: 'Asia/Ho_Chi_Minh' });
});

async function postText(events, type = 'application/json') {
  const request = supertest(server.url).post('/api/gateway/events').auth(site.gateway.token, { type: 'bearer' });
  return (await request.set('Content-Type', type).send(`{"events": [${events}]}`)).body.results;
}

describe('a sale', () => {
  test.each([
    ['totalizerEnd', -1],
    ['amount', 'N/A'],
    ['amount', '24,280'],
    ['startedAt', 0],
    ['startedAt', '1970-01-01T00:00:00Z'],
    ['startedAt', secondsIn(5)],
    ['grade', { id: 3 }],
  ])('whose %s is %j is counted without it, and flagged', async (name, value) => {
    await site.send(sale({ [name]: value }));
    expect(await site.sales()).toMatchObject([
      { flags: ['incomplete'], unreadFields: [name], grade: 'Diesel', startedAt: null },
    ]);
    expect(await site.row()).toMatchObject({ sales: 1, gatewayAmount: '37.000', refused: 0 });
  });

  test.each([
    '2026-06-10T20:00:00+07',
    '20260610T130000Z',
    '2026-06-10t20:00+0700',
    '2026-W24-3T13:00:00,000Z',
    '2026-161T13Z',
    '2026-06-10 20:00:00 +0700',
    '2026-06-10 13:00:00 UTC',
    '2026-06-10T20:00:00',
    ' 2026-06-10 20:00:00.000 ',
    1781096400,
    '1781096400000',
  ])('that ended at %j is read', async (endedAt) => {
    await site.send(sale({ endedAt }));
    expect(await site.sales()).toMatchObject([{ endedAt: START, flags: [] }]);
  });

  test('in a repeated hour takes the reading nearer its arrival, and its resend is a duplicate', async () => {
    await site.edit({ timeZone: 'Europe/Berlin' });
    const [early, late] = [sale({ endedAt: '2025-10-26 02:30:00' }), sale({ endedAt: '2025-10-26 02:30:00' })];
    server.time = Date.parse('2025-10-26T00:31:00Z');
    await site.send(early);
    server.advance(3600);
    expect(await site.send(early, late)).toEqual(['duplicate', 'accepted']);
    server.time = Date.parse(START);
    expect(await site.sales()).toMatchObject([
      { endedAt: '2025-10-26T01:30:00.000Z' },
      { endedAt: '2025-10-26T00:30:00.000Z' },
    ]);
  });

  test('is read with its type in any case and with decimal commas, unless a comma is ambiguous', async () => {
    const results = await site.results(
      sale({ type: ' Transaction ', volume: '10,5', amount: '19,43' }),
      sale({ volume: '24,280' }),
    );
    expect(results[1].reason).toBe('volume can be read two ways: send 24280 or 24.280');
    expect(await site.sales()).toMatchObject([{ volume: '10.500', gatewayAmount: '19.430', flags: [] }]);
  });

  test.each([
    [{ volume: '42949.67', startedAt: secondsIn(-40) }, 1],
    [{ volume: '5000.001' }, 1],
    [{ volume: 101, startedAt: secondsIn(-6) }, 1],
    [{ volume: 100, startedAt: secondsIn(-1) }, 0],
    [{ volume: 950, startedAt: secondsIn(-300) }, 0],
    [{ volume: 950, startedAt: START }, 0],
  ])('of %j counts, and notes %i as implausible on the total', async (fields, implausible) => {
    await site.send(sale(fields));
    expect(await site.row()).toMatchObject({ sales: 1, implausible });
    expect(await site.sales({ flag: 'implausible' })).toHaveLength(implausible);
  });

  test('whose price was rounded to 3 places is no mismatch for that', async () => {
    await site.send(
      sale({ volume: 400, unitPrice: '1.4565', amount: '582.60' }),
      sale({ volume: 400, unitPrice: '1.457', amount: '582.60' }),
    );
    expect(await site.sales()).toMatchObject([
      { flags: ['amount_mismatch'] },
      { unitPrice: '1.457', flags: ['amount_rounding'] },
    ]);
  });
});

describe('an id that is a long number', () => {
  const withNumber = (event, name, number) => JSON.stringify({ ...event, [name]: '#' }).replace('"#"', number);

  test('is read exactly, so that a void hits its own sale', async () => {
    const ids = Array.from({ length: 10 }, (_, index) => 202606100101000001n + BigInt(index));
    await postText([
      ...ids.map((id) => withNumber(sale(), 'externalId', id)),
      withNumber(voidOf({}), 'externalId', ids[4]),
    ]);
    expect((await site.sales()).map(({ externalId }) => externalId).sort()).toEqual(ids.map(String));
    expect(await site.sales({ status: 'voided' })).toMatchObject([{ externalId: '202606100101000005' }]);
  });

  test('is refused with advice if it is already rounded', async () => {
    expect(await site.results(sale({ externalId: 1e21 }))).toMatchObject([
      { reason: expect.stringContaining('as text') },
    ]);
  });

  test('is left out as an eventId', async () => {
    await postText([1, 2].map((pump) => withNumber(alert({ pump }), 'eventId', `20260610010100000${pump}`)));
    expect(await site.alerts()).toHaveLength(2);
  });
});

test.each(['utf8', 'us-ascii', 'UTF-8'])('a batch is read with the charset %s', async (charset) => {
  expect(await postText([JSON.stringify(sale())], `application/json; charset=${charset}`)).toEqual([
    { status: 'accepted' },
  ]);
});

describe('a heartbeat', () => {
  test.each([{ locked: ' False' }, { sale: false }, { sale: {} }])('with %j leaves its pump idle', async (fields) => {
    await site.send(heartbeat({ locked: true }), saleStart(), heartbeat({ locked: 0, sale: null, ...fields }));
    expect((await site.pump()).status).toBe('idle');
  });

  test('shows no amount for a live sale that has none', async () => {
    await site.send(saleStart(), heartbeat({ sale: { volume: 8 } }));
    expect((await site.pump()).sale).toMatchObject({ volume: '8.000', amount: null });
  });
});

test('grades and payment methods that differ in case or spaces are one, spelt as the nozzles spell them', async () => {
  await site.send(
    sale({ grade: 'DIESEL', paymentMethod: 'Fleet card' }),
    sale({ grade: 'die sel', nozzle: 2, paymentMethod: 'FLEETCARD' }),
    sale({ nozzle: 2 }),
  );
  await server.admin.patch(`/dispensers/${site.pumpIds[1]}`, {
    nozzles: [NOZZLES[0], { ...NOZZLES[1], grade: 'UN LEADED' }],
  });
  expect(await site.dashboard()).toMatchObject({
    grades: [
      { grade: 'Diesel', sales: 2 },
      { grade: 'UN LEADED', sales: 1 },
    ],
    payments: [
      { method: 'Fleet card', sales: 2, gatewayAmount: '74.000' },
      { method: null, sales: 1 },
    ],
  });
  expect((await server.admin.get('/grades')).items).toEqual(['Diesel', 'UN LEADED']);
  expect(await server.admin.get('/transactions', { grade: 'diesel' })).toMatchObject({
    total: 2,
    items: [{ grade: 'Diesel' }, { grade: 'Diesel' }],
  });
});

test('no value in an optional field keeps a sale out of the totals, a pump offline or an alert unseen', async () => {
  const anything = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('N/A', -1, 0, '', '\0', '\ud800', '1e999', '9'.repeat(400)),
  );
  const fieldsOf = (...names) => fc.record(Object.fromEntries(names.map((name) => [name, anything])));
  const ofSale = fieldsOf('grade', 'amount', 'startedAt', 'paymentMethod', 'totalizerStart', 'totalizerEnd');
  const liveSale = fc.oneof(anything, fieldsOf('nozzle', 'volume', 'amount'));
  let sent = 0;

  const property = fc.asyncProperty(
    ofSale,
    fieldsOf('firmware', 'locked'),
    liveSale,
    fieldsOf('pump', 'severity', 'message', 'at'),
    async (...fields) => {
      server.advance(91);
      sent += 1;
      await site.send(
        sale(fields[0]),
        heartbeat({ ...fields[1], sale: fields[2] }),
        alert({ ...fields[3], code: sent }),
      );
      expect(await site.dashboard()).toMatchObject({
        totals: { sales: sent },
        counts: { offline: 1 },
        openAlerts: { total: sent },
      });
    },
  );
  await fc.assert(property, { seed: 10, numRuns: 100, endOnFailure: true });
});
