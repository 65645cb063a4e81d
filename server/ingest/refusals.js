// Refused sales are kept, and counted on their day, until they are put right.
import { together } from '../database/sql.js';
import { deleteRefusals, findRefusals, insertRefusals } from '../models/refusedSales.js';
import { findSalesByExternalId } from '../models/sales.js';
import { isCorrectedBy, REUSED_ID, wasVoidOf } from '../rules/refusals.js';
import { agreesWith } from '../rules/sales.js';
import { salvage } from '../schemas/events.js';
import { digestOf } from '../services/secrets.js';

/** What is kept of a refused event, or null if it is neither a sale nor names one. */
function refusalFrom({ site, now }, { type, raw, receivedAt = now }, reason) {
  const named = salvage(raw, { timeZone: site.timeZone, now });
  const { isSale, externalId, pump, volumeMl: volume, endReadings, sent } = named;
  if (!isSale && sent.externalId === '') return null;

  const endedAt = endReadings?.[0] ?? null;
  const readable = type === 'transaction';
  const fingerprint = digestOf(JSON.stringify(readable ? [externalId, pump, volume, endedAt] : sent));
  const awaitsPump = readable && reason !== REUSED_ID;
  const row = { siteId: site.id, fingerprint, externalId, pump, volume, endedAt, reason, awaitsPump, receivedAt };
  // With a status that was not understood it might be a void, which is news even if the sale is stored.
  const mayBeCopy = isSale && !readable && !reason.includes('status must');
  return { row: { ...row, event: JSON.stringify(sent) }, named, mayBeCopy };
}

/** Leaves out bad copies of stored sales, such as one that is resent in the same batch as its correction. */
async function withoutCopies({ db, site }, refusals) {
  const externalIds = refusals.filter(({ mayBeCopy }) => mayBeCopy).flatMap(({ row }) => row.externalId ?? []);
  const sales = externalIds.length > 0 ? await findSalesByExternalId(db, { siteId: site.id, externalIds }) : [];
  const stored = new Map(sales.map((sale) => [sale.externalId, sale]));
  const isCopy = ({ mayBeCopy, named }) =>
    mayBeCopy && stored.has(named.externalId) && agreesWith(stored.get(named.externalId), named);
  return refusals.filter((refusal) => !isCopy(refusal)).map(({ row }) => row);
}

/** Keeps a batch's refusals, and drops those that its sales and voids put right. Both go into the batch's tally. */
export async function settleRefusals(batch, events, results) {
  const { db, site, tally, addedSales, voidedSales, retried } = batch;
  const refused = events.flatMap(
    (event, index) => (results[index].reason && refusalFrom(batch, event, results[index].reason)) ?? [],
  );
  const fresh = await withoutCopies(batch, refused);
  await deleteRefusals(db, retried);
  for (const { receivedAt } of retried) tally.addRefusals(receivedAt, -1);
  if (fresh.length + addedSales.length + voidedSales.length === 0) return;

  const stored = await findRefusals(db, {
    siteId: site.id,
    externalIds: [...addedSales, ...voidedSales].map(({ externalId }) => externalId),
    endTimes: addedSales.map((sale) => sale.sentEndedAt ?? sale.endedAt),
    fingerprints: fresh.map(({ fingerprint }) => fingerprint),
  });
  const isPutRight = (refusal) =>
    addedSales.some((sale) => isCorrectedBy(refusal, sale)) || voidedSales.some((sale) => wasVoidOf(refusal, sale));

  const known = new Set(stored.map(({ fingerprint }) => fingerprint));
  const kept = fresh.filter(
    (refusal) => !known.has(refusal.fingerprint) && known.add(refusal.fingerprint) && !isPutRight(refusal),
  );
  const dropped = stored.filter(isPutRight);
  await together(db, [() => insertRefusals(db, kept), () => deleteRefusals(db, dropped)]);
  for (const { receivedAt } of kept) tally.addRefusals(receivedAt, 1);
  for (const { receivedAt } of dropped) tally.addRefusals(receivedAt, -1);
}
