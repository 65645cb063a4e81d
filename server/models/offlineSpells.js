import { saveRows } from '../database/sql.js';
import { offlineFrom, SILENCE_LIMIT_MS } from '../rules/liveness.js';
import { dispensersAt } from './dispensers.js';

const spellsOf = (db, dispenserId) => db('offline_spells').where({ dispenserId });

export const insertSpells = (db, spells) => saveRows(db, 'offline_spells', spells);

/**
 * Gives the changes to a dispenser last seen after `now`, which means that the clock was set back. If that undoes a
 * step forward, the spell that the step made is cut by as much. Otherwise the step is remembered, in case it is undone.
 */
export async function absorbClockStep(trx, { id, lastSeenAt }, now) {
  const stepMs = lastSeenAt - now;
  const spell = await spellsOf(trx, id)
    .where('endedAt', '>', now)
    .whereRaw('"endedAt" - "startedAt" >= ?', [stepMs - 2 * SILENCE_LIMIT_MS])
    .first();
  if (!spell) return { lastSeenAt: now, setBackFrom: lastSeenAt, setBackByMs: stepMs };

  // The step is known only to within the time between two heartbeats.
  const endedAt = spell.endedAt - stepMs - SILENCE_LIMIT_MS;
  const row = trx('offline_spells').where({ seq: spell.seq });
  await (endedAt > spell.startedAt ? row.update({ endedAt }) : row.delete());
  return { lastSeenAt: now };
}

/** A dispenser's spells that overlap a span, and the one that it may be in now. */
async function spellsDuring(db, dispenser, { start, end }, now) {
  const ended = await spellsOf(db, dispenser.id)
    .select('startedAt', 'endedAt')
    .where('endedAt', '>', start)
    .where('startedAt', '<', end);
  return [...ended, { startedAt: offlineFrom(dispenser, now), endedAt: now }];
}

/** Keeps what uptime reports need of a dispenser that is about to be deleted. */
export async function keepOutages(trx, dispenser, now) {
  const { id, siteId, name, pumpNumber, createdAt } = dispenser;
  const offlineSpells = JSON.stringify(await spellsDuring(trx, dispenser, { start: 0, end: now }, now));
  await trx('deleted_dispensers').insert({ id, siteId, name, pumpNumber, createdAt, deletedAt: now, offlineSpells });
}

/** A site's dispensers, deleted ones too, each with its `offlineSpells` for a span. */
export async function outagesAt(db, siteId, span, now) {
  const all = [];
  for (const dispenser of await dispensersAt(db, siteId)) {
    all.push({ ...dispenser, offlineSpells: await spellsDuring(db, dispenser, span, now) });
  }
  const deleted = await db('deleted_dispensers').where({ siteId }).orderBy(['pumpNumber', 'deletedAt']);
  return [...all, ...deleted.map((row) => ({ ...row, offlineSpells: JSON.parse(row.offlineSpells) }))];
}
