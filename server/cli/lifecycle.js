import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const DIST = fileURLToPath(new URL('../../dist', import.meta.url));

/** The app's browser build, where there is one. */
export const webDir = existsSync(`${DIST}/index.html`) ? DIST : undefined;

/** Resolves on SIGTERM or Ctrl+C. Further signals are ignored, because under npm one Ctrl+C arrives twice. */
export const askedToStop = () =>
  new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
