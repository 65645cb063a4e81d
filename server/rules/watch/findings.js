// What the watch on pumps finds. Each finding becomes a warning with the source `server`.
import { DAY, localIsoTime } from '../time.js';

export const SILENCE_CODES = ['GATEWAY_SILENT', 'PUMP_OFFLINE'];
export const CONTACT_CODES = [...SILENCE_CODES, 'GATEWAY_CLOCK'];
export const SALES_CODES = ['NO_SALES', 'GRADE_NO_SALES', 'SLOW_FLOW', 'UNRECORDED_FUEL'];

/** The Dashboard tells of silences from the live status, and of these as "noticed". */
export const NOTICED_CODES = [...SALES_CODES, 'GATEWAY_CLOCK'];

/** Sales and flow are judged only with this much history, and nothing older than this is raised. */
export const WEEK = 7 * DAY;

const DAY_AND_MONTH = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', timeZone: 'UTC' });

/** `details` has the subject, the `message` with the evidence, and whether it is `due` to be raised. */
export const finding = (code, details) => ({ source: 'server', severity: 'warning', code, ...details });

export const nozzleKey = ({ dispenserId, nozzleNumber }) => `${dispenserId} ${nozzleNumber}`;

/** "08:04" on the site's clock, or "08:04 on 9 Jun" if that was not today. */
export function timeInWords(time, { timeZone }, now) {
  const [date, clock] = localIsoTime(timeZone, time).split('T');
  const day = localIsoTime(timeZone, now).startsWith(date) ? '' : ` on ${DAY_AND_MONTH.format(Date.parse(date))}`;
  return clock.slice(0, 5) + day;
}
