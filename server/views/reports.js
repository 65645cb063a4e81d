import { isoTime } from '../rules/time.js';
import { pick } from './pick.js';

export const fileNameOf = ({ type, from, to }) => `${type.replace('_', '-')}-${from}-to-${to}.csv`;

export const listedReportView = (report) => ({
  ...pick(report, ['id', 'type', 'siteId', 'siteName', 'siteCount', 'from', 'to', 'state', 'createdBy']),
  summary: null,
  fileUrl: report.state === 'ready' ? `/api/reports/${report.id}/file` : null,
  fileName: fileNameOf(report),
  createdAt: isoTime(report.createdAt),
});

export const reportView = (report) => ({ ...listedReportView(report), summary: JSON.parse(report.summary) });
