import { expect, test } from './support/fixtures.js';

let site;

test.beforeEach(async ({ phone, station }) => {
  site = await station.site('Harbour Road', { pumps: 2 });
  await site.sell({}, { pump: 9, volume: 12 });
  await phone.signIn();
  await phone.tap('Settings', /^Sites Admin/, /^Harbour Road/);
});

async function confirm(phone, name) {
  await phone.tap(name);
  await phone.sheet.getByRole('button', { name }).click();
}

test('replacing a gateway key asks first, and shows the new one once to copy', async ({ context, page, phone }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await expect(phone.part('fact-Last called')).toContainText('just now');
  await confirm(phone, 'Replace gateway key');
  await phone.tap('Copy');
  await expect(phone.button('Copied')).toBeVisible();
  await expect(phone.part('secret')).toHaveText(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(site.beat()).rejects.toMatchObject({ status: 401 });
  await phone.tap('Back', /^Harbour Road/);
  await expect(phone.button('Replace gateway key')).toBeVisible();
  await expect(phone.part('secret')).toHaveCount(0);
});

test('a site lists its refused sales with their reasons', async ({ phone }) => {
  await phone.tap(/^Refused sales/);
  await expect(phone.text('Pump 9 · 12.00 L')).toBeVisible();
  await expect(phone.text(/pump 9 is not set up/)).toBeVisible();
});

test('an archived site leaves the live screens, can be reported on, and can be restored', async ({ phone }) => {
  await confirm(phone, 'Archive site');
  await expect(phone.button('Restore site')).toBeVisible();
  await phone.tap('Back', 'Back', 'Back');
  await expect(phone.text('No dispensers yet')).toBeVisible();

  await phone.openTab('Reports');
  await phone.pick(/^Site:/, 'Harbour');
  await phone.tap('Generate report');
  await expect(phone.part('fact-Volume')).toContainText('20.00 L');
  await phone.tap('Back');
  await phone.openTab('Dashboard');
  await phone.tap('Open Sites Admin', /^Harbour Road.*Archived/, 'Restore site');
  await expect(phone.button('Archive site')).toBeVisible();
  await phone.tap('Back', 'Back');
  await expect(phone.button('Idle: 2')).toBeVisible();
});

test('only a dispenser without sales can be deleted', async ({ phone }) => {
  await phone.tap(/^Pump 1/);
  await confirm(phone, 'Delete dispenser');
  await expect(phone.sheet).toContainText('Archive the site instead');
  await phone.tap('Close', 'Back', /^Pump 2/);
  await confirm(phone, 'Delete dispenser');
  await expect(phone.text(/^Pump number \d/)).toHaveText(['Pump number 1']);
});

test('an error stands beside its field, and what was typed is never lost unasked', async ({ phone }) => {
  const price = phone.field('Price (EUR/L)').first();
  await phone.tap('Add dispenser');
  await phone.fill({ Name: 'ố'.repeat(40), 'Pump number': '2' });
  await price.fill('24,280');
  await phone.tap('Save');
  await expect(phone.part('nozzle').first()).toContainText('24,280 can be read two ways. Type 24280 or 24.280');
  await price.fill('24 280');
  await phone.tap('Save');
  await expect(phone.field('Pump number')).toHaveAttribute('aria-invalid', 'true');

  await phone.tap('Back', 'Keep editing');
  await expect(phone.field('Name')).toHaveValue('ố'.repeat(40));
  await phone.tap('Back', 'Discard');
  await expect(phone.button('Add dispenser')).toBeVisible();
});

test('a dispenser takes up to 8 nozzles', async ({ phone }) => {
  await phone.tap(/^Pump 1/, ...Array(6).fill('Add nozzle'));
  await expect(phone.field('Nozzle number').last()).toHaveValue('8');
  await expect(phone.button('Add nozzle')).toHaveCount(0);
});

test('a double tap saves once', async ({ phone, station }) => {
  await phone.tap('Back', 'New site');
  await phone.fill({ Name: 'Ring Road', Latitude: '10,776', Longitude: '106,7' });
  await phone.pick(/^Time zone/, 'ho chi minh');
  await phone.pick(/^Currency/, 'vnd');
  await phone.button('Save').evaluate((button) => [button.click(), button.click()]);
  await expect(phone.text('Asia/Ho_Chi_Minh · VND')).toBeVisible();
  expect((await station.admin.get('/sites')).items).toMatchObject([
    { name: 'Harbour Road' },
    { name: 'Ring Road', lat: 10.776, lng: 106.7 },
  ]);
});

test('a position comes from the device, or from a pin', async ({ context, phone, station }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -31.95, longitude: 115.86 });
  await phone.tap(/^Pump 1/, 'Use my position');
  await expect(phone.field('Latitude')).toHaveValue('-31.950000');

  // 100 points north of the pin, at about a quarter of a metre each.
  const { width, height } = await phone.part('map').boundingBox();
  await phone.part('map').tap({ position: { x: width / 2, y: height / 2 - 100 } });
  await expect(phone.field('Latitude')).toHaveValue(/^-31\.949[78]/);
  await phone.tap('Save');
  await expect
    .poll(() => station.admin.get(`/dispensers/${site.dispensers[0].id}`))
    .toMatchObject({ lat: expect.closeTo(-31.9498, 4), lng: expect.closeTo(115.86, 4) });
});

