import { tooMany } from '../errors.js';
import { createTurns } from '../inTurns.js';
import { MINUTE } from '../rules/time.js';

const WINDOW_MS = 15 * MINUTE;
const FAILURES_FROM_ONE_ADDRESS = 10;
const FAILURES_FROM_ANYWHERE = 50;
const MAX_WAITING = 100;

/**
 * Limits wrong guesses at an account's secret. Only failures count, and only against that account, so people who
 * share an address never block each other. An account's attempts take turns, so parallel guesses are all counted.
 */
export function createThrottle(clock) {
  const accounts = new Map(); // least recently tried first
  const { inTurn } = createTurns();

  function recordOf(account) {
    for (const [name, { waiting, triedAt }] of accounts) {
      if (waiting > 0 || triedAt > clock() - WINDOW_MS) break;
      accounts.delete(name);
    }
    const record = accounts.get(account) ?? { failures: [], waiting: 0 };
    accounts.delete(account);
    accounts.set(account, record);
    return Object.assign(record, { triedAt: clock() });
  }

  async function judge(record, address, check) {
    record.failures = record.failures.filter(({ at }) => at > clock() - WINDOW_MS);
    const fromHere = record.failures.filter((failure) => failure.address === address);
    const blocking = fromHere.at(-FAILURES_FROM_ONE_ADDRESS) ?? record.failures.at(-FAILURES_FROM_ANYWHERE);
    if (blocking) {
      const wait = blocking.at + WINDOW_MS - clock();
      throw tooMany(`Too many failed attempts. Try again in ${Math.ceil(wait / MINUTE)} min.`, Math.ceil(wait / 1000));
    }
    const result = await check();
    if (result) record.failures = record.failures.filter((failure) => failure.address !== address);
    else record.failures.push({ address, at: clock() });
    return result;
  }

  return {
    /** Gives what `check` gives. Anything falsy counts as a failure. */
    async attempt(account, address, check) {
      const record = recordOf(account);
      if (record.waiting >= MAX_WAITING) throw tooMany('Too many attempts at once. Try again in a moment.');
      record.waiting += 1;
      return inTurn(account, () => judge(record, address, check)).finally(() => (record.waiting -= 1));
    },

    forgive: (account) => accounts.get(account)?.failures.splice(0),
  };
}
