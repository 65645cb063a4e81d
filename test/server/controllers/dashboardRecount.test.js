import Decimal from 'big.js';
import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { alert, heartbeat, sale, saleStart, voidOf } from '../support/events.js';
import { testServer } from '../support/server.js';

const NOW = '2026-10-25T13:20:00Z'; // Berlin's clocks went back this morning
const PUMPS = [1, 2, 3];

const server = testServer();

const zones = fc.constantFrom('Europe/Berlin', 'Asia/Kathmandu', 'Pacific/Auckland', 'America/Los_Angeles');
const thousandths = (max) => fc.nat(max).map((units) => (units / 1000).toFixed(3));
const minutesAgo = fc.oneof(fc.integer({ min: -60, max: 1500 }), fc.integer({ min: 9000, max: 11_500 }));
const sales = fc.record({
  pump: fc.constantFrom(...PUMPS),
  nozzle: fc.constantFrom(1, 2, 5),
  volume: thousandths(200_000),
  unitPrice: thousandths(30_000_000),
  amount: fc.option(thousandths(900_000_000)),
  grade: fc.constantFrom(null, 'DIESEL', 'Lpg', 'L P G'),
  paymentMethod: fc.constantFrom(null, 'Cash', 'cash', 'card', '__proto__'),
  endedAt: minutesAgo.map((minutes) => DateTime.fromISO(NOW).minus({ minutes }).toISO()),
});
const STEPS = {
  sale: (event) => event,
  void: voidOf,
  voidedSale: (event) => ({ ...event, status: 'voided' }),
  heartbeat: ({ pump, nozzle }) => heartbeat({ pump, locked: nozzle === 5 }),
  saleStart: ({ pump }) => saleStart({ pump }),
  alert: ({ pump }) => alert({ pump }),
};
const steps = fc.tuple(fc.constantFrom(...Array(8).fill('sale'), ...Object.keys(STEPS)), fc.nat(24));
const histories = fc.record({
  firstZone: zones,
  zone: zones,
  pool: fc.array(sales, { minLength: 25, maxLength: 25 }).map((all) => all.map(sale)),
  batches: fc.array(fc.array(steps, { minLength: 5, maxLength: 15 }), { minLength: 4, maxLength: 4 }),
});

/** Sends a site's batches all at once, while its third pump is added and its time zone corrected. */
async function play({ firstZone, zone, pool, batches }) {
  const site = await server.addSite({ timeZone: firstZone, pumps: [1, 2] });
  const sending = batches.map((batch) => site.send(...batch.map(([step, index]) => STEPS[step](pool[index]))));
  await Promise.all([...sending, site.addPump(3), site.edit({ timeZone: zone })]);
  await site.send(heartbeat());
  return site;
}

function recount({ zone, pool, batches }) {
  const had = (index, names) => batches.flat().some(([step, target]) => target === index && names.includes(step));
  const now = DateTime.fromISO(NOW, { zone });
  const listed = pool
    .map((event, index) => {
      const sent = DateTime.fromISO(event.endedAt, { zone });
      const amount = new Decimal(event.volume).times(event.unitPrice).round(2);
      const at = sent > now.plus({ minutes: 10 }) ? now : sent;
      return { index, at, amount, volume: event.volume, charged: event.amount ?? amount };
    })
    .filter(({ index }) => had(index, ['sale', 'voidedSale']));
  const on = (day) => listed.filter(({ at, index }) => at.hasSame(day, 'day') && !had(index, ['void', 'voidedSale']));
  return { listed, today: on(now), lastWeek: on(now.minus({ days: 7 })) };
}

const sum = (rows, name, places = 3) =>
  rows.reduce((total, row) => total.plus(row[name] ?? 0), new Decimal(0)).toFixed(places);
const volumeIn = (hour, rows) =>
  sum(
    rows.filter(({ at }) => at.hour === hour),
    'volume',
  );

/** On any day, each way of splitting a site's total adds up to it, and Transactions agrees. */
async function expectPartsToAddUp(site, date) {
  const {
    totals,
    hourly,
    pumps,
    grades,
    payments,
    sites: [row],
  } = await site.dashboard({ date });
  for (const parts of [hourly, pumps, grades]) expect(sum(parts, 'volume')).toBe(totals.volume);
  for (const parts of [pumps, grades, payments]) expect(Number(sum(parts, 'sales'))).toBe(totals.sales);
  expect([sum(grades, 'amount', 2), sum(payments, 'gatewayAmount')]).toEqual([row.amount, row.gatewayAmount]);

  const day = { siteId: site.id, from: date, to: date, status: 'completed' };
  const listed = async (filter) => (await server.admin.get('/transactions', { ...day, ...filter })).total;
  expect(await listed({ flag: 'amount_mismatch' })).toBe(row.mismatches);
  expect(await listed({ grade: grades[0].grade })).toBe(grades[0].sales);
  expect(await listed({ dispenserId: pumps[0].dispenserId })).toBe(pumps[0].sales);
}

test('after any mix of sales, resends, voids, late arrivals and zones, the Dashboard equals a recount', async () => {
  await server.travelTo(NOW);
  const property = fc.asyncProperty(fc.array(histories, { minLength: 1, maxLength: 3 }), async (fleet) => {
    await server.db('sites').update({ archived: true });
    const sites = await Promise.all(fleet.map(play));
    const expected = fleet.map(recount);
    const [listed, today, lastWeek] = ['listed', 'today', 'lastWeek'].map((name) =>
      expected.flatMap((site) => site[name]),
    );
    const reading = await server.admin.get('/dashboard');

    expected.forEach(({ today: own }, index) => {
      expect(reading.sites.find(({ id }) => id === sites[index].id)).toMatchObject({
        sales: own.length,
        volume: sum(own, 'volume'),
        amount: sum(own, 'amount', 2),
        gatewayAmount: sum(own, 'charged'),
        refused: 0,
      });
    });
    const amounts = [{ currency: 'EUR', amount: sum(today, 'amount', 2), gatewayAmount: sum(today, 'charged') }];
    expect(reading.totals).toEqual({ sales: today.length, volume: sum(today, 'volume'), amounts });
    expect(sum(reading.hourly, 'volume')).toBe(reading.totals.volume);
    for (const { hour, volume, lastWeekVolume } of reading.hourly) {
      expect(volume ?? '0.000').toBe(volumeIn(hour, today));
      expect(lastWeekVolume).toBe(lastWeek.length > 0 ? volumeIn(hour, lastWeek) : null);
    }
    expect(Object.values(reading.counts).reduce((a, b) => a + b)).toBe(fleet.length * PUMPS.length);
    expect((await server.admin.get('/transactions')).total).toBe(listed.length);
    for (const date of ['2026-10-18', '2026-10-24', '2026-10-25']) await expectPartsToAddUp(sites[0], date);
  });
  await fc.assert(property, { seed: 3, numRuns: 25, endOnFailure: true });
});
