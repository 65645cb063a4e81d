// Pumps and grades that have stopped selling. A rest is the number of the site's sales that one sits out between two
// of its own. Counting sales and not hours keeps a closed or quiet site silent. Each is judged by its own past rests,
// since pumps do not share customers evenly.
import { labelKey } from '../names.js';
import { sumOf } from '../sums.js';
import { DAY } from '../time.js';
import { finding, timeInWords, WEEK } from './findings.js';

// How often chance alone may call one stopped. Together they stay under 1 in 1,000 pump-days, even at a small site,
// which has more grades than pumps.
const FALSE_ALARMS_A_DAY = { pump: 1 / 2000, grade: 1 / 5000 };
const FEWEST_RESTS = 20;
const LOWEST_LIMIT = 25;

// The limit is at least this many times the longest rest: more where rests are planned, as on an attended forecourt.
const MARGIN = { chance: 1.3, planned: 2.2 };
const PLANNED_VARIANCE_RATIO = 1.3;

// By this age a weekly rest has come twice, so one that dwarfs all the others was a fault.
const FAULTS_SHOW_AFTER_MS = 17 * DAY;
const FAULT_RATIO = 2.5;

export const noRests = () => ({ pumps: {}, grades: {} });

function noteOwnSale(subjects, key, at) {
  const subject = subjects[key];
  if (!subject)
    return (subjects[key] = {
      firstAt: at,
      lastAt: at,
      rest: 0,
      count: 0,
      sum: 0,
      squares: 0,
      longest: 0,
      second: 0,
      salesByGrade: {},
    });
  const { rest, longest, second } = subject;
  subject.count += 1;
  subject.sum += rest;
  subject.squares += rest ** 2;
  return Object.assign(subject, {
    lastAt: at,
    rest: 0,
    longest: Math.max(longest, rest),
    second: Math.max(second, Math.min(longest, rest)),
  });
}

/** Adds the next sale. A pump sits out only sales of grades that it sells, and none for which it `isExcused`. */
export function addToRests({ pumps, grades }, sale, isExcused) {
  const grade = labelKey(sale.grade);
  const able = Object.keys(pumps)
    .filter((id) => !isExcused(id, sale))
    .map((id) => pumps[id]);
  const { salesByGrade } = noteOwnSale(pumps, sale.dispenserId, sale.endedAt);
  salesByGrade[grade] = (salesByGrade[grade] ?? 0) + 1;
  noteOwnSale(grades, grade, sale.endedAt);

  for (const pump of able) if (pump !== pumps[sale.dispenserId] && pump.salesByGrade[grade]) pump.rest += 1;
  for (const key in grades) if (key !== grade && able.some((pump) => pump.salesByGrade[key])) grades[key].rest += 1;
}

function withoutPastFault(subject) {
  const { firstAt, lastAt, count, sum, squares, longest, second } = subject;
  if (lastAt - firstAt < FAULTS_SHOW_AFTER_MS || longest <= FAULT_RATIO * second) return subject;
  return { ...subject, count: count - 1, sum: sum - longest, squares: squares - longest ** 2, longest: second };
}

function hasPlannedRests(subject) {
  const { count, sum, squares } = withoutPastFault(subject);
  const mean = sum / count;
  return squares / count - mean ** 2 > PLANNED_VARIANCE_RATIO * mean * (mean + 1);
}

/** The rest at which a subject has stopped. If customers choose at random, rests have a geometric distribution. */
function limitOf(subject, { falseAlarmsADay, planned, now }) {
  if (subject.count < FEWEST_RESTS || now - subject.firstAt < WEEK) return Infinity;
  const { firstAt, lastAt, count, sum, squares, longest } = withoutPastFault(subject);
  const restsADay = count / Math.max(1, (lastAt - firstAt) / DAY);
  // Demand that varies by the hour or day makes long rests likelier. The mean that fits their squares allows for it.
  const tailMean = Math.max(sum / count, (squares / (sum || 1) - 1) / 2);
  const beyondChance = Math.log(restsADay / falseAlarmsADay) / Math.log1p(1 / tailMean);
  return Math.ceil(Math.max(LOWEST_LIMIT, beyondChance, longest * (planned ? MARGIN.planned : MARGIN.chance)));
}

/** Gives each subject its `limit`. Where most have planned rests, so may one that has yet to show it. */
function withLimits(subjects, falseAlarmsADay, now) {
  const all = Object.values(subjects);
  const mostlyPlanned = 2 * all.filter(hasPlannedRests).length > all.length;
  return new Map(
    Object.entries(subjects).map(([key, subject]) => {
      const planned = mostlyPlanned || hasPlannedRests(subject);
      return [key, { ...subject, limit: limitOf(subject, { falseAlarmsADay, planned, now }) }];
    }),
  );
}

/** The rests as they are judged: `pumps` and `grades` by key, each with its `limit`. */
export const restsWithLimits = ({ pumps, grades }, now) => ({
  pumps: withLimits(pumps, FALSE_ALARMS_A_DAY.pump, now),
  grades: withLimits(grades, FALSE_ALARMS_A_DAY.grade, now),
});

const hasStopped = ({ rest, limit }) => rest >= limit;

/** A subject with no sale left in the history keeps its alert, and so does one whose limit has merely moved. */
function restFinding(code, about, subject, { now, mayRaise = true, evidence }) {
  if (!subject) return [finding(code, about)];
  const stale = now - subject.lastAt > WEEK;
  if (!stale && 2 * subject.rest < subject.limit) return [];
  return [finding(code, { ...about, message: evidence(subject), due: mayRaise && !stale && hasStopped(subject) })];
}

/** `gradeNames` has the grades on the site's nozzles by key, and each of `dispensers` says if it `isExcusedNow`. */
export function restFindings({ pumps, grades }, { site, dispensers, gradeNames, now }) {
  const since = ({ lastAt }) => timeInWords(lastAt, site, now);
  function lostItsGrade({ salesByGrade, count }) {
    const stopped = Object.keys(salesByGrade).filter((key) => hasStopped(grades.get(key)));
    return 2 * sumOf(stopped, (key) => salesByGrade[key]) > count;
  }

  const ofPumps = dispensers.flatMap(({ id, isExcusedNow }) =>
    restFinding('NO_SALES', { dispenserId: id }, pumps.get(id), {
      now,
      mayRaise: !isExcusedNow && pumps.has(id) && !lostItsGrade(pumps.get(id)),
      evidence: (pump) => `No sale since ${since(pump)}. The other pumps made ${pump.rest}.`,
    }),
  );
  const ofGrades = [...gradeNames].flatMap(([key, name]) =>
    restFinding('GRADE_NO_SALES', { grade: key }, grades.get(key), {
      now,
      evidence: (grade) => `No ${name} sold since ${since(grade)}. The other grades made ${grade.rest} sales.`,
    }),
  );
  return [...ofPumps, ...ofGrades];
}

/** The fewest further sales after which a pump or grade could be found to have stopped. */
export function salesUntilAnyStops({ pumps, grades }) {
  const salesLeft = [...pumps.values(), ...grades.values()].map(({ rest, limit }) => limit - rest);
  return Math.min(...salesLeft.filter((sales) => sales > 0));
}
