import * as gateway from '../controllers/gateway.js';
import { siteGateway } from '../middleware/callers.js';
import { eventBatch, parseBatch } from '../schemas/events.js';
import { waitQuery } from '../schemas/query.js';
import { route } from './route.js';

export default [
  route('POST /gateway/events', siteGateway, gateway.postEvents, eventBatch, { bodyLimit: '1mb', parse: parseBatch }),
  route('GET /gateway/commands', siteGateway, gateway.pollCommands, waitQuery),
  route('GET /gateway/site', siteGateway, gateway.showSite),
];
