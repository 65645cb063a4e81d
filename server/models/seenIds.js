// Ids that a gateway has sent before: voids that came ahead of their sales, and alert events.
import { param, prepared } from '../database/prepared.js';
import { inList, saveRows } from '../database/sql.js';

/** Gives a function that loads which of a batch's ids are in `table`, as a set that can be added to and saved. */
function idSetLoader(table, column) {
  const findIds = prepared((db) =>
    db(table)
      .where({ siteId: param('siteId') })
      .where(inList(db, column, param('ids')))
      .pluck(column),
  );
  return async (db, siteId, ids) => {
    const known = new Set(await findIds(db, { siteId, ids }));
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

export const loadEarlyVoids = idSetLoader('early_voids', 'externalId');
export const loadAlertEventIds = idSetLoader('alert_events', 'eventId');
