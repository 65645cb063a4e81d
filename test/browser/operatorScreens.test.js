import { expect, test } from './support/fixtures.js';

test('Dispenser Detail shows the live sale, nozzles, the last 10 sales, position and firmware', async ({
  phone,
  station,
}) => {
  const site = await station.site('Harbour Road');
  await site.sell(...Array(12).fill({}));
  await site.send({ type: 'heartbeat', pump: 1, firmware: '4.2.1', sale: { nozzle: 2, volume: 8, amount: 14.8 } });
  await phone.signIn();
  await phone.openDispenser();
  await expect(phone.part('condition')).toContainText(/Fueling.*8\.00\sLNozzle 2 · Unleaded.*14\.80 EUR/);
  await expect(phone.part('transaction-row')).toHaveCount(10);
  await expect(phone.part('fact-Position')).toContainText('53.50000, 9.90010');
  await expect(phone.part('fact-Firmware')).toContainText('4.2.1');
});

test("Transactions filters by site, dispenser, grade and the site's days", async ({ phone, station }) => {
  const site = await station.site('Harbour Road', { pumps: 2 });
  await (await station.site('Ring Road')).sell({});
  await site.sell(
    {},
    { pump: 2 },
    { pump: 2, nozzle: 2, volume: 7, endedAt: '2026-06-08T22:30:00Z' },
    { pump: 2, nozzle: 2, endedAt: '2026-06-08T21:30:00Z' },
  );
  const rows = phone.part('transaction-row');
  await phone.signIn();
  await phone.openTab('Transactions');
  await expect(rows).toHaveCount(5);
  await phone.pick(/^Site:/, 'Harbour');
  await expect(rows).toHaveCount(4);
  await phone.pick(/^Dispenser:/, 'Pump 2');
  await expect(rows).toHaveCount(3);
  await phone.pick(/^Grade:/, 'Unleaded');
  await expect(rows).toHaveCount(2);

  await phone.tap(/^Dates:/);
  await phone.fill({ From: '2026-03-09', To: '2026-06-09' });
  await expect(phone.sheet).toContainText('Choose at most 92 days. This range has 93');
  await phone.tap('Show these dates');
  await expect(phone.sheet).toBeVisible();
  await phone.fill({ From: '2026-06-09' });
  await phone.tap('Show these dates');
  await expect(rows).toHaveText([/7\.00\sL.*9 Jun 2026, 00:30:00/]);
});

test('Transaction Detail gives site-local times and explains each flag', async ({ phone, station }) => {
  const site = await station.site('Harbour Road');
  await site.sell(
    {
      amount: '37.02',
      startedAt: '2026-06-10T09:58:00Z',
      endedAt: '2026-06-10T10:00:00Z',
      paymentMethod: 'card',
      totalizerStart: 999990,
      totalizerEnd: 10,
    },
    { volume: 5, amount: 50, nozzle: 7, endedAt: '1999-01-01T00:00:00Z', status: 'voided' },
  );
  await phone.signIn();
  await phone.openTab('Transactions');
  await phone.tap(/^20\.00/);
  const facts = {
    Started: '10 Jun 2026, 11:58:00',
    Ended: '10 Jun 2026, 12:00:00',
    Amount: '37.00 EUR',
    'Pump charged': '37.02 EUR',
    'Payment method': 'card',
    'Totalizer before': '999,990.00 L',
    'Totalizer after': '10.00 L',
  };
  for (const [label, value] of Object.entries(facts))
    await expect(phone.part(`fact-${label}`)).toHaveText(label + value);
  for (const words of [/That is normal/, /rolled over/]) await expect(phone.text(words)).toBeVisible();

  await phone.tap('Back', /^5\.00/);
  for (const words of [
    /against the till/,
    /impossible end time/,
    /nozzle that is not set up/,
    /left out of every total/,
  ])
    await expect(phone.text(words)).toBeVisible();
});

