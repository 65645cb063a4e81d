// Ids that a site's gateway has sent, kept so that later events can be judged by them.
import { prepared } from '../database/prepared.js';
import { inList, saveRows } from '../database/sql.js';

/** Gives a loader for the part of the set that a batch mentions, which it can then ask, add to and save. */
function rememberedIn(table, column) {
  const among = prepared((db, siteId, ids) =>
    db(table)
      .where({ siteId })
      .where(inList(db, column, ids))
      .pluck(column),
  );
  return async (db, siteId, mentioned) => {
    const known = new Set(await among(db, siteId, mentioned));
    const added = [];
    return {
      has: (id) => known.has(id),
      /** False if it was there already. */
      add(id) {
        if (known.has(id)) return false;
        known.add(id);
        added.push({ siteId, [column]: id });
        return true;
      },
      save: () => saveRows(db, table, added),
    };
  };
}

export const loadEarlyVoids = rememberedIn('early_voids', 'externalId');
export const loadAlertEventIds = rememberedIn('alert_events', 'eventId');
