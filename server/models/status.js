// A dispenser's status, as SQL. Lists, filters, counts and commands all use this one expression.

const OFFLINE = 'coalesce(dispensers."lastSeenAt", 0) < :heartbeatCutoff';
const IN_A_SALE = 'dispensers."saleSeenAt" > :liveSaleCutoff';

const STATUS = `case
  when ${OFFLINE} then 'offline'
  when dispensers."lockedFlag" then 'locked'
  when dispensers."openCritical" > 0 then 'alert'
  when ${IN_A_SALE} then 'fueling'
  else 'idle' end`;

const UNAVAILABLE = `(${OFFLINE} or dispensers."lockedFlag" or dispensers."unresolvedCritical" > 0)`;

/** The status of a row of `dispensers`, by the cutoff times from `liveCutoffs`. */
export const statusSql = (db, cutoffs) => db.raw(STATUS, cutoffs);

/** Counts the rows of `dispensers` that are fueling. Asking for a sale first spares most of them the rest. */
export const fuelingCountSql = (db, cutoffs) =>
  db.raw(`count(*) filter (where ${IN_A_SALE} and ${STATUS} = 'fueling')`, cutoffs);

/** A condition that holds unless a dispenser is fueling or idle, with no unresolved critical alert. */
export const unavailableSql = (db, cutoffs) => db.raw(UNAVAILABLE, cutoffs);

/** A condition on `dispensers` joined with `sites`, by the cutoff times from `longOfflineCutoffs`. */
export const longOfflineSql = (db, { heartbeatCutoff, longSilenceCutoff }) =>
  db.raw('(dispensers."lastSeenAt" <= ? and sites."lastGatewayAt" >= ?)', [longSilenceCutoff, heartbeatCutoff]);
