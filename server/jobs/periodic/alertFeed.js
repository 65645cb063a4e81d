// Adds to the feed what no request did: the alerts of a server that stopped just after storing them, and reopened
// alerts whose wait between notifications is over.
export { publishAlerts as run } from '../../services/alertFeed.js';

export const everyMs = 2000;
