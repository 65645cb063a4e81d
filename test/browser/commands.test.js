import { expect, test } from './support/fixtures.js';

let site;
let user;

test.beforeEach(async ({ phone, station }) => {
  site = await station.site('Harbour Road');
  user = await station.operator('operator@example.com', [site], true);
  await phone.signIn(user.email);
  await phone.openDispenser();
  await phone.tap('Lock');
});

test('nothing is sent without the confirmation, or with a reason over 200 characters', async ({ phone }) => {
  await phone.fill({ 'Reason (optional)': 'x'.repeat(201) });
  await phone.tap('Lock dispenser');
  await expect(phone.sheet).toContainText('Use at most 200 characters');
  await phone.tap('Close');
  expect(await site.commands()).toEqual([]);
});

test('a locked dispenser can be unlocked', async ({ phone }) => {
  await phone.tap('Lock dispenser');
  await site.answerCommand();
  await phone.tap('Unlock', 'Unlock dispenser');
  await site.answerCommand();
  await expect(phone.part('condition')).toContainText(/Idle.*Unlock confirmed by the site/);
});

test("the gateway's failure is shown with its message", async ({ phone }) => {
  await phone.tap('Lock dispenser');
  await site.answerCommand({ ok: false, message: 'Controller busy' });
  await expect(phone.part('condition')).toContainText(/Idle.*failed: Controller busy/);
  await expect(phone.button('Lock')).toBeEnabled();
});

test('when two users press at once, one command is pending', async ({ phone, station }) => {
  await station.admin.post(`/dispensers/${site.dispensers[0].id}/commands`, { type: 'lock' });
  await phone.tap('Lock dispenser');
  await expect(phone.sheet.getByRole('alert')).toContainText('pending');
  await phone.tap('Close');
  await expect(phone.button('Pending')).toBeDisabled();
  expect(await site.commands()).toHaveLength(1);
});

test('an offline dispenser refuses a lock', async ({ phone }) => {
  await phone.wait(100);
  await phone.tap('Lock dispenser');
  await expect(phone.text('Dispenser offline')).toBeVisible();
});

test('a permission taken away shows the refusal, then removes the button', async ({ phone, station }) => {
  await station.admin.patch(`/users/${user.id}`, { canControl: false });
  await phone.tap('Lock dispenser');
  await expect(phone.part('condition').getByRole('button')).toHaveCount(0);
  await expect(phone.sheet.getByRole('alert')).toContainText(/lock/);
  expect(await site.commands()).toEqual([]);
});

test('a command that could not be sent is neither queued nor retried', async ({ page, phone }) => {
  await page.route('**/commands', (route) => route.abort());
  await phone.fill({ 'Reason (optional)': 'Hose is split' });
  await phone.tap('Lock dispenser');
  await expect(phone.sheet).toContainText('No answer from the server');
  await page.unroute('**/commands');
  await phone.wait(20);
  await expect(phone.button('Lock dispenser')).toBeEnabled();
  await expect(phone.field('Reason (optional)')).toHaveValue('Hose is split');
  expect(await site.commands(1)).toEqual([]);
});
