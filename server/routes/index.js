import cors from 'cors';
import express from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { notFound, tooMany } from '../errors.js';
import { idIn, inputReader } from '../middleware/input.js';
import { MINUTE } from '../rules/time.js';
import { routes } from './table.js';

const AUTH_REQUESTS_A_MINUTE = 1200;

const addressOf = (request) => ipKeyGenerator(request.ip ?? '');

/**
 * A controller is given the services, its caller (`user` or `siteId`), the checked `id` and `input`, and `now`.
 * It gives back the reply's body, or nothing for a 204.
 */
function handlerFor(route, services) {
  const readInput = inputReader(route);
  return async (request, response) => {
    await services.ready;
    const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const identify = () => route.caller(services, bearer);
    // The caller is checked first, so that a stranger's body is never parsed.
    const caller = await identify();
    const id = idIn(request);
    const input = await readInput(request, response);
    const address = () => addressOf(request);
    const body = await route.controller({
      id,
      input,
      now: services.clock(),
      address,
      identify,
      response,
      ...services,
      ...caller,
    });
    if (body !== undefined) response.status(route.status ?? 200).json(body);
    else if (!response.headersSent) response.status(204).end();
  };
}

export function apiRouter(services) {
  const router = express.Router();
  // Any origin may call: the token travels in a header, which a browser never adds by itself.
  router.use(cors({ maxAge: 7200, exposedHeaders: ['Content-Disposition', 'Retry-After'] }));
  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  router.use(
    '/auth',
    rateLimit({
      windowMs: MINUTE,
      limit: AUTH_REQUESTS_A_MINUTE,
      keyGenerator: addressOf,
      legacyHeaders: false,
      handler: (_request, _response, next) => next(tooMany('Too many requests. Try again in a minute.', 60)),
    }),
  );
  for (const route of routes) router[route.method.toLowerCase()](route.path, handlerFor(route, services));
  return router.use((_request, _response, next) => next(notFound('endpoint')));
}
