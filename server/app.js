import { constants } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import { replyToError } from './middleware/errors.js';
import { browserBuild, securityHeaders } from './middleware/web.js';
import { apiRouter } from './routes/index.js';

// Only reads are large enough to compress. None is sent twice, so the quickest setting of each encoding serves best.
const QUICK = {
  level: 1,
  chunkSize: 65_536,
  brotli: { chunkSize: 65_536, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

export function createApp(services, { webDir, trustProxy = false }) {
  const app = express();
  app.set('trust proxy', trustProxy).set('etag', false);
  app.use(securityHeaders());
  app.get('/api/*endpoint', compression(QUICK)).use('/api', apiRouter(services));
  if (webDir) app.use(compression(), browserBuild(webDir));
  return app.use(replyToError(services.logger));
}
