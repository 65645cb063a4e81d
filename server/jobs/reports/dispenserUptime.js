import { outagesAt } from '../../models/offlineSpells.js';
import { unwatchedSpells } from '../../models/serverRuns.js';
import { spanOfDays } from '../../rules/time.js';
import { downtimeOf, uptimePercent } from '../../rules/uptime.js';

const LOWEST_SHOWN = 10;

const seconds = (milliseconds) => Math.round(milliseconds / 1000);

export async function* dispenserUptime({ db, sites, from, to, now }) {
  const unwatched = await unwatchedSpells(db, now);
  const measured = [];
  const overall = { periodMs: 0, offlineMs: 0, unwatchedMs: 0 };

  yield [['Site', 'Dispenser', 'Pump', 'Period (s)', 'Offline (s)', 'Uptime (%)']];
  for (const site of sites) {
    const span = spanOfDays(site.timeZone, from, to);
    const rows = [];
    for (const dispenser of await outagesAt(db, site.id, span, now)) {
      const { periodMs, offlineMs, unwatchedMs } = downtimeOf(dispenser, unwatched, span, now);
      overall.unwatchedMs = Math.max(overall.unwatchedMs, unwatchedMs);
      if (periodMs === 0) continue;

      const uptime = uptimePercent({ periodMs, offlineMs });
      overall.periodMs += periodMs;
      overall.offlineMs += offlineMs;
      measured.push({ name: dispenser.name, siteName: site.name, uptime });
      rows.push([site.name, dispenser.name, dispenser.pumpNumber, seconds(periodMs), seconds(offlineMs), uptime]);
    }
    yield rows;
  }

  return {
    dispensers: measured.length,
    uptime: uptimePercent(overall),
    offlineSeconds: seconds(overall.offlineMs),
    unwatchedSeconds: seconds(overall.unwatchedMs),
    lowest: measured.sort((a, b) => Number(a.uptime) - Number(b.uptime)).slice(0, LOWEST_SHOWN),
  };
}
