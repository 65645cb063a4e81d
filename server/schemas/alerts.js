import { z } from 'zod';
import * as field from '../../validation/fields.js';
import { ALERT_STATES, SEVERITIES, SOURCES } from '../rules/alerts.js';
import { digits, limitOf, page, siteId, wait, withDefault, yesOrNo } from './query.js';

const DEFAULT_LIMIT = 1000;
const MAX_LIMIT = 10_000;

const limit = limitOf(MAX_LIMIT, 'Read the rest with page=2, or narrow the list by siteId, state, severity or code');

// The whole text is among them, since a gateway's code may itself hold a comma.
const codes = field.text(300).transform((list) => [list, ...list.split(',').map((code) => code.trim())]);

export const alertsQuery = z.object({
  siteId,
  state: field.optional(field.oneOf(ALERT_STATES)),
  severity: field.optional(field.oneOf(SEVERITIES)),
  source: field.optional(field.oneOf(SOURCES)),
  code: field.optional(codes),
  clearedUnseen: yesOrNo,
  limit: withDefault(limit, DEFAULT_LIMIT),
  page,
});

export const feedQuery = z.object({
  wait,
  after: field.optional(digits(/^\d{1,15}$/, 'Must be a cursor from this feed')),
  includeCleared: yesOrNo,
});
