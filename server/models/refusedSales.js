import { v7 as uuid } from 'uuid';
import { param, prepared, UNBOUND } from '../database/prepared.js';
import { inList, pageOf, saveRows } from '../database/sql.js';

// As the partial index `refused_sales_awaiting` declares it.
const AWAITS_PUMP = '"awaitsPump"';

const refusedAt = (db, siteId) => db('refused_sales').where({ siteId });

const receivedDuring = (db, siteId, { start, end }) =>
  refusedAt(db, siteId).whereBetween('receivedAt', [start, end - 1]);

export const pageOfRefusedSales = (db, siteId, span, page) =>
  pageOf(receivedDuring(db, siteId, span).orderBy('receivedAt', 'desc').orderBy('id', 'desc'), page);

export const refusalsByArrival = (db, siteId, span) =>
  receivedDuring(db, siteId, span).select('receivedAt').count({ count: '*' }).groupBy('receivedAt');

/** A site's refusals that have one of these ids, end times or fingerprints. Each is looked up in its own index. */
export const findRefusals = prepared((db) => {
  const having = (column, name) => refusedAt(db, param('siteId')).where(inList(db, column, param(name)));
  return having('externalId', 'externalIds').union([
    having('endedAt', 'endTimes'),
    having('fingerprint', 'fingerprints'),
  ]);
});

export const insertRefusals = (db, refusals) =>
  saveRows(
    db,
    'refused_sales',
    refusals.map((refusal) => ({ id: uuid(), ...refusal })),
  );

export async function deleteRefusals(db, refusals) {
  const ids = refusals.map(({ id }) => id);
  if (ids.length > 0)
    await db('refused_sales')
      .where(inList(db, 'id', ids))
      .delete();
}

/** The oldest few sales that were refused only because the site had no such pump, if it has one now. */
export const salesAwaitingPump = prepared((db) =>
  refusedAt(db, param('siteId'))
    .where({ pump: param('pump') })
    .whereRaw(AWAITS_PUMP)
    .whereExists(db('dispensers').where({ siteId: param('siteId'), pumpNumber: param('pump') }))
    .orderBy(['receivedAt', 'id'])
    .limit(25, UNBOUND),
);

export const pumpsWithAwaitingSales = (db) =>
  db('dispensers')
    .select('siteId', 'pumpNumber')
    .whereExists(
      refusedAt(db, db.ref('dispensers.siteId'))
        .where({ pump: db.ref('pumpNumber') })
        .whereRaw(AWAITS_PUMP),
    );
