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

const partialHours = (page) =>
  page
    .getByTestId(/^partial-hour-/)
    .evaluateAll((rings) => rings.map((ring) => Number(ring.dataset.testid.split('-')[2])));

test.beforeEach(async ({ page, phone, station }) => {
  const site = await station.site('Harbour Road');
  await site.sell(at('10', '06', 80), at('10', '12', 30), at('10', '15', 5), at('03', '06', 70), at('03', '23', 11));
  await phone.signIn();
  await page.getByRole('slider').scrollIntoViewIfNeeded();
});

test('the strip gives the volume, the peak and the running hour as partial', async ({ page, phone }) => {
  await expect(phone.part('hourly')).toContainText('Volume115.00 LPeak hour06:00–07:00');
  await expect(phone.part('chosen-hour')).toHaveText('15:00, partial5.00 L');
  expect(await partialHours(page)).toEqual([15]);
});

test("today's line ends at the running hour, and last week's goes on", async ({ page }) => {
  const rightEdge = (selector) =>
    page
      .getByRole('slider')
      .locator(selector)
      .evaluateAll((paths) => Math.max(...paths.map((path) => path.getBoundingClientRect().right)));
  const { x } = await middleOf(page.getByTestId('partial-hour-15'));
  expect(Math.abs((await rightEdge('path[stroke="#02B97F"]')) - x)).toBeLessThan(2);
  expect(await rightEdge('path[stroke="#646B78"][stroke-dasharray]')).toBeGreaterThan(x + 50);
});

test('hours that only some sites have finished are partial', async ({ page, phone, station }) => {
  await station.site('Dock Road', { timeZone: 'Atlantic/Reykjavik' });
  await phone.wait();
  await expect.poll(() => partialHours(page)).toEqual([13, 14, 15]);
});

test('a tap, a side drag or an arrow key reads any hour', async ({ page, phone }) => {
  const { y } = await middleOf(page.getByRole('slider'));
  const six = { x: (await middleOf(page.getByRole('slider').getByText('06:00'))).x, y };
  await page.touchscreen.tap(six.x, y);
  await expect(phone.part('hourly')).toContainText('06:00–07:0080.00 L06:00 last week70.00 L');

  await swipe(page, six, { x: 370, y });
  await expect(phone.part('hourly')).toContainText('23:00–24:00Not reached23:00 last week11.00 L');
  await swipe(page, six, { x: 20, y });
  await expect(phone.part('chosen-hour')).toHaveText('00:00–01:000.00 L');
  await page.getByRole('slider').press('ArrowRight');
  await expect(phone.part('chosen-hour')).toContainText('01:00–02:00');
});

test('a vertical drag on the chart scrolls the page', async ({ page, phone }) => {
  const scrolled = () => phone.part('dashboard').evaluate((element) => element.scrollTop);
  const before = await scrolled();
  const middle = await middleOf(page.getByRole('slider'));
  await swipe(page, middle, { ...middle, y: middle.y + 150 });
  await expect.poll(scrolled).toBeLessThan(before - 50);
  await expect(phone.part('chosen-hour')).toContainText('15:00, partial');
});
