// `npm run android` and `npm run ios`: a release build, installed on a connected phone.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { installLibraries } from './libraries.js';
import { atExit, ROOT, run } from './run.js';

const RELEASE = { android: ['--variant', 'release'], ios: ['--configuration', 'Release'] };

const [platform, ...args] = process.argv.slice(2);
await installLibraries();

// Prebuild copies the app's libraries into `dependencies`, where every installed server would have to carry them.
const manifest = join(ROOT, 'package.json');
const original = readFileSync(manifest);
atExit(() => writeFileSync(manifest, original));

await run('Generating the native project', ['expo', 'prebuild', '--platform', platform, '--no-install']);
await run('Building', ['expo', `run:${platform}`, ...RELEASE[platform], '--device', '--no-bundler', ...args]);
