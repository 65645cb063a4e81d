// Pumps and grades that have stopped selling. A rest is the number of the site's sales that one sits out between two
// of its own. Counting sales and not hours keeps a closed or quiet site silent. Each is judged by its own past rests,
// since pumps do not share customers evenly.
import { labelKey } from '../names.js';
import { sumOf } from '../sums.js';
import { DAY } from '../time.js';
import { finding, timeInWords, WEEK } from './findings.js';

const FALSE_ALARMS_A_DAY = 1 / 10_000;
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

/** The rest at which a subject has stopped. If customers choose at random, rests have a geometric distribution. */
function limitOf(subject, now) {
  if (subject.count < FEWEST_RESTS || now - subject.firstAt < WEEK) return Infinity;
  const { firstAt, lastAt, count, sum, squares, longest } = withoutPastFault(subject);
  const mean = sum / count;
  const restsADay = count / Math.max(1, (lastAt - firstAt) / DAY);
  // Demand that varies by the hour or day makes long rests likelier. The mean that fits their squares allows for it.
  const tailMean = Math.max(mean, (squares / (sum || 1) - 1) / 2);
  const beyondChance = Math.log(restsADay / FALSE_ALARMS_A_DAY) / Math.log1p(1 / tailMean);
  const planned = squares / count - mean ** 2 > PLANNED_VARIANCE_RATIO * mean * (mean + 1);
  return Math.ceil(Math.max(LOWEST_LIMIT, beyondChance, longest * (planned ? MARGIN.planned : MARGIN.chance)));
}

const hasStopped = (subject, now) => subject.rest >= limitOf(subject, now);

/** A subject with no sale left in the history keeps its alert, and so does one whose limit has merely moved. */
function restFinding(code, about, subject, { now, mayRaise = true, evidence }) {
  if (!subject) return [finding(code, about)];
  const stale = now - subject.lastAt > WEEK;
  if (!stale && 2 * subject.rest < limitOf(subject, now)) return [];
  return [finding(code, { ...about, message: evidence(subject), due: mayRaise && !stale && hasStopped(subject, now) })];
}

/** `gradeNames` has the grades on the site's nozzles by key, and each of `dispensers` says if it `isExcusedNow`. */
export function restFindings({ pumps, grades }, { site, dispensers, gradeNames, now }) {
  const since = ({ lastAt }) => timeInWords(lastAt, site, now);
  function lostItsGrade({ salesByGrade, count }) {
    const stopped = Object.keys(salesByGrade).filter((key) => hasStopped(grades[key], now));
    return 2 * sumOf(stopped, (key) => salesByGrade[key]) > count;
  }

  const ofPumps = dispensers.flatMap(({ id, isExcusedNow }) =>
    restFinding('NO_SALES', { dispenserId: id }, pumps[id], {
      now,
      mayRaise: !isExcusedNow && id in pumps && !lostItsGrade(pumps[id]),
      evidence: (pump) => `No sale since ${since(pump)}. The other pumps made ${pump.rest}.`,
    }),
  );
  const ofGrades = [...gradeNames].flatMap(([key, name]) =>
    restFinding('GRADE_NO_SALES', { grade: key }, grades[key], {
      now,
      evidence: (grade) => `No ${name} sold since ${since(grade)}. The other grades made ${grade.rest} sales.`,
    }),
  );
  return [...ofPumps, ...ofGrades];
}

/** The fewest further sales after which a pump or grade could be found to have stopped. */
export const salesUntilAnyStops = ({ pumps, grades }, now) =>
  Math.min(
    ...[...Object.values(pumps), ...Object.values(grades)]
      .map((subject) => limitOf(subject, now) - subject.rest)
      .filter((sales) => sales > 0),
  );
