import { isoTime } from '../rules/time.js';
import { pick } from './pick.js';

const FIELD_NAMES = {
  timeZone: 'time zone',
  pumpNumber: 'pump number',
  canControl: 'control permission',
  lat: 'latitude',
  lng: 'longitude',
};
const REPORT_NAMES = {
  sales_summary: 'a sales summary',
  dispenser_uptime: 'a dispenser uptime report',
  alert_summary: 'an alert summary',
};

function valueInWords(value) {
  if (typeof value === 'boolean') return value ? 'on' : 'off';
  return (Array.isArray(value) ? value.join(', ') : String(value ?? '')) || 'none';
}

function changeInWords([field, { from, to }]) {
  if (field === 'siteIds') return `assigned sites (now ${to.length})`;
  return `${FIELD_NAMES[field] ?? field} from ${valueInWords(from)} to ${valueInWords(to)}`;
}

/** "Changed site X: name from A to B", or with the verb of an on-off field if that changed too. */
function edit(thing, { archived, disabled, ...changes }) {
  let verb = 'Changed';
  if (archived) verb = archived.to ? 'Archived' : 'Restored';
  if (disabled) verb = disabled.to ? 'Disabled' : 'Enabled';
  const list = Object.entries(changes).map(changeInWords).join('; ');
  return list ? `${verb} ${thing}: ${list}` : `${verb} ${thing}`;
}

const pump = ({ name, siteName }) => `${name} at ${siteName}`;

const sites = (count) => (count === 1 ? '1 site' : `${count} sites`);

const commandWords = (type) => ({
  [type]: (detail) => `Asked to ${type} ${pump(detail)}`,
  [`${type}_failed`]: (detail) => `${pump(detail)} failed to ${type}`,
  [`${type}_at_site`]: (detail) => `${pump(detail)} was ${type}ed at the site`,
  [`${type}_late`]: (detail) =>
    `${pump(detail)} ${type}ed after the command had timed out${detail.superseded ? '; a newer command stands' : ''}`,
});

const WORDS = {
  ...commandWords('lock'),
  ...commandWords('unlock'),
  site_create: ({ name }) => `Created site ${name}`,
  site_edit: ({ name, changes }) => edit(`site ${name}`, changes),
  site_key: ({ name }) => `Issued a gateway key for ${name}`,
  dispenser_create: (detail) => `Added ${pump(detail)}`,
  dispenser_edit: (detail) => edit(pump(detail), detail.changes),
  dispenser_delete: (detail) => `Deleted ${pump(detail)}`,
  user_invite: ({ email, role }) => `Invited ${email} as an ${role === 'admin' ? 'administrator' : role}`,
  user_edit: ({ email, changes }) => edit(email, changes),
  user_code: ({ email }) => `Issued a sign-in code for ${email}`,
  user_password: ({ email }) => `Set a new password for ${email}`,
  report: ({ type, siteName, siteCount, from, to }) =>
    `Generated ${REPORT_NAMES[type]} for ${siteName ?? sites(siteCount)}, ${from} to ${to}`,
};

export function auditView(event) {
  const detail = JSON.parse(event.detail);
  return {
    ...pick(event, ['id', 'userId', 'userEmail', 'action', 'targetId']),
    detail,
    at: isoTime(event.at),
    summary: WORDS[event.action](detail),
    reason: detail.reason ?? null,
  };
}
