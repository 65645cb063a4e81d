import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createSimulator } from '../../server/simulator/simulator.js';
import { test as base, expect } from './support/fixtures.js';

// This station is the real thing: `npm start` on an empty folder.
const test = base.extend({
  async station({ browserName: _ }, provide, testInfo) {
    const blank = { DATABASE_URL: '', ADMIN_EMAIL: '', ADMIN_PASSWORD: '', HOST: '' };
    const server = spawn('npm', ['start'], {
      env: { ...process.env, ...blank, PORT: '0', DATA_DIR: testInfo.outputPath('data') },
    });
    const ended = once(server, 'close');
    let printed = '';
    server.stdout.on('data', (text) => (printed += text));
    try {
      await expect.poll(() => printed, { timeout: 60_000 }).toMatch(/running at \S+\n/);
      await provide({
        url: /running at (\S+)/.exec(printed)[1],
        password: /this once: (\S+)/.exec(printed)[1],
        now: Date.now,
      });
    } finally {
      server.kill();
      await ended;
    }
  },
});

test('from an empty start to a live site that an invited operator sees alone', async ({ page, phone, station }) => {
  await phone.signIn('admin@example.com', station.password);
  await phone.tap('Open Sites Admin');
  for (const name of ['Ring Road', 'Harbour Road']) await phone.createSite(name);

  await phone.tap(/^Harbour Road/, 'Add dispenser');
  await phone.fill({ Name: 'Pump 1', 'Pump number': '1', Grade: 'Diesel', 'Price (EUR/L)': '1,85' });
  await phone.tap('Save', 'Issue gateway key');
  const key = await phone.part('secret').textContent();
  await createSimulator({ url: station.url, key, seed: 1, incidents: false }).step();

  await phone.tap('Back', 'Back', 'Settings', /^Users Admin/, 'Invite user');
  await phone.fill({ Email: 'operator@example.com' });
  await phone.tap(/^Sites:/);
  await page.getByRole('checkbox', { name: 'Harbour Road' }).click();
  await phone.tap('Done', 'Invite');
  const code = await phone.part('secret').textContent();
  await phone.tap('Done', 'Back', 'Sign out', 'I have a code');
  await phone.fill({ Email: 'operator@example.com', Code: code, 'New password': 'my own password' });
  await phone.tap('Set password');
  await expect(phone.text('Your password is set. Sign in with it.')).toBeVisible();

  await phone.signIn('operator@example.com', 'my own password');
  await expect(phone.text('1 of 1 available')).toBeVisible();
  await phone.tap(/^Site:/);
  await expect(phone.sheet.getByRole('radio')).toHaveText([/^All sites/, 'Harbour Road']);
  await phone.tap('Close', 'Settings');
  await expect(phone.text('Operator')).toBeVisible();
  await expect(phone.button(/Admin/)).toHaveCount(0);
});
