import { isClearedUnseen, isUrgent } from '../rules/alerts.js';
import { isoTime, localIsoTime } from '../rules/time.js';
import { pick } from './pick.js';

export const alertView = (alert) => ({
  ...pick(alert, ['id', 'source', 'siteId', 'siteName', 'dispenserId', 'dispenserName', 'nozzleNumber']),
  ...pick(alert, ['code', 'severity', 'message', 'state', 'count', 'replacedBy', 'ackBy', 'ackByEmail', 'ackNote']),
  pump: alert.pumpNumber,
  urgent: isUrgent(alert),
  clearedUnseen: isClearedUnseen(alert),
  earlierNotes: JSON.parse(alert.earlierNotes),
  raisedAt: isoTime(alert.raisedAt),
  lastRaisedAt: isoTime(alert.lastRaisedAt),
  resolvedAt: isoTime(alert.resolvedAt),
  clearsAt: isoTime(alert.clearsAt),
  localRaisedAt: localIsoTime(alert.timeZone, alert.raisedAt),
  localResolvedAt: localIsoTime(alert.timeZone, alert.resolvedAt),
});
