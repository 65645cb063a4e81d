import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures.js';

const OPERATOR = 'operator@example.com';

test('1. Admin creates a site', async ({ phone }) => {
  await phone.signIn();
  await expect(phone.text('No dispensers yet')).toBeVisible();
  await phone.tap('Open Sites Admin');
  await phone.createSite('Harbour Road');
  await phone.tap(/^Harbour Road/, 'Add dispenser', 'Add nozzle');
  await phone.fill({ Name: 'Pump 1', 'Pump number': '1' });
  for (const [index, grade] of ['Diesel', 'Unleaded'].entries()) {
    await phone.field('Grade').nth(index).fill(grade);
    await phone.field('Price (EUR/L)').nth(index).fill('1,85');
  }
  await phone.tap('Save');
  await expect(phone.text('Pump number 1')).toBeVisible();
  await phone.tap('Back', 'Back');

  await expect(phone.button('Offline: 1')).toBeVisible();
  await expect(phone.text('0 of 1 available')).toBeVisible();
  await phone.openDispenser();
  await expect(phone.text('1.850 EUR/L')).toHaveCount(2);
});

test('2. Dispenser comes online', async ({ phone, station }) => {
  const site = await station.site('Harbour Road', { online: false });
  await phone.signIn();
  await phone.openTab('Dispensers');
  await expect(phone.part('dispenser-row')).toContainText(/Offline.*Never seen/);
  await site.beat();
  await expect(phone.part('dispenser-row')).toContainText(/Idle.*Last seen just now/, { timeout: 10_000 });
});

test('3. Sale recorded', async ({ phone, station }) => {
  const site = await station.site('Harbour Road');
  await phone.signIn();
  await site.send({ type: 'sale-start', pump: 1, nozzle: 1 });
  await phone.wait();
  await expect(phone.button('Fueling: 1')).toBeVisible();
  await site.sell({ volume: '20.000', unitPrice: '1.850' });
  await phone.wait();
  await expect(phone.button('Idle: 1')).toBeVisible();
  await phone.openTab('Transactions');
  await expect(phone.part('transaction-row')).toContainText('37.00 EUR');
});

test('4. Pagination', async ({ phone, station }) => {
  const site = await station.site('Harbour Road');
  const newestFirst = Array.from({ length: 60 }, (_, index) => index + 1);
  await site.sell(...newestFirst.map((volume) => ({ volume, endedAt: new Date(station.now() - volume * 60_000) })));
  const rows = (from, to) => newestFirst.slice(from, to).map((volume) => new RegExp(`\\D${volume}\\.00\\sL`));

  await phone.signIn();
  await phone.openTab('Transactions');
  await expect(phone.part('transaction-row')).toHaveText(rows(0, 25));
  await phone.tap('Next');
  await expect(phone.part('transaction-row')).toHaveText(rows(25, 50));

  // A new sale and a late one neither repeat nor skip a row.
  await site.sell({ volume: 98 }, { volume: 99, endedAt: new Date(station.now() - 55 * 60_000) });
  await phone.tap('Next');
  await expect(phone.part('transaction-row')).toHaveText(rows(50, 60));
  await expect(phone.button('Next')).toBeDisabled();
  await phone.tap('Previous', 'Previous');
  await expect(phone.part('transaction-row')).toHaveText(rows(0, 25));
  await phone.tap('Back to the latest sales');
  await expect(phone.part('transaction-row').first()).toContainText('98.00 L');
});

test('5. Lock acknowledged', async ({ phone, station }) => {
  const site = await station.site('Harbour Road');
  await station.operator(OPERATOR, [site], true);
  await phone.signIn(OPERATOR);
  await phone.openDispenser();
  await phone.tap('Lock');
  await expect(phone.sheet).toContainText('not an emergency stop');
  await phone.fill({ 'Reason (optional)': 'Hose is split' });
  await phone.tap('Lock dispenser');
  await expect(phone.button('Pending')).toBeDisabled();

  await site.answerCommand();
  await phone.wait();
  await expect(phone.text('Locked')).toBeVisible();
  await expect(phone.button('Unlock')).toBeEnabled();

  await phone.tap('Back');
  await phone.openTab('Dashboard');
  await phone.tap('Settings', 'Sign out');
  await phone.signIn();
  await phone.tap('Settings', /^Audit Log/);
  await expect(
    phone.part('audit-row').filter({ hasText: OPERATOR }).filter({ hasText: 'Hose is split' }),
  ).toContainText(/lock.*Pump 1/i);
});

test('6. No control permission', async ({ phone, station }) => {
  const site = await station.site('Harbour Road');
  const { api } = await station.operator(OPERATOR, [site]);
  await phone.signIn(OPERATOR);
  await phone.openDispenser();
  await expect(phone.part('condition')).toContainText('Idle');
  await expect(phone.button(/lock/i)).toHaveCount(0);
  await expect(api.post(`/dispensers/${site.dispensers[0].id}/commands`, { type: 'lock' })).rejects.toMatchObject({
    status: 403,
  });
});

