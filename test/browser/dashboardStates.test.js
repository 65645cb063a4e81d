import { expect, test } from './support/fixtures.js';

const READING = '**/api/dashboard*';

/** Holds back the Dashboard's replies until the returned function is called. */
async function stall(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(READING, (route) => released.then(() => route.continue()));
  return release;
}

test('the first load shows a skeleton, then that there are no sales yet', async ({ page, phone, station }) => {
  await station.site('Harbour Road');
  const release = await stall(page);
  await phone.trySignIn();
  await expect(page.getByRole('progressbar', { name: 'Loading the Dashboard' })).toBeVisible();
  release();
  await expect(phone.part('totals')).toContainText(/0\.00\sL.*No sales yet/);
  await expect(phone.part('hourly')).not.toContainText('Peak');
});

test('a refresh is one request, and a slow one spins without blanking or shifting anything', async ({
  page,
  phone,
  station,
}) => {
  const site = await station.site('Harbour Road');
  const listening = page.waitForRequest(/feed\?after/);
  await phone.signIn();
  await listening;
  const before = await phone.part('hourly').boundingBox();
  const requests = [];
  page.on('request', (request) => requests.push(new URL(request.url()).pathname));

  const release = await stall(page);
  await site.send({ type: 'sale-start', pump: 1, nozzle: 1 });
  await phone.wait();
  await expect(page.getByRole('progressbar', { name: 'Refreshing' })).toBeVisible();
  expect(await phone.part('hourly').boundingBox()).toEqual(before);
  release();
  await expect(phone.button('Fueling: 1')).toBeVisible();
  expect(await phone.part('hourly').boundingBox()).toEqual(before);
  expect(requests).toEqual(['/api/dashboard']);
});

test("one site's figures never show under another's name", async ({ page, phone, station }) => {
  await (await station.site('Harbour Road')).sell({ volume: 11 });
  await (await station.site('Ring Road')).sell({ volume: 22 });
  await phone.signIn();
  await phone.pick(/^Site:/, 'Harbour');
  await expect(phone.part('totals')).toContainText('11.00 L');

  const release = await stall(page);
  await phone.pick(/^Site:/, 'Ring');
  await expect(phone.button('Site: Ring Road')).toBeVisible();
  expect((await phone.part('totals').allTextContents()).join()).not.toContain('11.00');
  release();
  await expect(phone.part('totals')).toContainText('22.00 L');
});

test('an operator with no dispensers is not offered Sites Admin', async ({ phone, station }) => {
  await station.operator('operator@example.com', [await station.site('Harbour Road', { pumps: 0 })]);
  await phone.signIn('operator@example.com');
  await expect(phone.text('No dispensers yet')).toBeVisible();
  await expect(phone.button('Open Sites Admin')).toHaveCount(0);
});

test('a server error offers a retry, keeps cached figures and signs nobody out', async ({ page, phone, station }) => {
  const fail = () =>
    page.route(READING, (route) =>
      route.fulfill({ status: 503, json: { error: { code: 'unavailable', message: 'Down' } } }),
    );
  await (await station.site('Harbour Road')).sell({});
  await fail();
  await phone.trySignIn();
  await expect(phone.text("Couldn't load. Retry")).toBeVisible();
  await expect(phone.part('totals')).toHaveCount(0);
  await phone.tap('Retry');
  await page.unroute(READING);
  await phone.wait();
  await expect(phone.part('totals')).toContainText('37.00 EUR');

  await fail();
  await phone.wait();
  await expect(phone.text("Couldn't load. Retry")).toBeVisible();
  await expect(phone.part('totals')).toContainText('37.00 EUR');
  await expect(phone.text('Last updated 09:30')).toBeVisible();
});

test('a Wi-Fi login page in place of a reply does not replace the figures', async ({ page, phone, station }) => {
  await station.site('Harbour Road');
  await phone.signIn();
  await phone.openTab('Dispensers');
  await expect(phone.part('dispenser-row')).toHaveCount(1);
  await page.route('**/api/dispensers*', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Log in</h1>' }),
  );
  await phone.wait();
  await expect(phone.text("Couldn't load. Retry")).toBeVisible();
  await expect(phone.part('dispenser-row')).toHaveCount(1);
});

test("offline after a restart it shows the cache, dated once the site's midnight has passed", async ({
  page,
  phone,
  station,
}) => {
  await (await station.site('Harbour Road')).sell({});
  await phone.signIn();
  await phone.loseSignal();
  await page.reload();
  await expect(phone.text('Offline — data from 09:30')).toBeVisible();
  await expect(phone.part('totals')).toContainText(/Today.*37\.00 EUR/);

  // It is 00:30 at the site, but still 10 June on the phone.
  await phone.wait(9 * 3600);
  await expect(phone.heading('Wed 10 Jun')).toBeVisible();
  await expect(phone.part('totals')).not.toContainText(/today/i);
});

