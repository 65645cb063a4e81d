import { z } from 'zod';
import * as field from '../../validation/fields.js';
import { SEVERITIES } from '../rules/alerts.js';

export const preferences = z.object({
  theme: field.oneOf(['light', 'dark', 'system']).optional(),
  mailAlerts: field.flag.optional(),
  alertPrefs: z
    .object(Object.fromEntries(SEVERITIES.map((name) => [name, field.flag.optional()])), 'Must be an object of toggles')
    .optional(),
});

export const deviceToken = z.object({ token: field.text(300), platform: field.oneOf(['ios', 'android', 'web']) });
