import { z } from 'zod';
import * as field from '../../validation/fields.js';
import { ALERT_STATES } from '../models/alerts.js';
import { SEVERITIES } from '../rules/alerts.js';
import { digits, limit, siteId, wait, withDefault } from './query.js';

const DEFAULT_ALERT_LIMIT = 1000;

export const alertsQuery = z.object({
  siteId,
  state: field.optional(field.oneOf(ALERT_STATES)),
  severity: field.optional(field.oneOf(SEVERITIES)),
  limit: withDefault(limit, DEFAULT_ALERT_LIMIT),
});

export const feedQuery = z.object({
  wait,
  after: field.optional(digits(/^\d{1,15}$/, 'Must be a cursor from this feed')),
});
