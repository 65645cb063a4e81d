/**
 * The spells in which no server was running, from `runs` in order of their start. Only a gap that ends with a server
 * coming back counts: any other is a step of the clock under a server that was running all along. What came before
 * the first run is unknown, and is not counted.
 */
export function breaksBetween(runs) {
  const breaks = [];
  let watchedUntil = runs[0]?.startedAt;
  for (const { startedAt, endedAt, afterBreak } of runs) {
    if (afterBreak && startedAt >= watchedUntil) breaks.push({ startedAt: watchedUntil, endedAt: startedAt });
    watchedUntil = Math.max(watchedUntil, endedAt);
  }
  return breaks;
}
