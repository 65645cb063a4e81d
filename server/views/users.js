import { isoTime } from '../rules/time.js';
import { pick } from './pick.js';

export const userView = (user) => ({
  ...pick(user, ['id', 'email', 'role', 'siteIds', 'theme']),
  canControl: Boolean(user.canControl),
  disabled: Boolean(user.disabled),
  alertPrefs: JSON.parse(user.alertPrefs),
  mailAlerts: Boolean(user.mailAlerts),
  createdAt: isoTime(user.createdAt),
  invited: user.passwordHash === null,
  resetRequestedAt: isoTime(user.resetRequestedAt),
});

export const codeView = ({ code, expiresAt }) => ({ code, expiresAt: isoTime(expiresAt) });
