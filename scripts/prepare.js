// npm runs this after an install in a checkout, and it is the only hook of an install from a git URL, whose package
// must get the browser build too. An install without the app's libraries is left as it was asked for.
import { buildForBrowsers } from './browserBuild.js';
import { hasLibraries } from './libraries.js';

if (!process.env.SETTING_UP && hasLibraries()) await buildForBrowsers();
