import { expect, test } from './support/fixtures.js';

test('the tiles fit a small phone, and each opens a list of the same total', async ({ page, phone, station }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const site = await station.site('Harbour Road', { pumps: 6, online: false });
  await station.site('Ring Road', { pumps: 3 });
  await site.send(
    { type: 'heartbeat', pump: 1, sale: { nozzle: 1, volume: '7.5', amount: '13.88' } },
    { type: 'heartbeat', pump: 2, locked: true },
    ...[3, 4, 5].map((pump) => ({ type: 'heartbeat', pump })),
  );
  await site.raise('critical', 'Leak detected', 3);
  await phone.signIn();
  await expect(phone.text('6 of 9 available')).toBeVisible();
  await phone.pick(/^Site:/, 'harbour');

  for (const [word, count] of Object.entries({ Fueling: 1, Idle: 2, Offline: 1, Locked: 1, Alert: 1 })) {
    await expect(phone.button(`${word}: ${count}`)).toBeInViewport({ ratio: 1 });
    await phone.tap(`${word}: ${count}`);
    await expect(phone.part('dispenser-row')).toHaveText(Array(count).fill(new RegExp(`${word}.*Harbour Road`)));
    if (word === 'Fueling') await expect(phone.part('dispenser-row')).toContainText('7.50 L');

    // A search left behind must not shorten the next tile's list.
    await page.getByRole('searchbox').fill('nothing');
    await expect(phone.text('No dispensers match')).toBeVisible();
    await phone.openTab('Dashboard');
  }
});

test('the top line follows the worst problem, leads to it, and is absent when all is well', async ({
  phone,
  station,
}) => {
  const site = await station.site('Harbour Road');
  const other = await station.site('Ring Road');
  const problem = phone.part('problem');
  await phone.signIn();
  await expect(problem).toHaveCount(0);
  await expect(phone.text('All clear')).toBeVisible();

  await phone.wait(100);
  await site.send({ type: 'heartbeat', pump: 1, locked: true });
  await site.raise('critical', 'Leak detected');
  await expect(problem).toContainText(/1 open critical alert.*Pump 1, Harbour Road · Leak detected/);
  await expect(phone.button('Alert: 0')).toBeVisible();
  await problem.click();
  await expect(phone.part('condition')).toContainText(/Locked.*Fault not cleared.*Locked at the site/);
  await phone.tap(/^Acknowledge Leak/, 'Acknowledge', 'Back');

  await expect(problem).toContainText(/1 silent gateway.*Ring Road · went silent 1 min ago/);
  await expect(phone.part('other-problems')).toContainText('1 fault not cleared');
  await problem.click();
  await expect(phone.part('dispenser-row')).toHaveText([/Offline.*Ring Road/]);
  await other.beat();
  await phone.openTab('Dashboard');

  await expect(problem).toContainText('1 critical fault not cleared');
  await expect(phone.text('All clear')).toHaveCount(0);
  await site.send(
    { type: 'alert-resolved', pump: 1, code: 'Leak detected' },
    { type: 'heartbeat', pump: 1, locked: false },
  );
  await phone.wait();
  await expect(problem).toHaveCount(0);
});

test('it is not all clear while a gateway is silent', async ({ phone, station }) => {
  const site = await station.site('Harbour Road');
  await phone.signIn();
  await phone.wait(100);
  await expect(phone.part('problem')).toContainText('1 silent gateway');
  await expect(phone.text('All clear')).toHaveCount(0);
  await site.beat();
  await phone.wait();
  await expect(phone.text('All clear')).toBeVisible();
});

test('it is not all clear while no pump is available', async ({ phone, station }) => {
  const site = await station.site('Harbour Road', { pumps: 3 });
  await site.send(...[1, 2, 3].map((pump) => ({ type: 'heartbeat', pump, locked: true })));
  await phone.signIn();
  await expect(phone.part('problem')).toContainText('1 site with no pump available');
  await expect(phone.text('All clear')).toHaveCount(0);
});

