import * as forms from '../../validation/forms.js';
import * as alerts from '../controllers/alerts.js';
import * as audit from '../controllers/audit.js';
import * as auth from '../controllers/auth.js';
import * as commands from '../controllers/commands.js';
import * as dashboard from '../controllers/dashboard.js';
import * as dispenserEditor from '../controllers/dispenserEditor.js';
import * as dispensers from '../controllers/dispensers.js';
import * as gateway from '../controllers/gateway.js';
import * as health from '../controllers/health.js';
import * as me from '../controllers/me.js';
import * as reports from '../controllers/reports.js';
import * as sites from '../controllers/sites.js';
import * as transactions from '../controllers/transactions.js';
import * as users from '../controllers/users.js';
import { admin, anyone, siteGateway, staff, staffWithControl, tokenHolder } from '../middleware/callers.js';
import { eventBatch } from '../schemas/events.js';
import * as requests from '../schemas/requests.js';

const CREATED = { status: 201 };

function route(endpoint, caller, controller, input, options) {
  const [method, path] = endpoint.split(' ');
  return { method, path, caller, controller, input, ...options };
}

/** Every endpoint under /api: who may call it, what answers it, and what it takes. */
export const routes = [
  route('GET /health', anyone, health.show),

  route('POST /gateway/events', siteGateway, gateway.postEvents, eventBatch, { bodyLimit: '1mb' }),
  route('GET /gateway/commands', siteGateway, gateway.pollCommands, requests.waitQuery),
  route('GET /gateway/site', siteGateway, gateway.showSite),

  route('GET /dashboard', staff, dashboard.show, requests.siteQuery),

  route('POST /auth/sign-in', anyone, auth.signIn, forms.signInForm),
  route('POST /auth/sign-out', tokenHolder, auth.signOut),
  route('POST /auth/forgot', anyone, auth.forgot, forms.forgotForm),
  route('POST /auth/redeem', anyone, auth.redeem, forms.redeemForm),

  route('GET /me', staff, me.show),
  route('PATCH /me', staff, me.update, requests.preferences),
  route('POST /me/password', staff, auth.changePassword, forms.passwordForm),
  route('POST /me/device-tokens', staff, me.registerDevice, requests.deviceToken),

  route('GET /users', admin, users.list),
  route('POST /users', admin, users.invite, forms.userForm, CREATED),
  route('PATCH /users/:id', admin, users.update, forms.userChanges),
  route('POST /users/:id/code', admin, users.issueCode),

  route('GET /sites', staff, sites.list, requests.sitesQuery),
  route('GET /sites/:id', staff, sites.show),
  route('GET /site-options', admin, sites.options),
  route('POST /sites', admin, sites.create, requests.newSite, CREATED),
  route('PATCH /sites/:id', admin, sites.update, requests.editedSite),
  route('POST /sites/:id/gateway-key', admin, sites.issueGatewayKey),
  route('GET /sites/:id/refused-sales', admin, sites.refusedSales, requests.pageQuery),

  route('GET /dispensers', staff, dispensers.list, requests.dispensersQuery),
  route('GET /dispensers/:id', staff, dispensers.show),
  route('GET /map', staff, dispensers.map),
  route('POST /dispensers', admin, dispenserEditor.create, forms.dispenserForm, CREATED),
  route('PATCH /dispensers/:id', admin, dispenserEditor.update, forms.dispenserChanges),
  route('DELETE /dispensers/:id', admin, dispenserEditor.remove),

  route('POST /dispensers/:id/commands', staffWithControl, commands.issue, forms.commandForm, CREATED),
  route('GET /commands/:id', staff, commands.show),

  route('GET /transactions', staff, transactions.list, requests.transactionsQuery),
  route('GET /transactions/:id', staff, transactions.show),
  route('GET /grades', staff, transactions.grades, requests.siteQuery),

  route('GET /alerts', staff, alerts.list, requests.alertsQuery),
  route('GET /alerts/feed', staff, alerts.feed, requests.feedQuery),
  route('POST /alerts/:id/acknowledge', staff, alerts.acknowledge, forms.acknowledgeForm),

  route('GET /reports', staff, reports.list, requests.pageQuery),
  route('POST /reports', staff, reports.create, forms.reportForm, CREATED),
  route('GET /reports/:id', staff, reports.show),
  route('GET /reports/:id/file', staff, reports.download),

  route('GET /audit', admin, audit.list, requests.pageQuery),
];
