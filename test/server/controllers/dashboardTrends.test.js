import * as fc from 'fast-check';
import { comparedVolumes, comparisonOf } from '../../../server/rules/trends.js';
import { createChance } from '../../../server/simulator/chance.js';
import { heartbeat, sale } from '../support/events.js';
import { testServer } from '../support/server.js';

const MINUTE = 60_000;
const WEEK = 7 * 1440 * MINUTE;
const at = (time) => Date.parse(`2026-06-10T${time}:00Z`);
const server = testServer();

/** A sale at every multiple of some minutes, from one time until before another. */
function salesBetween(from, until, { everyMinutes = 10, weeksAgo = 0 } = {}) {
  const step = everyMinutes * MINUTE;
  const first = Math.ceil(from / step);
  return Array.from({ length: Math.ceil(until / step) - first }, (_, index) =>
    sale({ endedAt: (first + index) * step - weeksAgo * WEEK }),
  );
}

test('a site whose gateway fell silent at 09:05 is level at 18:00, with the unheard hours blank', async () => {
  const site = await server.addSite();
  server.time = at('09:05');
  await site.send(
    ...salesBetween(at('00:00'), at('23:59'), { weeksAgo: 1 }),
    ...salesBetween(at('00:00'), at('09:05')),
  );
  server.time = at('18:00');
  const reading = await site.dashboard();
  expect(reading).toMatchObject({
    change: 0,
    partialHours: [9],
    sites: [{ trend: 'level', unheardSince: '2026-06-10T09:05:00.000Z' }],
  });
  expect(reading.hourly.slice(10).map(({ volume }) => volume)).toEqual(Array(14).fill(null));
});

test('a site is catching up until a batch whose newest sale is fresh', async () => {
  const site = await server.addSite();
  await site.send(
    ...salesBetween(at('00:00'), at('23:59'), { weeksAgo: 1 }),
    ...salesBetween(at('00:00'), at('06:30')),
    heartbeat(),
  );
  expect(await site.dashboard()).toMatchObject({
    change: 0,
    allClear: false,
    sites: [{ reasons: [{ kind: 'catching_up' }] }],
  });
  await site.send(...salesBetween(at('06:30'), at('13:00')));
  expect(await site.dashboard()).toMatchObject({ change: 0, allClear: true, completeHours: 13 });
});

test('a site that is a third down is falling, and comes first for attention', async () => {
  const [steady, falling] = [await server.addSite({ name: 'A' }), await server.addSite({ name: 'Z' })];
  for (const [site, everyMinutes] of [
    [steady, 2],
    [falling, 3],
  ]) {
    await site.send(...salesBetween(at('00:00'), at('13:00'), { everyMinutes: 2, weeksAgo: 1 }));
    await site.send(...salesBetween(at('00:00'), at('13:00'), { everyMinutes }), heartbeat());
  }
  expect(await server.admin.get('/dashboard', { sort: 'attention' })).toMatchObject({
    problem: { kind: 'falling', siteName: 'Z' },
    sites: [{ name: 'Z', trend: 'down', change: -33.3 }, { trend: 'level' }],
  });
});

test("a day identical to last week's never shows a drop: at any minute, in any zones, silent or behind", async () => {
  const sites = fc.record({
    timeZone: fc.constantFrom('UTC', 'Asia/Kathmandu', 'Pacific/Auckland', 'America/Los_Angeles'),
    gateway: fc.constantFrom('live', 'silent', 'backlog'),
    minutesBehind: fc.integer({ min: 11, max: 900 }),
  });
  const property = fc.asyncProperty(
    fc.nat(1439),
    fc.array(sites, { minLength: 1, maxLength: 3 }),
    async (minute, fleet) => {
      await server.retireSites();
      const now = at('00:00') + minute * MINUTE;
      for (const { timeZone, gateway, minutesBehind } of fleet) {
        const site = await server.addSite({ timeZone });
        const heardUntil = gateway === 'live' ? now : now - minutesBehind * MINUTE;
        server.time = gateway === 'silent' ? heardUntil : now;
        const from = now - 3000 * MINUTE;
        await site.send(...salesBetween(from, now + 1440 * MINUTE, { weeksAgo: 1 }), ...salesBetween(from, heardUntil));
      }
      server.time = now;

      for (const date of [undefined, '2026-06-09']) {
        const {
          change,
          hourly,
          partialHours,
          likeForLike,
          sites: rows,
        } = await server.admin.get('/dashboard', { date });
        for (const figure of [change, ...rows.map((row) => row.change)]) expect(figure ?? 0).toBe(0);
        for (const { hour, volume, lastWeekVolume } of hourly) {
          expect(Number(volume)).toBeGreaterThanOrEqual(Number(likeForLike[hour] ?? 0));
          if (volume !== null && !partialHours.includes(hour))
            expect(Number(volume)).toBeGreaterThanOrEqual(Number(lastWeekVolume));
        }
      }
    },
  );
  await fc.assert(property, { seed: 12, numRuns: 30, endOnFailure: true });
});

test.each([60, 1100])('under 1 in 100 healthy sites of %i sales a day has a trend, at any hour', (salesADay) => {
  const chance = createChance(salesADay);
  function randomDay() {
    const day = { hours: Array(24).fill(0), squaredDecilitres: 0 };
    for (let hour = chance.wait(24 / salesADay); hour < 24; hour += chance.wait(24 / salesADay)) {
      const decilitres = Math.round(chance.around(300, 0.6));
      day.hours[Math.floor(hour)] += decilitres * 100;
      day.squaredDecilitres += decilitres ** 2;
    }
    return day;
  }
  const fleet = Array.from({ length: 1000 }, () => ({ totals: randomDay(), lastWeek: randomDay() }));
  for (const completeHours of [1, 6, 14, 24]) {
    const trends = fleet.map((day) => comparisonOf([comparedVolumes({ ...day, completeHours })]).trend);
    expect(trends.filter((trend) => trend === 'up' || trend === 'down').length).toBeLessThan(10);
  }
});