test("a critical alert is in view on its pump under 30 newer warnings, and from another site's view", async ({
  phone,
  station,
}) => {
  const site = await station.site('Harbour Road');
  await station.site('Ring Road');
  await site.raise('critical', 'Leak detected');
  for (let number = 1; number <= 30; number += 1) await site.raise('warning', `Warning ${number}`);
  await phone.signIn();
  await phone.pick(/^Site:/, 'Ring');
  await expect(phone.part('problem')).toContainText('1 critical alert elsewhere');
  await phone.part('problem').click();
  await expect(phone.part('alert-row').filter({ hasText: 'Leak detected' })).toBeInViewport();
});

test('a flood of warnings does not hide older critical alerts', async ({ phone, station }) => {
  const site = await station.site('Harbour Road', { pumps: 2 });
  await site.raise('critical', 'Leak detected');
  await site.raise('critical', 'Meter fault', 2);
  for (let number = 1; number <= 6; number += 1) await site.raise('warning', `Warning ${number}`, 2);
  await phone.signIn();

  await expect(phone.part('alert-row')).toHaveText(
    [6, 5, 4, 3, 2].map((number) => new RegExp(`Warning ${number}Pump 2 · Harbour RoadWarning · just now`)),
  );
  await phone.part('problem').click();
  await expect(phone.part('alert-row')).toHaveText([/Meter fault/, /Leak detected/]);
  await phone.tap('Back', 'Newest alerts: 8 open, 2 critical');
  await expect(phone.part('alert-row')).toHaveCount(8);
  await phone.tap('Back', /^Warning 6/);
  await expect(phone.heading('Pump 2')).toBeVisible();
});

test('an alert is acknowledged in a sheet, and whoever was first keeps their note', async ({ phone, station }) => {
  const site = await station.site('Harbour Road');
  const { api } = await station.operator('operator@example.com', [site]);
  await site.raise('warning', 'Slow flow');
  await site.raise('info', 'Paper low');
  await phone.signIn();

  await phone.tap(/^Acknowledge Paper/);
  await phone.fill({ 'Note (optional)': 'Refilled' });
  await phone.tap('Acknowledge');
  await expect(phone.part('alert-row')).toHaveText([/Slow flow/]);

  await phone.tap(/^Acknowledge Slow/);
  await phone.fill({ 'Note (optional)': 'Mine' });
  const [{ id }] = (await api.get('/alerts?state=open')).items;
  await api.post(`/alerts/${id}/acknowledge`, { note: 'Filter ordered' });
  await phone.wait();
  await phone.tap('Acknowledge');
  await expect(phone.sheet).toContainText(/operator@example\.com.*Filter ordered/);
  expect((await api.get('/alerts')).items.map(({ ackNote }) => ackNote)).toEqual(['Refilled', 'Filter ordered']);
});

test('the site filter is searchable, applies to every part and is remembered', async ({ page, phone, station }) => {
  const chosen = await station.site('Cửa hàng số 27', { pumps: 2 });
  const other = await station.site('Ring Road');
  await chosen.sell({ volume: 10 });
  await other.sell({ volume: 30 });
  await other.raise('warning', 'Slow flow');
  await phone.signIn();
  await phone.pick('Site: All sites', ' CUA hang ');
  await expect(phone.button('Idle: 2')).toBeVisible();
  await page.reload();

  await expect(phone.button('Site: Cửa hàng số 27')).toBeVisible();
  await expect(phone.part('totals')).toContainText('10.00 L');
  await expect(phone.part('chosen-hour')).toContainText('10.00 L');
  await expect(phone.text('All clear')).toBeVisible();
  await expect(phone.button('Alerts, 1 open')).toBeVisible();
});

for (const [how, remove] of Object.entries({
  archived: ({ admin }, site) => admin.patch(`/sites/${site.id}`, { archived: true }),
  unassigned: ({ admin }, site, user) =>
    admin.patch(`/users/${user.id}`, { siteIds: user.siteIds.filter((id) => id !== site.id) }),
})) {
  test(`the filter falls back to all sites when its site is ${how}`, async ({ phone, station }) => {
    const site = await station.site('Harbour Road', { pumps: 2 });
    const user = await station.operator('operator@example.com', [site, await station.site('Ring Road')]);
    await phone.signIn(user.email);
    await phone.pick(/^Site:/, 'Harbour');
    await expect(phone.button('Idle: 2')).toBeVisible();
    await remove(station, site, user);
    await phone.wait();
    await expect(phone.button('Site: All sites')).toBeVisible();
    await expect(phone.button('Idle: 1')).toBeVisible();
  });
}
