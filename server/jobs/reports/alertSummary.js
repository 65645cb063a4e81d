import { alertCountsDuring } from '../../models/alerts.js';
import { SEVERITIES } from '../../rules/alerts.js';
import { compareNames } from '../../rules/names.js';
import { spanOfDays } from '../../rules/time.js';

const CODES_SHOWN = 10;

const commonestFirst = (a, b) =>
  b.count - a.count || SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity) || compareNames(a.code, b.code);

export async function* alertSummary({ db, sites, from, to }) {
  const totals = { alerts: 0, critical: 0, warning: 0, info: 0 };
  const codes = new Map();

  yield [['Site', 'Code', 'Severity', 'Alerts', 'Resolved']];
  for (const site of sites) {
    const groups = await alertCountsDuring(db, site.id, spanOfDays(site.timeZone, from, to));
    for (const { code, severity, count } of groups) {
      totals.alerts += count;
      totals[severity] += count;
      codes.set(severity + code, { code, severity, count: count + (codes.get(severity + code)?.count ?? 0) });
    }
    yield groups
      .sort(commonestFirst)
      .map((group) => [site.name, group.code, group.severity, group.count, group.resolved]);
  }

  return { ...totals, codes: [...codes.values()].sort(commonestFirst).slice(0, CODES_SHOWN) };
}
