// A dispenser's status, as SQL. Lists, filters, counts and commands all use this one expression.

/** The status of a row of `dispensers`, by the cutoff times from `liveCutoffs`. */
export const statusSql = (db, { heartbeatCutoff, liveSaleCutoff }) =>
  db.raw(
    `case
      when coalesce(dispensers."lastSeenAt", 0) < :heartbeatCutoff then 'offline'
      when dispensers."lockedFlag" then 'locked'
      when dispensers."openCritical" > 0 then 'alert'
      when dispensers."saleSeenAt" > :liveSaleCutoff then 'fueling'
      else 'idle' end`,
    { heartbeatCutoff, liveSaleCutoff },
  );

/** A condition on `dispensers` joined with `sites`, by the cutoff times from `longOfflineCutoffs`. */
export const longOfflineSql = (db, { heartbeatCutoff, longSilenceCutoff }) =>
  db.raw('(dispensers."lastSeenAt" <= ? and sites."lastGatewayAt" >= ?)', [longSilenceCutoff, heartbeatCutoff]);
