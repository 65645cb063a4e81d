// When a refused event stops counting as refused. Both take a stored sale and a row of `refused_sales`.

export const REUSED_ID = 'externalId was already used for a sale with another pump, volume or end time';

export const VOID_OF_ANOTHER = 'externalId is of a sale with another pump or end time, so it was not voided';

/** Whether a sale just accepted is the refused one put right: under the same id, or a new id if that was the fault. */
export function isCorrectedBy(refusal, sale) {
  const sameVolume = (refusal.volume ?? sale.volume) === sale.volume;
  const endedAt = sale.sentEndedAt ?? sale.endedAt;
  if (refusal.externalId === sale.externalId) {
    const isAnotherSale = refusal.awaitsPump && !sameVolume && refusal.endedAt !== endedAt;
    return !isAnotherSale && ![REUSED_ID, VOID_OF_ANOTHER].includes(refusal.reason);
  }

  const idWasAtFault = refusal.externalId === null || refusal.reason === REUSED_ID;
  return idWasAtFault && sameVolume && refusal.pump === sale.pump && refusal.endedAt === endedAt;
}

/** Whether it was a failed attempt at the void that has now been accepted. */
export const wasVoidOf = (refusal, sale) => refusal.externalId === sale.externalId && refusal.reason !== REUSED_ID;
