import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { scratchDatabase } from '../../server/support/database.js';
import { ADMIN } from './station.js';
import { afterTest, until } from './waiting.js';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'fuel-test-'));
  afterTest(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** The setting for an empty database of the kind under test. */
export async function scratchStorage() {
  const { location, remove } = await scratchDatabase();
  afterTest(remove);
  // A blank setting, unlike a missing one, is not filled in from a developer's .env.
  return { DATA_DIR: location.dataDir ?? '', DATABASE_URL: location.databaseUrl ?? '' };
}

/** Starts the command as a process of its own, in an empty folder and with no settings but these. */
export function launch(
  args,
  settings = {},
  { cwd = scratchFolder(), command = [process.execPath, join(ROOT, 'server/cli/index.js')] } = {},
) {
  const [program, ...programArgs] = command;
  const env = { PATH: process.env.PATH, HOME: process.env.HOME, PORT: '0', ...settings };
  const child = spawn(program, [...programArgs, ...args], { cwd, env });
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'])
    child[stream].setEncoding('utf8').on('data', (text) => (output[stream] += text));

  const ended = once(child, 'close').then(([code]) => Object.assign(output, { code }));
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  afterTest(() => stop());

  const printed = (pattern) =>
    until(() => {
      const match = pattern.exec(output.stdout);
      if (!match && 'code' in output) throw new Error(`It ended without printing ${pattern}: ${output.stderr}`);
      return match;
    });
  return { output, ended, stop, printed };
}

export const runToEnd = (...args) => launch(...args).ended;

export async function launchServer(settings, options) {
  const server = launch([], { ADMIN_PASSWORD: ADMIN.password, ...settings }, options);
  const [, url] = await server.printed(/running at (\S+)\n/);
  return { ...server, url };
}
