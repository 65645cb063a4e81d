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

test('an offline dispenser says so before a reason is typed, and its sale is only the last known', async ({
  phone,
}) => {
  await phone.tap('Close');
  await site.send({ type: 'heartbeat', pump: 1, sale: { nozzle: 1, volume: '7.5', amount: '13.88' } });
  await phone.wait(100);
  await expect(phone.part('condition')).toContainText(/Offline.*Last known/i);
  await expect(phone.text('Sale in progress')).toHaveCount(0);
  await phone.tap('Lock');
  await expect(phone.text('Dispenser offline')).toBeVisible();
  await expect(phone.field('Reason (optional)')).toHaveCount(0);
});

test('who locked a pump and why is on its detail, its Unlock sheet and its row', async ({ phone }) => {
  const note = 'Locked by operator@example.com just now: “Hose split. Do not unlock”';
  await expect(phone.sheet).toContainText(/Pump 1.*Harbour Road/);
  await phone.fill({ 'Reason (optional)': 'Hose split. Do not unlock' });
  await phone.tap('Lock dispenser');
  await site.answerCommand();
  await expect(phone.part('condition')).toContainText(note);
  await phone.tap('Unlock');
  await expect(phone.sheet).toContainText(note);
  await phone.tap('Close', 'Back');
  await expect(phone.part('dispenser-row')).toContainText(note);
});

test('a sheet closes with its screen', async ({ page, phone }) => {
  await expect(phone.sheet).toBeVisible();
  await page.goBack();
  await expect(phone.part('dispenser-row')).toBeVisible();
  await expect(phone.sheet).toHaveCount(0);
});

test('the line under the status says what the pump last did', async ({ phone, station }) => {
  await phone.tap('Lock dispenser');
  const [{ id: commandId }] = await site.commands(10);
  await phone.wait(40);
  await station.runJobs('commandTimeouts');
  await expect(phone.part('condition')).toContainText('timed out');

  await site.send({ type: 'command-result', commandId, ok: true });
  await phone.wait();
  await expect(phone.part('condition')).toContainText(/Locked.*Lock carried out late/);

  await site.send({ type: 'heartbeat', pump: 1, locked: false });
  await phone.wait();
  await expect(phone.part('condition')).toContainText('Idle');
  await expect(phone.part('condition')).not.toContainText(/confirmed|carried out/);
});

test('"Pending" ends after 30 s on a phone that has lost its signal', async ({ phone }) => {
  await phone.tap('Lock dispenser');
  await expect(phone.button('Pending')).toBeVisible();
  await phone.loseSignal();
  await phone.wait(31);
  await expect(phone.part('condition')).toContainText('has had its 30 s');
  await expect(phone.button('Pending')).toHaveCount(0);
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
