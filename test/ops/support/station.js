import { createClient, createSite, signIn } from '../../../server/simulator/apiClient.js';
import { sale } from '../../server/support/events.js';
import { ADMIN } from '../../server/support/server.js';

export { ADMIN };

export const dispenser = (pumpNumber) => ({
  name: `Pump ${pumpNumber}`,
  pumpNumber,
  nozzles: [{ number: 1, grade: 'Diesel', unitPrice: '1.850' }],
});

export const saleNow = (fields) => sale({ endedAt: new Date().toISOString(), ...fields });

/** A zone where it is now about noon, so that a test on the real clock never meets midnight. */
function noonZone() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

/** Signs in to a new server and creates a site there. */
export async function openStation(url, { name = 'Harbour Road', pumps = [1], timeZone = noonZone() } = {}) {
  const admin = await signIn(url, ADMIN);
  const site = await createSite(admin, {
    name,
    timeZone,
    currency: 'EUR',
    dispensers: pumps.map(dispenser),
  });
  return { admin, site, gateway: createClient(url, site.key) };
}

export async function allTransactions(user, query = '') {
  let page = await user.get(`/transactions?${query}`);
  const items = [...page.items];
  while (page.cursor) {
    page = await user.get(`/transactions?cursor=${encodeURIComponent(page.cursor)}`);
    items.push(...page.items);
  }
  return items;
}
