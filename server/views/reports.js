import { isoTime } from '../rules/time.js';
import { pick } from './pick.js';

// At up to 4 bytes each, this many characters keep a file's name within the 255 bytes that file systems allow.
const MAX_SITE_CHARACTERS = 48;

/** A site's name as words joined by hyphens, with nothing that a path or a header would read as syntax. */
function slugOf(name) {
  const start = [...name.toLowerCase()].slice(0, MAX_SITE_CHARACTERS).join('');
  return start.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)?.join('-') ?? 'site';
}

export function fileNameOf({ type, siteName, siteCount, from, to }) {
  const sites = siteName ? slugOf(siteName) : `${siteCount}-sites`;
  return `${type.replace('_', '-')}-${sites}-${from}-to-${to}.csv`;
}

export const listedReportView = (report) => ({
  ...pick(report, [
    'id',
    'type',
    'siteId',
    'siteName',
    'siteCount',
    'from',
    'to',
    'state',
    'createdBy',
    'createdByEmail',
  ]),
  summary: null,
  fileUrl: report.state === 'ready' ? `/api/reports/${report.id}/file` : null,
  fileName: fileNameOf(report),
  createdAt: isoTime(report.createdAt),
});

export const reportView = (report) => ({ ...listedReportView(report), summary: JSON.parse(report.summary) });