test('offline, a row or tile not opened before shows the newest that the phone knows', async ({
  page,
  phone,
  station,
}) => {
  const site = await station.site('Harbour Road');
  await station.site('Ring Road');
  await phone.signIn();
  await phone.tap(/^Harbour Road/);
  await expect(phone.text('All clear')).toBeVisible();
  await phone.pick(/^Site:/, 'All sites');
  await site.sell({});
  await site.raise('critical', 'Leak detected');
  await phone.wait();
  await expect(phone.part('site-row').first()).toContainText('1 critical alert');
  await phone.loseSignal();
  await page.reload();
  const banner = phone.text(/^Offline — data from/);

  await phone.tap(/^Harbour Road/);
  await expect(banner).toBeVisible();
  await expect(phone.part('problem')).toContainText('1 open critical alert');
  await expect(phone.part('totals')).toContainText('37.00 EUR');
  await phone.pick(/^Site:/, 'Ring');
  await expect(banner).toBeVisible();
  await expect(phone.text('All clear')).toHaveCount(0);
  await phone.tap('Idle: 1');
  await expect(phone.text(/^Offline/).first()).toBeVisible();
});

test('a stalled connection is marked as old within two refreshes, on the next screen too', async ({
  page,
  phone,
  station,
}) => {
  await station.site('Harbour Road');
  await phone.signIn();
  await phone.tap('Idle: 1');
  await expect(phone.part('dispenser-row')).toHaveCount(1);
  await phone.openTab('Dashboard');
  await page.route('**/api/**', () => {});
  await phone.wait();
  await phone.wait();
  await expect(phone.text('Last updated 09:30')).toBeVisible({ timeout: 3000 });
  await expect(phone.text('All clear')).toHaveCount(0);
  await phone.tap('Idle: 1');
  await expect(phone.text(/data from 09:30/)).toBeVisible({ timeout: 3000 });
});

test('a phone whose clock is wrong still shows true ages and days', async ({ page, phone, station }) => {
  await (await station.site('Harbour Road')).raise('warning', 'Slow flow');
  await page.clock.setSystemTime(station.now() + 3 * 86_400_000);
  await phone.signIn();
  await expect(phone.heading('Today')).toBeVisible();
  await expect(phone.part('alert-row')).toContainText('just now');
});

for (const [reducedMotion, animated] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`with motion set to ${reducedMotion}, a sheet ${animated ? 'fades' : 'does not fade'} in`, async ({
    page,
    phone,
    station,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await station.site('Harbour Road');
    await phone.signIn();
    await page.evaluate(() =>
      globalThis.addEventListener('animationstart', ({ target }) => {
        globalThis.faded ||= Boolean(target.querySelector('[aria-modal]'));
      }),
    );
    await phone.tap(/^Site:/);
    await expect(phone.sheet).toBeVisible();
    expect(await page.evaluate(() => Boolean(globalThis.faded))).toBe(animated);
  });
}

const LONG_NAME = 'Cửa hàng xăng dầu số 27, Quốc lộ 1A, phường Tân Thới Hiệp, Thành phố Hồ Chí Minh';

for (const width of [320, 430, 1024]) {
  test(`at ${width} wide 247,720,460 VND is whole and inside the page, beside an 80-character name`, async ({
    page,
    phone,
    station,
  }) => {
    await page.setViewportSize({ width, height: 800 });
    const site = await station.site(LONG_NAME, { currency: 'VND' });
    await station.site('Ring Road');
    await site.sell({ volume: '10000', unitPrice: '24772.046', amount: '247720999' });
    await site.raise('critical', 'Leak detected');
    await phone.signIn();
    expect(LONG_NAME).toHaveLength(80);

    const spilling = () =>
      phone
        .part('dashboard')
        .locator('[dir=auto]')
        .filter({ hasNotText: 'Cửa hàng' })
        .evaluateAll((texts) =>
          texts
            .filter(
              (text) =>
                text.scrollWidth > text.clientWidth + 1 ||
                text.getBoundingClientRect().right > globalThis.innerWidth - 16,
            )
            .map((text) => text.textContent),
        );
    await expect(phone.part('site-row').first()).toContainText('247,720,460 VND');
    expect(await spilling()).toEqual([]);
    await phone.part('site-row').first().click();
    await expect(phone.part('totals')).toContainText('247,720,460 VND · charged 247,720,999');
    expect(await spilling()).toEqual([]);
    await expect(phone.button(/^Site:/)).toBeInViewport({ ratio: 1 });
  });
}
