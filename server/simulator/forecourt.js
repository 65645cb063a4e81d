import { createChance } from './chance.js';
import { PLANTED_FAULTS } from './plantedFaults.js';
import { FAULTS, Pump } from './pump.js';
import { createTraffic } from './traffic.js';

const MINUTE_MS = 60_000;
const MEAN_MINUTES_BETWEEN_INCIDENTS = 75;
const DROPOUT_SHARE = 0.15;
// Only this share of incidents can be critical, since each of those waits on the Dashboard for someone to see it.
const CRITICAL_SHARE = 0.01;
const EVERYDAY_FAULTS = Object.keys(FAULTS).filter((code) => FAULTS[code].severity !== 'critical');
const LONGEST_QUEUE = 3;

/**
 * What happens at one site from the time `since` on, with no clock or network of its own. Each event that a gateway
 * must deliver goes to `record`.
 */
export function createForecourt({ seed, since, litresPerPump, incidents, record }) {
  const chance = createChance(seed);
  const customerAt = createTraffic(chance);
  const agenda = [];
  const queue = [];
  let pumps = [];
  let timeZone;

  function plan(time, action) {
    agenda.push({ time: Math.round(time), action });
    agenda.sort((a, b) => a.time - b.time);
  }

  function serveQueue(time) {
    while (queue.length > 0) {
      const pump = chance.oneOf(pumps.filter(({ free }) => free));
      if (!pump) return;
      plan(pump.startFill(time, queue.shift()), (endedAt) => {
        if (pumps.includes(pump)) record(pump.finishFill());
        serveQueue(endedAt);
      });
    }
  }

  function arrive(time) {
    const { litres, nextAt } = customerAt(time, { timeZone, litresPerDay: litresPerPump * Math.max(pumps.length, 1) });
    if (queue.length < LONGEST_QUEUE) queue.push(litres);
    serveQueue(time);
    plan(nextAt, arrive);
  }

  function trouble(pump, time) {
    const code = chance.oneOf(chance.happens(CRITICAL_SHARE) ? Object.keys(FAULTS) : EVERYDAY_FAULTS);
    if (chance.happens(DROPOUT_SHARE)) {
      pump.offline = true;
      plan(time + chance.between(3, 10) * MINUTE_MS, () => (pump.offline = false));
    } else if (!pump.faults.has(code)) {
      record(pump.raise(code, time));
      plan(time + chance.between(5, 40) * MINUTE_MS, (clearedAt) => record(pump.resolve(code, clearedAt)));
    }
  }

  function planIncident(after) {
    plan(after + chance.wait(MEAN_MINUTES_BETWEEN_INCIDENTS) * MINUTE_MS, (time) => {
      const pump = chance.oneOf(pumps.filter(({ offline, locked }) => !offline && !locked));
      if (pump) trouble(pump, time);
      planIncident(time);
    });
  }

  if (litresPerPump > 0) plan(since, arrive);
  if (incidents) planIncident(since);

  const find = (number) => pumps.find((pump) => pump.number === number);

  const forecourt = {
    pump: find,
    dryGrades: new Set(),
    clockOffsetMs: 0,
    cutOff: false,

    plant: ({ kind, subject }, time) => plan(time, () => PLANTED_FAULTS[kind](forecourt, subject)),

    /** Takes on the site's dispensers, nozzles and prices, keeping the state of the pumps that it already has. */
    equip(site) {
      timeZone = site.timeZone;
      pumps = site.pumps.map((listed) =>
        Object.assign(find(listed.pump) ?? new Pump(listed, chance, forecourt), { nozzles: listed.nozzles }),
      );
    },

    advanceTo(now) {
      while (agenda[0]?.time <= now) {
        const { time, action } = agenda.shift();
        action(time);
      }
    },

    report: (now) => pumps.flatMap((pump) => pump.report(now)),
  };
  return forecourt;
}
