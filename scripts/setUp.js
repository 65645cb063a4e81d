// Readies a checkout for a command: `server` needs the server's libraries, and `app` all of them and the browser build.
import { buildForBrowsers } from './browserBuild.js';
import { installLibraries } from './libraries.js';

const serverOnly = process.argv[2] === 'server';

await installLibraries({ serverOnly });
if (!serverOnly) await buildForBrowsers();
