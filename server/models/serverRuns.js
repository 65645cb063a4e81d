import { breaksBetween } from '../rules/serverRuns.js';

export async function insertRun(db, at, { afterBreak }) {
  const [run] = await db('server_runs').insert({ startedAt: at, endedAt: at, afterBreak }, '*');
  return run;
}

export async function extendRun(db, run, endedAt) {
  await db('server_runs').where({ seq: run.seq }).update({ endedAt });
  return { ...run, endedAt };
}

/** A server that was killed, or is of a release that kept no runs, was still running when a gateway last called. */
export async function recordLastGatewayCall(db) {
  const { at } = await db('sites').max({ at: 'lastGatewayAt' }).first();
  if (at !== null) await insertRun(db, at, { afterBreak: false });
}

/** The server of `run` turns out to be still running, so those that have started since then ended no break. */
export const cancelBreaksAfter = (db, run) =>
  db('server_runs').where('seq', '>', run.seq).where('startedAt', '>', run.endedAt).update({ afterBreak: false });

/** The spells up to `now` in which no server was running, oldest first. They never overlap. */
export const unwatchedSpells = async (db, now) =>
  breaksBetween(await db('server_runs').where('startedAt', '<=', now).orderBy(['startedAt', 'seq']));

/** The time since which some server has been running, with its database, without a break. */
export const watchedSince = async (db, now) => (await unwatchedSpells(db, now)).at(-1)?.endedAt ?? 0;
