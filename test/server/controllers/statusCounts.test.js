import * as fc from 'fast-check';
import { alert, heartbeat, resolved, sale, saleStart } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();

const sending = (event) => (site, pump) => site.send(event({ pump }));
const waiting = (seconds) => () => server.advance(seconds);
const STEPS = {
  heartbeat: sending(heartbeat),
  lockedAtSite: sending((fields) => heartbeat({ ...fields, locked: true })),
  saleStart: sending(saleStart),
  sale: sending(sale),
  alert: sending(alert),
  resolved: sending(resolved),
  async acknowledge(site) {
    for (const { id } of await site.alerts({ state: 'open' })) await server.admin.post(`/alerts/${id}/acknowledge`);
  },
  async addOrDeletePump(site) {
    if (!site.pumpIds[3]) return site.addPump(3);
    expect(await server.admin.status(`DELETE /dispensers/${site.pumpIds[3]}`)).toBe(204);
    return delete site.pumpIds[3];
  },
  oneSecond: waiting(1),
  ninetySeconds: waiting(90),
  almostHalfAnHour: waiting(1799),
  clockSetBack: waiting(-91),
};

async function expectTilesToMatchList(site) {
  const listed = { fueling: 0, idle: 0, offline: 0, locked: 0, alert: 0 };
  for (const { status } of (await server.admin.get('/dispensers', { siteId: site.id })).items) listed[status] += 1;
  expect((await site.dashboard()).counts).toEqual(listed);
}

test('after any events, edits and waits, each tile equals its list', async () => {
  const steps = fc.tuple(fc.constantFrom('heartbeat', 'heartbeat', ...Object.keys(STEPS)), fc.constantFrom(1, 2));
  const property = fc.asyncProperty(fc.array(steps, { minLength: 25, maxLength: 25 }), async (history) => {
    const site = await server.addSite({ pumps: [1, 2] });
    for (const [step, pump] of history) {
      await STEPS[step](site, pump);
      await expectTilesToMatchList(site);
    }
  });
  const edges = [
    ['heartbeat', 'ninetySeconds', 'oneSecond', 'sale', 'clockSetBack'],
    ['saleStart', 'almostHalfAnHour', 'heartbeat', 'oneSecond'],
    ['heartbeat', 'alert', 'acknowledge', 'heartbeat', 'addOrDeletePump', 'heartbeat', 'addOrDeletePump'],
  ];
  const examples = edges.map((history) => [history.map((step) => [step, 1])]);
  await fc.assert(property, { seed: 4, numRuns: 20, examples, endOnFailure: true });
});
