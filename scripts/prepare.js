// npm runs this after an install in a checkout, and it is the only hook of an install from a git URL, whose package
// must get the browser build too. An install without the app's libraries is left as it was asked for.
import { buildForBrowsers } from './browserBuild.js';
import { hasLibraries, installLibraries } from './libraries.js';

if (!process.env.SETTING_UP) {
  // For a global install, npm puts no libraries in the checkout.
  if (process.env.npm_config_global === 'true') await installLibraries();
  if (hasLibraries()) await buildForBrowsers();
}
