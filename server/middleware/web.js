import path from 'node:path';
import express from 'express';
import helmet from 'helmet';

/** Helmet's defaults, eased so that the browser build also runs over plain HTTP on a station's network. */
export const securityHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });

/** Serves the app's browser build. A path that names no file is one of the app's screens. */
export function browserBuild(webDir) {
  const root = path.resolve(webDir);
  return express
    .Router()
    .use('/_expo/static', express.static(path.join(root, '_expo/static'), { immutable: true, maxAge: '1y' }))
    .use(express.static(root))
    .get(/^[^.]*$/, (_request, response) => response.sendFile('index.html', { root }));
}
