import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

function packagesIn(lockFile) {
  const path = join(ROOT, lockFile);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

/** Whether npm's record of its last finished install holds what the lock file asks for. */
export function hasLibraries({ serverOnly = false } = {}) {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json'))
    .filter(([path, { optional, dev, devOptional }]) => path && !optional && !(serverOnly && (dev || devOptional)))
    .every(([path, { version }]) => installed[path]?.version === version);
}

export async function installLibraries({ serverOnly = false } = {}) {
  if (hasLibraries({ serverOnly })) return;
  // Leaving the app's libraries out would also remove them, and `npm ci` would compile SQLite again.
  const leaveOutApp = serverOnly && !existsSync(join(ROOT, 'node_modules/expo'));
  const command = existsSync(join(ROOT, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
  // An outer `npm install --global` or `npm pack --dry-run` hands its options down.
  const here = ['--global=false', '--dry-run=false', `--prefix=${ROOT}`];
  await run(
    'Installing libraries, which takes a few minutes the first time',
    ['npm', ...command, ...here, leaveOutApp ? '--omit=dev' : '--include=dev', '--no-audit', '--no-fund'],
    { env: { JOBS: 'max', SETTING_UP: '1' }, stdout: process.stderr },
  );
}
