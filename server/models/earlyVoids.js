// Voids that came ahead of their sales, each with the pump and end time that it named, if any.
import { param, prepared } from '../database/prepared.js';
import { inList, saveRows } from '../database/sql.js';

const voidsOf = prepared((db) =>
  db('early_voids')
    .where({ siteId: param('siteId') })
    .where(inList(db, 'externalId', param('externalIds'))),
);

export async function findEarlyVoids(db, siteId, externalIds) {
  const rows = await voidsOf(db, { siteId, externalIds });
  return rows.map(({ externalId, pump, endReadings }) => ({ externalId, pump, endReadings: JSON.parse(endReadings) }));
}

export const insertEarlyVoids = (db, siteId, voids) =>
  saveRows(
    db,
    'early_voids',
    voids.map((early) => ({ siteId, ...early, endReadings: JSON.stringify(early.endReadings) })),
  );
