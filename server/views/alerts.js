import { isoTime } from '../rules/time.js';
import { pick } from './pick.js';

export const alertView = (alert) => ({
  ...pick(alert, ['id', 'dispenserId', 'dispenserName', 'siteId', 'siteName']),
  ...pick(alert, ['code', 'severity', 'message', 'state', 'ackBy', 'ackByEmail', 'ackNote']),
  raisedAt: isoTime(alert.raisedAt),
  resolvedAt: isoTime(alert.resolvedAt),
});