test('the Map lists dispensers without coordinates under "No location"', async ({ phone, station }) => {
  await station.site('Harbour Road', { pumps: 3, located: 2 });
  await phone.signIn();
  await phone.openTab('Map');
  await expect(phone.button('Harbour Road, 3 idle')).toBeVisible();
  await phone.tap('No location (1)', /^Pump 3/);
  await expect(phone.part('fact-Position')).toContainText('No location');
});

test('Reports explains a bad range, and shows uptime and alerts', async ({ phone, station }) => {
  const site = await station.site('Harbour Road');
  await site.raise('warning', 'SLOW_FLOW');
  await phone.signIn();
  await phone.wait(900);
  await phone.openTab('Reports');
  await phone.fill({ From: '2026-06-11' });
  await expect(phone.text('The end date is before the start date')).toBeVisible();
  await phone.fill({ From: '2025-06-09' });
  await expect(phone.text('Choose at most 366 days. This range has 367')).toBeVisible();
  await phone.fill({ From: '2025-06-10' });

  await phone.tap('Generate report');
  await expect(phone.heading('Litres by day')).toBeVisible();
  await phone.tap('Back');
  await phone.choice('Dispenser uptime').click();
  await phone.tap('Generate report');
  await expect(phone.part('meter')).toHaveText(/^Pump 1 · Harbour Road(9\.\d\d|10\.00)%$/);
  await phone.tap('Back');
  await phone.choice('Alert summary').click();
  await phone.tap('Generate report');
  await expect(phone.part('meter')).toHaveText('SLOW_FLOW · Warning1');
  await phone.tap('Back');
  await expect(phone.part('report-row')).toHaveCount(3);
});

test('a site taken away shows a refusal in place of its cached dispenser', async ({ page, phone, station }) => {
  const [lost, kept] = [await station.site('Harbour Road', { pumps: 2 }), await station.site('Ring Road')];
  const user = await station.operator('operator@example.com', [lost, kept]);
  await phone.signIn(user.email);
  await phone.openDispenser('Pump 2');
  await expect(phone.part('condition')).toBeVisible();
  await station.admin.patch(`/users/${user.id}`, { siteIds: [kept.id] });
  await phone.wait();
  await expect(phone.part('condition')).toHaveCount(0);
  await expect(page.getByRole('alert')).toContainText(/site/);
});

test('a fill at about 14:20 three days ago is on the first page, once its day and time are given', async ({
  phone,
  station,
}) => {
  const site = await station.site('Harbour Road');
  const day = station.at('00:00') - 3 * 86_400_000;
  await site.trade(day, day + 86_000_000);
  await site.sell({ volume: 77, endedAt: '2026-06-07T14:21:00+02:00' });
  await phone.signIn();
  await phone.openTab('Transactions');
  await phone.tap(/^Dates:/);
  await phone.fill({ From: '2026-06-07', 'Up to time': '14.30' });
  await phone.tap('Show these dates');
  await expect(phone.part('transaction-row').filter({ hasText: '77.00' })).toBeInViewport();
});

test('a page that is turned while the list is still scrolling stays turned', async ({ page, phone, station }) => {
  const site = await station.site('Harbour Road');
  await site.sell(...Array.from({ length: 30 }, (_, index) => ({ volume: index + 1 })));
  await phone.signIn();
  await phone.openTab('Transactions');
  const rows = phone.part('transaction-row');
  await expect(rows).toHaveCount(25);
  await rows.nth(12).scrollIntoViewIfNeeded();

  await phone.button('Next').evaluate(async (next) => {
    const frame = () => new Promise(requestAnimationFrame);
    await frame().then(frame);
    next.scrollIntoView();
    await frame().then(frame);
    next.click();
  });
  // The list that has gone reports the end of its scroll a moment later.
  await page.waitForTimeout(500);
  await expect(rows).toHaveCount(5);
});

