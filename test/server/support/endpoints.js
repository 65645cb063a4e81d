import { alert, heartbeat, sale } from './events.js';
import { ADMIN, NOZZLES, PASSWORD } from './server.js';

/** A site with one of every record, and for each endpoint a request about it: its `id` and `input`. */
export async function exampleRequests(server) {
  const site = await server.addSite({ name: 'Private site', currency: 'CHF', pumps: [2, 3] });
  const siteId = site.id;
  const dispenser = await site.addPump(1, { name: 'Private pump', lat: 1, lng: 2 });
  await site.send(heartbeat(), sale({ grade: 'Private grade' }), alert({ message: 'Private alert' }));
  const command = await server.admin.post(`/dispensers/${site.pumpIds[2]}/commands`, { type: 'unlock' });
  const report = await server.report({ siteId });
  const { user } = await server.invite();
  const days = { from: '2026-06-10', to: '2026-06-10' };
  const siteFields = { name: 'Quay', timeZone: 'UTC', currency: 'CHF', lat: 1, lng: 2, archived: false };
  const userFields = { role: 'operator', siteIds: [siteId], canControl: false, disabled: false };
  const dispenserFields = { siteId, name: 'New', lat: 1, lng: 2, nozzles: NOZZLES };

  const requests = {
    'GET /health': {},
    'POST /gateway/events': { input: { events: [] } },
    'GET /gateway/commands': { input: { wait: 0 } },
    'GET /gateway/site': {},
    'GET /dashboard': { input: { siteId, date: days.to, sort: 'change', limit: 5, only: 'critical' } },
    'POST /auth/sign-in': { input: ADMIN },
    'POST /auth/forgot': { input: { email: user.email } },
    'POST /auth/redeem': { input: { email: user.email, code: 'wrong', password: PASSWORD } },
    'GET /me': {},
    'GET /me/mail': {},
    'PATCH /me': { input: { theme: 'dark', mailAlerts: false, alertPrefs: { info: true } } },
    'POST /me/password': { input: { currentPassword: 'wrong', password: PASSWORD } },
    'POST /me/device-tokens': { input: { token: 'install', platform: 'web' } },
    'GET /users': {},
    'POST /users': { input: { email: `new.${user.email}`, ...userFields } },
    'PATCH /users/:id': { id: user.id, input: { email: user.email, ...userFields } },
    'POST /users/:id/code': { id: user.id },
    'GET /sites': { input: { includeArchived: true } },
    'GET /sites/:id': { id: siteId },
    'GET /site-options': {},
    'POST /sites': { input: { ...siteFields, name: 'New Quay' } },
    'PATCH /sites/:id': { id: siteId, input: siteFields },
    'POST /sites/:id/gateway-key': { id: (await server.addSite({ pumps: [] })).id },
    'GET /sites/:id/refused-sales': { id: siteId, input: { page: 1, date: days.to } },
    'GET /dispensers': { input: { siteId, status: 'alert', search: 'p', located: true, limit: 5 } },
    'GET /dispensers/:id': { id: dispenser.id },
    'GET /map': {},
    'POST /dispensers': { input: { ...dispenserFields, pumpNumber: 9 } },
    'PATCH /dispensers/:id': { id: dispenser.id, input: { ...dispenserFields, pumpNumber: 1 } },
    'DELETE /dispensers/:id': { id: site.pumpIds[3] },
    'POST /dispensers/:id/commands': { id: dispenser.id, input: { type: 'lock', reason: 'Spill' } },
    'GET /commands/:id': { id: command.id },
    'GET /transactions': {
      input: {
        siteId,
        dispenserId: dispenser.id,
        grade: 'Private grade',
        page: 1,
        cursor: '',
        flag: 'clock',
        status: 'voided',
        toTime: '14:20',
        ...days,
      },
    },
    'GET /transactions/:id': { id: (await site.sales())[0].id },
    'GET /grades': { input: { siteId } },
    'GET /alerts': {
      input: { siteId, state: 'open', severity: 'critical', source: 'gateway', code: 'LEAK', limit: 5, page: 1 },
    },
    'GET /alerts/counts': {},
    'GET /alerts/:id': { id: (await site.alerts())[0].id },
    'GET /alerts/feed': { input: { after: 0, wait: 0 } },
    'POST /alerts/:id/acknowledge': { id: (await site.alerts())[0].id, input: { note: 'Seen' } },
    'GET /reports': { input: { page: 1 } },
    'POST /reports': { input: { type: 'alert_summary', siteId, ...days } },
    'GET /reports/:id': { id: report.id },
    'GET /reports/:id/file': { id: report.id },
    'GET /audit': { input: { page: 1 } },
    'POST /auth/sign-out': {},
  };
  return { site, requests };
}
