import { expect, test } from './support/fixtures.js';
import { ADMIN, PASSWORD } from './support/station.js';

const OPERATOR = 'operator@example.com';
const NO_ACCESS = 'No access. Contact your administrator.';
const stored = (page) => page.evaluate(() => JSON.stringify(globalThis.localStorage));

test('sign-in tells a refusal, no access and an unreachable server apart', async ({ page, phone, station }) => {
  await station.admin
    .post('/users', { email: OPERATOR, role: 'operator' })
    .then(({ code }) => station.admin.post('/auth/redeem', { email: OPERATOR, code, password: PASSWORD }));
  await phone.trySignIn(OPERATOR, 'a wrong guess');
  await expect(page.getByRole('alert')).toContainText(/email or password/);
  await phone.trySignIn(OPERATOR);
  await expect(phone.text(NO_ACCESS)).toBeVisible();

  await phone.loseSignal();
  await phone.trySignIn(' Admin@Example.com ');
  await expect(phone.text("Couldn't load. Retry")).toBeVisible();
  await page.unrouteAll();
  await phone.tap('Retry');
  await expect(phone.heading('Dashboard')).toBeVisible();
});

test('an expired session returns to Sign-in and clears the phone', async ({ page, phone, station }) => {
  await station.site('Harbour Road');
  await phone.signIn();
  expect(await stored(page)).toMatch(/Harbour Road/);
  station.skip(400 * 86_400_000);
  await phone.wait();
  await expect(phone.text('Your session has ended. Sign in again.')).toBeVisible();
  expect(await stored(page)).not.toMatch(/Harbour Road|session-token|admin@/);
});

test('signing out clears the phone and ends the token on the server', async ({ page, phone, request, station }) => {
  await station.site('Harbour Road');
  await phone.signIn();
  const headers = { authorization: `Bearer ${JSON.parse(await stored(page))['session-token']}` };
  const status = async () => (await request.get(`${station.url}/api/me`, { headers })).status();
  expect(await status()).toBe(200);
  await phone.tap('Settings', 'Sign out');
  await expect(phone.button('Sign in')).toBeVisible();
  expect(await stored(page)).not.toMatch(/Harbour Road|session-token|admin@/);
  await expect.poll(status).toBe(401);
});

test('a forgotten password is reset with a code from the administrator', async ({ phone, station }) => {
  await station.operator(OPERATOR, [await station.site('Harbour Road')]);
  await phone.trySignIn(OPERATOR, 'forgotten');
  await phone.tap('Forgot password?', 'Ask for a code');
  await expect(phone.text(/^If that address has an account/)).toBeVisible();
  await phone.fill({ Code: 'WRONG', 'New password': 'a new password' });
  await phone.tap('Set password');
  await expect(phone.field('Code')).toHaveAttribute('aria-invalid', 'true');
  await phone.tap('Back');

  await phone.signIn();
  await phone.tap('Settings', /^Users Admin/, /^operator@.*Asked for a reset code/, 'Issue reset code');
  const code = await phone.part('secret').textContent();
  await phone.tap('Back', 'Back', 'Sign out', 'I have a code');
  await phone.fill({ Email: OPERATOR, Code: ` ${code.toLowerCase()} `, 'New password': 'a new password' });
  await phone.tap('Set password');
  await expect(phone.text('Your password is set. Sign in with it.')).toBeVisible();
  await phone.signIn(OPERATOR, 'a new password');
});

test('Settings changes the password and the severity toggles', async ({ page, phone }) => {
  const toggle = (name) => page.getByRole('switch', { name });
  await phone.signIn();
  await phone.tap('Settings');
  await expect(toggle('Critical alerts')).toBeChecked();
  await toggle('Warning alerts').check();
  await phone.tap('Change password');
  await phone.fill({ 'Current password': 'a wrong guess', 'New password': 'a new password' });
  await phone.tap('Change password');
  await expect(phone.field('Current password')).toHaveAttribute('aria-invalid', 'true');
  await phone.fill({ 'Current password': PASSWORD });
  await phone.tap('Change password', 'Done', 'Sign out');
  await phone.signIn(ADMIN, 'a new password');
  await phone.tap('Settings');
  await expect(toggle('Warning alerts')).toBeChecked();
});

test('Users Admin sets control, disables and enables, but keeps the last administrator', async ({
  page,
  phone,
  station,
}) => {
  const { api } = await station.operator(OPERATOR, [await station.site('Harbour Road')]);
  await phone.signIn();
  await phone.tap('Settings', /^Users Admin/, /^operator@/);
  await page.getByRole('switch', { name: 'Can lock and unlock' }).check();
  await phone.tap('Save', /^operator@.*can lock/, 'Disable user');
  await phone.sheet.getByRole('button', { name: 'Disable user' }).click();
  await expect(phone.text('Disabled')).toBeVisible();
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  await phone.tap('Enable user');
  await expect(phone.text('Disabled')).toHaveCount(0);

  await phone.tap('Back', /^admin@/);
  await phone.choice('Operator').click();
  await phone.tap('Save');
  await expect(phone.sheet).toContainText(/administrator/);
  await phone.sheet.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText(/last active administrator/);
});

test('Sign-in shows only its latest message', async ({ page, phone, station }) => {
  const user = await station.operator(OPERATOR, [await station.site('Harbour Road')]);
  await phone.signIn(OPERATOR);
  await station.admin.patch(`/users/${user.id}`, { disabled: true });
  await phone.wait();
  const ended = phone.text(/session has ended|signed out/i);
  await expect(ended).toBeVisible();
  await phone.trySignIn(OPERATOR, 'not the password');
  await expect(page.getByRole('alert')).toHaveText([/Wrong email or password/]);
  await expect(ended).toHaveCount(0);
});

test('a long email and a long word stay inside a small phone', async ({ page, phone, station }) => {
  await page.setViewportSize({ width: 360, height: 667 });
  const word = 'w'.repeat(60);
  const site = await station.site('Harbour Road');
  await site.raise('warning', word);
  await station.operator(`${word}@example.com`, [site]);
  await phone.signIn();

  for (const taps of [[], ['Settings', /^Users Admin/], ['Back', /^Audit Log/]]) {
    await phone.tap(...taps);
    const texts = phone.text(new RegExp(word));
    await expect(texts.first()).toBeVisible();
    const edges = await texts.evaluateAll((all) =>
      all.map((text) => text.getBoundingClientRect().left + text.scrollWidth),
    );
    expect(Math.max(...edges)).toBeLessThanOrEqual(360);
  }
});