test('7. Command timeout', async ({ phone, station }) => {
  await station.site('Harbour Road');
  await phone.signIn();
  await phone.openDispenser();
  await phone.tap('Lock', 'Lock dispenser');
  await expect(phone.button('Pending')).toBeDisabled();
  await phone.wait(31);
  await expect(phone.part('condition')).toContainText('timed out');
  await expect(phone.button('Lock')).toBeEnabled();
});

test('8. Heartbeat loss', async ({ phone, station }) => {
  await station.site('Harbour Road');
  await phone.signIn();
  await phone.openTab('Map');
  await phone.tap('Harbour Road, 1 idle');
  await expect(phone.button('Pump 1, idle').getByTestId('pin')).toHaveCSS('background-color', 'rgb(29, 78, 216)');
  await phone.wait(100);
  await expect(phone.button('Pump 1, offline').getByTestId('pin')).toHaveCSS('background-color', 'rgb(86, 94, 108)');
  await phone.tap('Pump 1, offline');
  await phone.part('dispenser-row').click();
  await expect(phone.part('condition')).toContainText('Offline');
});

test('9. Critical alert', async ({ page, phone, station }) => {
  // A headless browser shows no notifications, so this stands in for its tray.
  await page.addInitScript(() => {
    globalThis.tray = [];
    globalThis.Notification = class {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title, { body }) {
        globalThis.tray.push({ title, body });
      }
    };
  });
  const site = await station.site('Harbour Road');
  const listening = page.waitForRequest(/feed\?after/);
  await phone.signIn();
  await listening;

  await site.raise('critical', 'Leak detected');
  await expect
    .poll(() => page.evaluate(() => globalThis.tray))
    .toEqual([{ title: 'Critical: Leak detected', body: 'Pump 1 · Harbour Road' }]);
  await expect(phone.button('Alert: 1')).toBeVisible();

  await phone.tap('Alerts, 1 open', /^Acknowledge Leak/);
  await phone.fill({ 'Note (optional)': 'Engineer called' });
  await phone.tap('Acknowledge');
  await expect(phone.part('alert-row')).toContainText('Acknowledged by admin@example.com: “Engineer called”');
});

test('10. Sales report', async ({ page, phone, station }) => {
  const site = await station.site('=1+1');
  await site.sell({ volume: '20.000' }, { volume: '10.100' }, { volume: '5.000', grade: 'Dầu DO 0,05-II' });
  await phone.signIn();
  await expect(phone.part('totals')).toContainText(/35\.10\sL.*64\.94 EUR.*3 sales/);

  await phone.openTab('Reports');
  await phone.tap('Generate report');
  await expect(phone.part('fact-Sales')).toHaveText('Sales3');
  await expect(phone.part('fact-Volume')).toContainText('35.10 L');
  await expect(phone.part('fact-Amount in EUR')).toContainText('64.94 EUR');

  const [download] = await Promise.all([page.waitForEvent('download'), phone.tap('Download CSV')]);
  expect(download.suggestedFilename()).toMatch(/\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeff[^]*'=1\+1.*"Dầu DO 0,05-II".*5\.000.*9\.25/);
  await phone.tap('Back');
  await expect(phone.part('report-row')).toContainText(/Sales summary.*Ready/);
});

test('11. Dark mode', async ({ page, phone, station }) => {
  const expectDark = (title) => expect(phone.heading(title)).toHaveCSS('color', 'rgb(243, 244, 246)');
  await station.site('Harbour Road');
  await phone.signIn();
  await phone.tap('Settings');
  await phone.choice('Light').click();
  await expect(phone.heading('Settings')).toHaveCSS('color', 'rgb(17, 24, 39)');
  await phone.choice('Dark').click();
  await expectDark('Settings');
  await expect.poll(async () => (await station.admin.get('/me')).theme).toBe('dark');

  await phone.loseSignal();
  await page.reload();
  await expectDark('Settings');
  await phone.tap('Back');
  for (const tab of ['Dashboard', 'Dispensers', 'Transactions', 'Map', 'Reports']) {
    await phone.openTab(tab);
    await expectDark(tab);
  }
});

test('12. Offline client', async ({ context, phone, station }) => {
  await station.site('Harbour Road');
  await phone.signIn();
  await phone.openDispenser();
  await expect(phone.button('Lock')).toBeEnabled();

  await context.setOffline(true);
  await expect(phone.text('Offline — data from 09:30')).toBeVisible();
  await expect(phone.button('Lock')).toBeDisabled();

  await context.setOffline(false);
  await expect(phone.button('Lock')).toBeEnabled();
  await expect(phone.text(/^Offline —/)).toHaveCount(0);
});
