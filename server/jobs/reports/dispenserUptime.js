import { dispensersAt } from '../../models/dispensers.js';
import { spellsDuring } from '../../models/offlineSpells.js';
import { spanOfDays } from '../../rules/time.js';
import { downtimeOf, uptimePercent } from '../../rules/uptime.js';

const LOWEST_SHOWN = 10;

const seconds = (milliseconds) => Math.round(milliseconds / 1000);

export async function* dispenserUptime({ db, sites, from, to, now }) {
  const measured = [];
  const overall = { period: 0, offline: 0 };

  yield [['Site', 'Dispenser', 'Pump', 'Period (s)', 'Offline (s)', 'Uptime (%)']];
  for (const site of sites) {
    const span = spanOfDays(site.timeZone, from, to);
    const rows = [];
    for (const dispenser of await dispensersAt(db, site.id)) {
      const { period, offline } = downtimeOf(dispenser, await spellsDuring(db, dispenser.id, span), span, now);
      if (period === 0) continue;
      const uptime = uptimePercent({ period, offline });
      overall.period += period;
      overall.offline += offline;
      measured.push({ name: dispenser.name, siteName: site.name, uptime });
      rows.push([site.name, dispenser.name, dispenser.pumpNumber, seconds(period), seconds(offline), uptime]);
    }
    yield rows;
  }

  return {
    dispensers: measured.length,
    uptime: uptimePercent(overall),
    offlineSeconds: seconds(overall.offline),
    lowest: measured.sort((a, b) => Number(a.uptime) - Number(b.uptime)).slice(0, LOWEST_SHOWN),
  };
}
