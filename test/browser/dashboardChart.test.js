import { expect, test } from './support/fixtures.js';

const at = (day, hour, volume) => ({ volume, endedAt: `2026-06-${day}T${hour}:10:00+02:00` });

async function swipe(page, from, to) {
  const device = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => device.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [from]);
  for (let step = 1; step <= 10; step += 1) {
    await touch('touchMove', [
      { x: from.x + ((to.x - from.x) * step) / 10, y: from.y + ((to.y - from.y) * step) / 10 },
    ]);
  }
  await touch('touchEnd', []);
}

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const rightEdgeOf = (page, selector) =>
  page
    .getByRole('slider')
    .locator(selector)
    .evaluateAll((paths) => Math.max(...paths.map((path) => path.getBoundingClientRect().right)));

/** The hour at which today's line ends. */
async function lastHourDrawn(page) {
  const [six, twelve] = await Promise.all(
    ['06:00', '12:00'].map((hour) => middleOf(page.getByRole('slider').getByText(hour))),
  );
  return Math.round(6 + (6 * ((await rightEdgeOf(page, 'path[stroke="#02B97F"]')) - six.x)) / (twelve.x - six.x));
}

test.beforeEach(async ({ page, phone, station }) => {
  const site = await station.site('Harbour Road');
  await site.sell(at('10', '06', 80), at('10', '12', 30), at('10', '15', 5), at('03', '06', 70), at('03', '23', 11));
  await phone.signIn();
  await page.getByRole('slider').scrollIntoViewIfNeeded();
});

test('the peak is named, and the running hour is not set beside a whole one', async ({ phone }) => {
  await expect(phone.part('hourly')).toContainText('Peak 06:00');
  await expect(phone.part('chosen-hour')).toContainText('15:00–16:005.00 L so farCompared once the hour is in');
});

test("today's line ends at the last whole hour, and last week's goes on", async ({ page }) => {
  expect(await lastHourDrawn(page)).toBe(14);
  const today = await rightEdgeOf(page, 'path[stroke="#02B97F"]');
  expect(await rightEdgeOf(page, 'path[stroke="#646B78"][stroke-dasharray]')).toBeGreaterThan(today + 50);
});

test('the line does not dive into hours that only some sites have finished', async ({ page, phone, station }) => {
  await station.site('Dock Road', { timeZone: 'Atlantic/Reykjavik' });
  await phone.wait();
  await expect.poll(() => lastHourDrawn(page)).toBe(12);
});

test('a picked hour opens its sales, and is not still picked the next day', async ({ page, phone }) => {
  for (let step = 0; step < 3; step += 1) await page.getByRole('slider').press('ArrowLeft');
  await phone.part('chosen-hour').click();
  await expect(phone.part('transaction-row')).toHaveText([/30\.00\sL/]);
  await phone.openTab('Dashboard');
  await expect(phone.part('chosen-hour')).toContainText('12:00–13:00');
  await phone.wait(10 * 3600);
  await expect(phone.part('chosen-hour')).toContainText('00:00–01:00');
});

test('a tap, a side drag or an arrow key reads any hour', async ({ page, phone }) => {
  const { y } = await middleOf(page.getByRole('slider'));
  const six = { x: (await middleOf(page.getByRole('slider').getByText('06:00'))).x, y };
  await page.touchscreen.tap(six.x, y);
  await expect(phone.part('chosen-hour')).toContainText('06:00–07:0080.00 LLast week 70.00 L');

  await swipe(page, six, { x: 370, y });
  await expect(phone.part('chosen-hour')).toContainText('23:00–24:00Nothing heard yetLast week 11.00 L');
  await swipe(page, six, { x: 20, y });
  await expect(phone.part('chosen-hour')).toContainText('00:00–01:000.00 L');
  await page.getByRole('slider').press('ArrowRight');
  await expect(phone.part('chosen-hour')).toContainText('01:00–02:00');
});

test('a vertical drag on the chart scrolls the page', async ({ page, phone }) => {
  const scrolled = () => phone.part('dashboard').evaluate((element) => element.scrollTop);
  await page.setViewportSize({ width: 390, height: 640 });
  const before = await scrolled();
  const middle = await middleOf(page.getByRole('slider'));
  await swipe(page, middle, { ...middle, y: middle.y - 150 });
  await expect.poll(scrolled).toBeGreaterThan(before + 50);
  await expect(phone.part('chosen-hour')).toContainText('15:00–16:00');
});
