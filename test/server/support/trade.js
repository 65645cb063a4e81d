import { createChance } from '../../../server/simulator/chance.js';
import { heartbeat, sale } from './events.js';

const SECONDS_APART = 300;

/**
 * Steady trade at a test site: a sale of 30 L in a minute every 5 minutes, at a pump and nozzle picked by chance, with
 * its meter running on.
 */
export function tradeAt(server, site, seed = 1) {
  const chance = createChance(seed);
  const allPumps = Object.keys(site.pumpIds).map(Number);
  const meters = {};

  function saleAt(
    time,
    { pumps = allPumps, nozzles = [1, 2], volume = 30, seconds = () => 60, skipped = 0, ...fields } = {},
  ) {
    const [pump, nozzle] = [chance.oneOf(pumps), chance.oneOf(nozzles)];
    const totalizerEnd = (meters[`${pump} ${nozzle}`] = (meters[`${pump} ${nozzle}`] ?? 500_000) + skipped + volume);
    return sale({
      pump,
      nozzle,
      volume,
      startedAt: time - seconds(chance) * 1000,
      endedAt: time,
      totalizerEnd,
      ...fields,
    });
  }

  const beat = (pumps = allPumps) => site.send(...pumps.map((pump) => heartbeat({ pump })));

  return {
    saleAt,
    beat,

    /** Sends, as a backlog, the sales of the hours before now from `fromHoursAgo` to `toHoursAgo`. */
    async sold(fromHoursAgo, toHoursAgo, options) {
      const sales = [];
      for (let ago = fromHoursAgo * 3600; ago > toHoursAgo * 3600; ago -= SECONDS_APART)
        sales.push(saleAt(server.time - ago * 1000, options));
      while (sales.length > 0) await site.send(...sales.splice(0, 1000));
    },

    /** Lets minutes pass under the watch. The gateway does `eachMinute`, which by default is every pump's heartbeat. */
    async pass(minutes, eachMinute = () => beat()) {
      for (let minute = 0; minute < minutes; minute += 1) {
        server.advance(60);
        await eachMinute();
        await server.runJobs('watchContact', 'watchSales');
      }
    },

    noticed: () => site.alerts({ source: 'server' }),
  };
}
