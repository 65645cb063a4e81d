import { DateTime } from 'luxon';

const HOUR_MS = 3_600_000;
const LARGEST_TANK_LITRES = 90;

/** Percent of a day's litres sold in each local hour, with a morning and an evening rush. */
const HOURLY_SHARE = [
  1.6, 1.2, 1, 1, 1.3, 2.4, 4.4, 6.6, 7, 5.4, 4.7, 4.9, 5.6, 5.2, 5, 5.8, 7, 7.6, 6.4, 4.9, 3.8, 3, 2.3, 1.9,
];

/**
 * The customers of one site. The wait after each is the time that their litres take at that hour's demand, so single
 * sales vary while every day keeps the same shape.
 */
export function createTraffic(chance) {
  let hour = { endsAt: -Infinity };
  let day = {};

  function shareAt(time, zone) {
    if (time >= hour.endsAt) {
      const local = DateTime.fromMillis(time, { zone });
      if (local.day !== day.number) day = { number: local.day, trade: chance.between(0.95, 1.05) };
      const share = (HOURLY_SHARE[local.hour] / 100) * day.trade * chance.between(0.94, 1.06);
      hour = { endsAt: local.endOf('hour').toMillis() + 1, share };
    }
    return hour.share;
  }

  return function customerAt(time, { timeZone, litresPerDay }) {
    const litres = Math.min(chance.around(32, 0.4), LARGEST_TANK_LITRES);
    return { litres, nextAt: time + Math.round((litres / (litresPerDay * shareAt(time, timeZone))) * HOUR_MS) };
  };
}
