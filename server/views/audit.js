import { isoTime } from '../rules/time.js';
import { pick } from './pick.js';

const NAMES_SHOWN = 8;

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

function someNames(names) {
  const more = names.length - NAMES_SHOWN;
  return names.slice(0, NAMES_SHOWN).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

// An event stored without the sites' names can give only their number.
function sitesInWords({ to, added, removed }) {
  if (!added) return `assigned sites (now ${to.length})`;
  const parts = [
    added.length > 0 && `assigned ${someNames(added)}`,
    removed.length > 0 && `took away ${someNames(removed)}`,
  ];
  return parts.filter(Boolean).join('; ');
}

/** Nozzles are stored as "1 Diesel at 1.850". Only those that differ are named. */
function nozzlesInWords({ from, to }) {
  const byNumber = (nozzles) => new Map(nozzles.map((nozzle) => nozzle.split(/ (.*)/s)));
  const [before, after] = [byNumber(from), byNumber(to)];
  function inWords(number) {
    if (!before.has(number)) return `added nozzle ${number}, ${after.get(number)}`;
    if (!after.has(number)) return `removed nozzle ${number}, ${before.get(number)}`;
    return `nozzle ${number} from ${before.get(number)} to ${after.get(number)}`;
  }
  const numbers = [...new Set([...before.keys(), ...after.keys()])].sort();
  return numbers
    .filter((number) => before.get(number) !== after.get(number))
    .map(inWords)
    .join('; ');
}

function changeInWords([field, change]) {
  if (field === 'siteIds') return sitesInWords(change);
  if (field === 'nozzles') return nozzlesInWords(change);
  const { from, to } = change;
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

function sinceThen({ superseded, overruled }) {
  if (superseded) return '; a newer command stands';
  return overruled ? '; its latest heartbeat says otherwise' : '';
}

const commandWords = (type) => ({
  [type]: (detail) => `Asked to ${type} ${pump(detail)}`,
  [`${type}_failed`]: (detail) => `${pump(detail)} failed to ${type}`,
  [`${type}_timed_out`]: (detail) => `The command to ${type} ${pump(detail)} timed out with no answer`,
  [`${type}_at_site`]: (detail) => `${pump(detail)} was ${type}ed at the site`,
  [`${type}_late`]: (detail) => `${pump(detail)} ${type}ed after the command had timed out${sinceThen(detail)}`,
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
  user_invite: ({ email, role, siteNames = [] }) =>
    `Invited ${email} as an ${role === 'admin' ? 'administrator' : role}${siteNames.length > 0 ? ` at ${someNames(siteNames)}` : ''}`,
  user_edit: ({ email, changes }) => edit(email, changes),
  user_code: ({ email }) => `Issued a sign-in code for ${email}`,
  user_password: ({ email }) => `Set a new password for ${email}`,
  report: ({ type, siteName, siteCount, from, to }) =>
    `Generated ${REPORT_NAMES[type]} for ${siteName ?? sites(siteCount)}, ${from} to ${to}`,
};

function actorOf({ userEmail, action }) {
  if (userEmail) return userEmail;
  if (action === 'user_code') return "The server's command line";
  return action.endsWith('_timed_out') ? 'The server' : 'The site';
}

export function auditView(event) {
  const detail = JSON.parse(event.detail);
  return {
    ...pick(event, ['id', 'userId', 'userEmail', 'action', 'targetId']),
    actor: actorOf(event),
    detail,
    at: isoTime(event.at),
    summary: WORDS[event.action](detail),
    reason: detail.reason ?? null,
  };
}
