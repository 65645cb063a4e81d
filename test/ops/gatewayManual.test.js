import { exec } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { startServer } from '../../server/start.js';
import { ADMIN, openStation } from './support/station.js';
import { afterTest } from './support/waiting.js';

const manual = readFileSync(new URL('../../docs/gateway.md', import.meta.url), 'utf8');
const examples = [...manual.matchAll(/```sh\n(.*?)```\s+```json\n(.*?)```/gs)];

test('each curl example gives the reply printed under it', async () => {
  const server = await startServer({ admin: ADMIN, now: () => Date.parse('2026-06-10T08:16:00Z') });
  afterTest(server.close);
  const { admin, site } = await openStation(server.url, { timeZone: 'Europe/Dublin' });
  const pump = `/dispensers/${site.dispensers[0].id}`;
  const env = { PATH: process.env.PATH, SERVER: server.url, KEY: site.key };
  expect(examples).toHaveLength(manual.match(/^curl /gm).length);

  for (const [, command, reply] of examples) {
    const expected = JSON.parse(reply);
    if (command.includes('/gateway/commands')) {
      env.COMMAND_ID = (await admin.post(`${pump}/commands`, { type: 'lock' })).id;
      Object.assign(expected.items[0], { id: env.COMMAND_ID, expiresInMs: 30_000 });
    }
    const { stdout } = await promisify(exec)(command, { env });
    expect(JSON.parse(stdout)).toEqual(expected);
  }

  expect(await admin.get(pump)).toMatchObject({
    status: 'locked',
    alerts: [],
    transactions: [{ amount: '37.00', status: 'voided', flags: [] }],
  });
});