test('page 2 repeats no row of page 1 while sales arrive, and the header counts voids apart', async ({
  phone,
  station,
}) => {
  const site = await station.site('Harbour Road');
  const rows = phone.part('transaction-row');
  await site.sell(
    ...Array.from({ length: 30 }, (_, index) => ({
      volume: index + 1,
      externalId: `s${index}`,
      endedAt: new Date(station.now() - index * 1000).toISOString(),
    })),
  );
  await site.send({ type: 'void', externalId: 's0' });
  await phone.signIn();
  await phone.openTab('Transactions');
  await expect(phone.text('29 sales, 1 voided, newest first')).toBeVisible();
  await rows.last().scrollIntoViewIfNeeded();
  station.skip(1000);
  await site.sell({ volume: 99 }, { volume: 98 });
  await phone.wait();
  await phone.tap('Next');
  await expect(rows).toHaveText([26, 27, 28, 29, 30].map((litres) => new RegExp(`${litres}\\.00\\sL`)));
});

test('Dispensers lets go of a site that is archived, while an administrator can still read its sales', async ({
  phone,
  station,
}) => {
  const site = await station.site('Harbour Road');
  await station.site('Ring Road');
  await site.sell({});
  await phone.signIn();
  await phone.openTab('Dispensers');
  await phone.pick(/^Site:/, 'Harbour');
  await station.admin.patch(`/sites/${site.id}`, { archived: true });
  await phone.wait(60);
  await expect(phone.part('dispenser-row')).toHaveText([/Ring Road/]);
  await phone.openTab('Transactions');
  await phone.pick(/^Site:/, 'Harbour');
  await expect(phone.part('transaction-row')).toHaveCount(1);
});

test('a sales summary of yesterday lists each site with its warnings, and says who made it', async ({
  page,
  phone,
  station,
}) => {
  const endedAt = '2026-06-09T12:00:00+02:00';
  await (await station.site('Harbour Road')).sell({ endedAt, amount: 50 });
  await (await station.site('Ring Road')).sell({ endedAt, volume: 5 });
  await phone.signIn();
  await phone.openTab('Reports');
  await phone.choice('Yesterday').click();
  await phone.tap('Generate report');
  await expect(phone.part('site-total')).toHaveText([
    /^Harbour Road20\.00\sL.*1 amount mismatch/,
    /^Ring Road5\.00\sL/,
  ]);
  await expect(phone.text(/^May differ from the tills:.*1 amount mismatch/)).toBeVisible();

  await phone.tap('Back');
  await expect(phone.part('report-row')).toContainText('Made 10 Jun 2026, 09:30 by admin@example.com');
  await phone.pick(/^Site:/, 'Ring');
  await phone.tap('Generate report');
  const download = page.waitForEvent('download');
  await phone.tap('Download CSV');
  expect((await download).suggestedFilename()).toMatch(/ring-road/i);
});

test('the Map puts sites where they are, merges near ones and zooms with a scale', async ({ phone, station }) => {
  const places = { Hamburg: [53.55, 9.99], Altona: [53.55, 9.93], Munich: [48.14, 11.58], Paris: [48.86, 2.35] };
  for (const [name, [lat, lng]] of Object.entries(places)) await station.site(name, { lat, lng, located: 0 });
  await phone.signIn();
  await phone.openTab('Map');
  const pins = [/^Zoom in on 2 sites/, /^Munich/, /^Paris/].map((name) => phone.button(name));
  const [north, munich, paris] = await Promise.all(pins.map((pin) => pin.boundingBox()));
  expect(north.y).toBeLessThan(paris.y);
  expect(paris.y).toBeLessThan(munich.y);
  expect(paris.x).toBeLessThan(north.x);

  const scale = await phone.part('map-scale').textContent();
  await pins[0].click();
  await expect(phone.button(/^Altona/)).toBeVisible();
  await expect(phone.part('map-scale')).not.toHaveText(scale);
});

test("a dispenser's nozzle shows the price last sold and its meter", async ({ phone, station }) => {
  await (await station.site('Harbour Road')).sell({ unitPrice: '1.759', totalizerEnd: '1234.5' });
  await phone.signIn();
  await phone.openDispenser();
  await expect(phone.part('nozzle-row').first()).toContainText(/1\.759.*1,234\.50/);
});
