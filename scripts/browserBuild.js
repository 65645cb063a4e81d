import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

const SOURCES =
  /^(app|assets|public|validation|index\.js|app\.json|app\.config\.js|babel\.config\.cjs|package-lock\.json)$/;
const STAMP = join(ROOT, 'dist/.sources');

function filesUnder(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path)).flatMap((name) => filesUnder(join(path, name)));
}

function digestOfSources() {
  const hash = createHash('sha256');
  const sources = readdirSync(ROOT).filter((name) => SOURCES.test(name));
  for (const file of sources.flatMap(filesUnder).sort()) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

/** The service worker keeps the app's own files, so that it opens offline. It never stores an API reply. */
async function addServiceWorker() {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: join(ROOT, 'dist'),
    globPatterns: ['**/*.{html,js,ttf,png,ico}', 'manifest.json'],
    globIgnores: [],
    swDest: join(ROOT, 'dist/sw.js'),
    importScripts: ['notificationTaps.js'],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    maximumFileSizeToCacheInBytes: 20_000_000,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
}

/** Builds the app for browsers into dist/, unless it was already built from these sources. */
export async function buildForBrowsers() {
  const digest = digestOfSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;
  await run('Building the app for browsers', ['expo', 'export', '--platform', 'web', '--output-dir', 'dist'], {
    // This build calls the server that serves it, whatever address the phone builds are given.
    env: { NODE_ENV: 'production', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: undefined },
    stdout: process.stderr,
  });
  await addServiceWorker();
  writeFileSync(STAMP, digest);
}
