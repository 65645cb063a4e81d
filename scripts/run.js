// Everything in this folder runs before the libraries are installed, so it imports only Node's own modules.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const PROGRESS_MS = 15_000;

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** The full path of the first of these programs that is on PATH. */
export function findProgram(...names) {
  const folders = process.env.PATH.split(delimiter);
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/**
 * Runs one titled step in the project's root, and ends the process if it fails. Progress goes to stderr, since
 * `npm pack` gives its result on stdout.
 */
export async function run(title, [program, ...args], { env, stdout = 'inherit', endless = false } = {}) {
  const startedAt = Date.now();
  const say = (mark) => console.error(`${mark} ${title} (${Math.round((Date.now() - startedAt) / 1000)} s)`);
  console.error(`\n▶ ${title}`);
  const progress = endless ? undefined : setInterval(() => say('…'), PROGRESS_MS);
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: ['inherit', stdout, 'inherit'],
    env: {
      ...process.env,
      PATH: [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Expo's search for TypeScript files fails on Node 20, and there are none.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...env,
    },
  });
  if (endless) atExit(() => child.kill());
  const [code] = await once(child, 'exit');
  clearInterval(progress);
  say(code === 0 ? '✓' : '✗');
  if (code !== 0) process.exit(code ?? 1);
}

/** Cleans up when this process ends, even by Ctrl+C. The latest goes first. */
export function atExit(cleanUp) {
  process.prependOnceListener('exit', cleanUp);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
}