test('the Audit Log pages through events in words', async ({ phone, station }) => {
  for (let number = 1; number <= 25; number += 1)
    await station.admin.patch(`/sites/${site.id}`, { name: `Road ${number}` });
  await phone.tap('Back', 'Back', /^Audit Log/);
  await expect(phone.part('audit-row')).toHaveCount(25);
  await expect(phone.part('audit-row').first()).toContainText(/Road 25.*admin@example\.com · 10 Jun 2026, 09:30/);
  await phone.tap('Next');
  await expect(phone.text(/^Created.*site.*Harbour Road/)).toBeVisible();
});

test("a new dispenser starts from the site's last one", async ({ phone, station }) => {
  await phone.tap('Add dispenser');
  await expect(phone.text(/does not (reprice|change)/).first()).toBeVisible();
  await phone.tap('Save');
  await expect(phone.text('Pump number 3')).toBeVisible();
  const { id } = (await station.admin.get('/dispensers')).items.at(-1);
  expect(await station.admin.get(`/dispensers/${id}`)).toMatchObject({
    name: 'Pump 3',
    nozzles: [{ grade: 'Diesel', unitPrice: '1.850' }, { grade: 'Unleaded' }],
  });
});

test('a save changes only what its user changed', async ({ phone, station }) => {
  const path = `/dispensers/${site.dispensers[0].id}`;
  await phone.tap(/^Pump 1/);
  await phone.field('Price (EUR/L)').first().fill('1.70');
  const nozzles = [
    { number: 1, grade: 'Diesel', unitPrice: '1.850' },
    { number: 2, grade: 'Unleaded', unitPrice: '1.990' },
  ];
  await station.admin.patch(path, { name: 'Island A', nozzles });
  await phone.tap('Save');
  await expect(phone.text('Island A')).toBeVisible();
  expect((await station.admin.get(path)).nozzles).toMatchObject([{ unitPrice: '1.700' }, { unitPrice: '1.990' }]);
});

test('a double tap on the confirmation does not undo it', async ({ page, phone, station }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await phone.tap('Archive site');
  const { x, y } = await phone.sheet.getByRole('button', { name: 'Archive site' }).boundingBox();
  await page.touchscreen.tap(x + 50, y + 20);
  await expect(phone.button('Restore site')).toBeDisabled();
  await page.touchscreen.tap(x + 50, y + 20);
  await expect(phone.button('Restore site')).toBeEnabled();
  expect(await station.admin.get(`/sites/${site.id}`)).toMatchObject({ archived: true });
});

test('a name that another site has is refused beside its field', async ({ phone }) => {
  await phone.tap('Back');
  await phone.createSite(' harbour  ROAD ');
  await expect(phone.field('Name')).toHaveAttribute('aria-invalid', 'true');
});

test('sites and users can be searched', async ({ page, phone, station }) => {
  await station.site('Ring Road');
  await station.operator('tom@example.com', [site]);
  await phone.tap('Back');
  await page.getByRole('searchbox').fill('ring');
  await expect(phone.button(/Road/)).toHaveText([/Ring Road/]);
  await phone.tap('Back', /^Users Admin/);
  await page.getByRole('searchbox').fill('TOM');
  await expect(phone.button(/@example/)).toHaveText([/tom@/]);
});
