import { copyFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createClient } from '../../server/simulator/apiClient.js';
import { launch, launchServer, runToEnd, scratchFolder } from './support/cli.js';
import { openStation, saleNow } from './support/station.js';

test('a backup taken while sales arrive restores to a whole system, with its sessions and gateway keys', async () => {
  const [DATA_DIR, restoredDir] = [scratchFolder(), scratchFolder()];
  const file = join(scratchFolder(), "Monday's backup?.sqlite");
  const { admin, gateway } = await openStation((await launchServer({ DATA_DIR })).url);
  const before = Array.from({ length: 500 }, () => saleNow());
  await gateway.post('/gateway/events', { events: before });

  const backup = launch(['backup', file], { DATA_DIR });
  while (!('code' in backup.output)) await gateway.post('/gateway/events', { events: [saleNow(), saleNow()] });
  expect(backup.output).toMatchObject({ code: 0, stderr: '' });
  expect(statSync(file).mode & 0o077).toBe(0);

  copyFileSync(file, join(restoredDir, 'fuel-pump-monitoring.sqlite'));
  const { url } = await launchServer({ DATA_DIR: restoredDir });
  const { results } = await createClient(url, gateway.token).post('/gateway/events', { events: before });
  expect(results).toEqual(before.map(() => ({ status: 'duplicate' })));
  const restored = createClient(url, admin.token);
  const { total } = await restored.get('/transactions');
  expect((await restored.get('/dashboard')).totals).toMatchObject({ sales: total, volume: `${20 * total}.000` });
});

test('a backup replaces no file, and from the wrong folder creates nothing', async () => {
  const cwd = scratchFolder();
  const failure = (words) => ({ code: 1, stderr: expect.stringContaining(words) });
  expect(await runToEnd(['backup', 'copy'], {}, { cwd })).toMatchObject(failure('There is no database'));
  expect(readdirSync(cwd)).toEqual([]);

  await launchServer({}, { cwd });
  writeFileSync(join(cwd, 'copy'), 'an earlier backup');
  expect(await runToEnd(['backup', 'copy'], {}, { cwd })).toMatchObject(failure('already exists'));
  expect(readFileSync(join(cwd, 'copy'), 'utf8')).toBe('an earlier backup');
});
