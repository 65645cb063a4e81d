import { expect, test } from './support/fixtures.js';

test("the browser's Back goes to the screen before, and a reload keeps the screen and its filters", async ({
  page,
  phone,
  station,
}) => {
  await station.site('Harbour Road');
  await phone.signIn();
  await phone.tap('Idle: 1');
  await phone.part('dispenser-row').click();
  await expect(page).toHaveURL(/\/dispensers\/[\w-]+$/);
  await page.goBack();
  await expect(phone.choice('Idle')).toBeChecked();
  await page.reload();
  await expect(phone.choice('Idle')).toBeChecked();

  await phone.part('dispenser-row').click();
  await page.reload();
  await expect(phone.heading('Pump 1')).toBeVisible();
  await phone.tap('Back');
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('a link to a dispenser waits for the sign-in, and is not kept for the next user', async ({
  page,
  phone,
  station,
}) => {
  await station.site('Harbour Road');
  const [{ id }] = (await station.admin.get('/dispensers')).items;
  await page.goto(`${station.url}/dispensers/${id}`);
  await phone.trySignIn();
  await expect(phone.heading('Pump 1')).toBeVisible();

  await phone.tap('Back', 'Settings', 'Sign out');
  await phone.signIn();
  await expect(phone.heading('Dashboard')).toBeVisible();
});

test('a hidden tab keeps listening for alerts', async ({ page, phone, station }) => {
  const site = await station.site('Harbour Road');
  await page.addInitScript(() => {
    globalThis.told = [];
    globalThis.Notification = class {
      static permission = 'granted';
      static requestPermission() {}
      constructor(title) {
        globalThis.told.push(title);
      }
    };
  });
  const listening = page.waitForRequest(/feed\?after/);
  await phone.signIn();
  await listening;
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await site.raise('critical', 'Leak detected');
  await expect.poll(() => page.evaluate(() => globalThis.told)).toEqual(['Critical: Leak detected']);
});
