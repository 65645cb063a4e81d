// Readies a checkout for a command. `server` needs the server's libraries, `libraries` all of them, and `app` the
// browser build too.
import { buildForBrowsers } from './browserBuild.js';
import { installLibraries } from './libraries.js';

const need = process.argv[2];

await installLibraries({ serverOnly: need === 'server' });
if (need === 'app') await buildForBrowsers();
