import { setTimeout as sleep } from 'node:timers/promises';
import { createClient } from './apiClient.js';
import { createForecourt } from './forecourt.js';

const BATCH_SIZE = 1000;
const STEP_SECONDS = 2;

const mayPass = ({ status, final }) => !final && (status === undefined || status === 429 || status >= 500);

function checkIsTrialSite({ name, hasRealSales }) {
  const message = `${name} has real sales, and made-up ones could never be removed. Use a trial site.`;
  if (hasRealSales) throw Object.assign(new Error(message), { final: true });
}

/**
 * A site's gateway with simulated pumps behind it. It learns the site's dispensers and prices from the server, and
 * uses only the public gateway API.
 *
 * - `pumps`: the pump numbers to simulate. All of the site's by default.
 * - `since`: when trade began. The first step delivers everything from then on, as a backlog.
 * - `litresPerPump`: sold in a day; 0 for no customers.
 * - `incidents`: whether alerts come and clear, and pumps drop offline, by themselves.
 * - `silent`: whether it leaves commands unanswered. It may be changed later, as a property.
 */
export function createSimulator({
  url,
  key,
  pumps,
  seed = 1,
  now = Date.now,
  since = now(),
  litresPerPump = 5500,
  incidents = true,
  silent = false,
}) {
  const stopping = new AbortController();
  const api = createClient(url, key, stopping.signal);
  const outbox = [];
  const forecourt = createForecourt({ seed, since, litresPerPump, incidents, record: (event) => outbox.push(event) });
  let running;

  function obey({ id, pump: number, type }) {
    const pump = forecourt.pump(number);
    const ok = Boolean(pump && !pump.offline);
    if (ok) pump.locked = type === 'lock';
    outbox.push({ type: 'command-result', commandId: id, ok, ...(!ok && { message: 'The pump did not answer' }) });
  }

  async function send(events) {
    const { results } = await api.post('/gateway/events', { events });
    return events.map((event, index) => ({ event, ...results[index] }));
  }

  /** Events leave the outbox only once answered. Heartbeats and sale-starts never enter it: late, they would mislead. */
  async function deliver(time) {
    const sent = [];
    while (outbox.length > 0) {
      const answered = await send(outbox.slice(0, BATCH_SIZE));
      outbox.splice(0, answered.length);
      sent.push(...answered);
    }
    const live = forecourt.report(time);
    return live.length > 0 ? sent.concat(await send(live)) : sent;
  }

  async function keepStepping({ onStep, onError }) {
    const pause = () => sleep(STEP_SECONDS * 1000, null, { signal: stopping.signal }).catch(() => {});
    for (let wait = 0; !stopping.signal.aborted; wait = STEP_SECONDS) {
      try {
        const outcome = await simulator.step({ wait });
        onStep?.(outcome);
        if (simulator.silent) await pause();
      } catch (error) {
        if (stopping.signal.aborted) return;
        if (!mayPass(error)) throw error;
        onError?.(error);
        await pause();
      }
    }
  }

  const simulator = {
    silent,

    /**
     * Fetches commands, catches up with the clock and delivers. Gives `{ site, sent: [{ event, status, reason }] }`.
     * It rejects if the server is out of reach, and the next step sends what is still owed.
     */
    async step({ wait = 0 } = {}) {
      const site = await api.get('/gateway/site');
      checkIsTrialSite(site);
      const commands = simulator.silent ? [] : (await api.get(`/gateway/commands?wait=${wait}`)).items;
      const time = now();
      forecourt.equip({ ...site, pumps: site.pumps.filter(({ pump }) => pumps?.includes(pump) ?? true) });
      forecourt.advanceTo(time);
      if (!simulator.silent) commands.forEach(obey);
      return { site, sent: forecourt.cutOff ? [] : await deliver(time) };
    },

    /** Steps every two seconds, and at once on a command, until `stop()`. Rejects if the server refuses the key. */
    run: (listeners = {}) => (running ??= keepStepping(listeners)),

    async stop() {
      stopping.abort();
      await Promise.allSettled([running]);
    },

    /** Plants one of `PLANTED_FAULTS`, as `{ kind, subject }`, from the time `at` on. */
    plant: (fault, at = now()) => forecourt.plant(fault, at),

    // These act on a pump known from an earlier step, and reach the server with the next.
    raise: (pump, code, at = now()) => void outbox.push(forecourt.pump(pump).raise(code, at)),
    resolve: (pump, code) => void outbox.push(forecourt.pump(pump).resolve(code, now())),
    setOffline: (pump, offline = true) => void (forecourt.pump(pump).offline = offline),
  };
  return simulator;
}
