// Compares days from `readDays` with the week before, over the hours that each site has completed and been heard in.

const SMALLEST_TREND = 0.1;
const STANDARD_DEVIATIONS = 3;
const SQUARE_ML_PER_SQUARE_DECILITRE = 10_000;
const NOTHING = { beforeMl: 0, afterMl: 0, variance: 0 };

export function sumOfHours(hours, count = 24) {
  let sum = 0;
  for (let hour = 0; hour < count; hour += 1) sum += hours[hour];
  return sum;
}

/**
 * The two volumes to compare, for a site's day or for a part of it such as one pump. With customers arriving at random,
 * the variance of a total is the sum of its sales' squares.
 */
export function comparedVolumes({ totals, lastWeek, completeHours }, part) {
  const { hours, lastWeekHours } = part ?? { hours: totals.hours, lastWeekHours: lastWeek?.hours };
  const beforeMl = lastWeek && lastWeekHours ? sumOfHours(lastWeekHours, completeHours) : 0;
  if (beforeMl <= 0) return NOTHING;

  const afterMl = sumOfHours(hours, completeHours);
  const share = (beforeMl + afterMl) / (sumOfHours(totals.hours) + sumOfHours(lastWeek.hours));
  return {
    beforeMl,
    afterMl,
    variance: share * (totals.squaredDecilitres + lastWeek.squaredDecilitres) * SQUARE_ML_PER_SQUARE_DECILITRE,
  };
}

/** The `change` as a percentage to one place, and the `trend`, of some `comparedVolumes` together. */
export function comparisonOf(volumes) {
  let [before, difference, variance] = [0, 0, 0];
  for (const one of volumes) {
    before += one.beforeMl;
    difference += one.afterMl - one.beforeMl;
    variance += one.variance;
  }
  if (before === 0) return { change: null, trend: null };

  const size = Math.abs(difference);
  const isTrend = size >= SMALLEST_TREND * before && size > STANDARD_DEVIATIONS * Math.sqrt(variance);
  const direction = difference < 0 ? 'down' : 'up';
  return {
    change: (Math.sign(difference) * Math.round((size * 1000) / before)) / 10,
    trend: isTrend ? direction : 'level',
  };
}
