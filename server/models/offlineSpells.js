import { saveRows } from '../database/sql.js';

export const insertSpells = (db, spells) => saveRows(db, 'offline_spells', spells);

export const spellsDuring = (db, dispenserId, { start, end }) =>
  db('offline_spells')
    .select('startedAt', 'endedAt')
    .where({ dispenserId })
    .where('endedAt', '>', start)
    .where('startedAt', '<', end);
