// A site's day is 24 volumes, one for each hour on its own clock.

export function volumeBefore(endHour, hours) {
  let volume = 0;
  for (let hour = 0; hour < endHour; hour += 1) volume += hours[hour];
  return volume;
}

/** Today against last week as a percentage to one place, over the sites that have something to compare, or null. */
export function changeOverCompletedHours(days) {
  let before = 0;
  let difference = 0;
  for (const { clock, hours, lastWeekHours } of days) {
    const lastWeek = lastWeekHours ? volumeBefore(clock.hour, lastWeekHours) : 0;
    if (lastWeek === 0) continue;
    before += lastWeek;
    difference += volumeBefore(clock.hour, hours) - lastWeek;
  }
  if (before === 0) return null;
  return (Math.sign(difference) * Math.round((Math.abs(difference) * 1000) / before)) / 10;
}

function addUp(series) {
  const sums = Array(24).fill(0);
  for (const hours of series) for (let hour = 0; hour < 24; hour += 1) sums[hour] += hours[hour];
  return sums;
}

/** Adds sites' days together. An empty hour that no site has reached is null, so that it is not read as a slump. */
export function combineHours(days) {
  const runningHours = [...new Set(days.map(({ clock }) => clock.hour))];
  const lastWeek = days.map(({ lastWeekHours }) => lastWeekHours).filter(Boolean);
  const lastWeekSums = addUp(lastWeek);
  return addUp(days.map(({ hours }) => hours)).map((volume, hour) => {
    const shown = volume > 0 || runningHours.some((running) => running >= hour);
    return {
      hour,
      volume: shown ? volume : null,
      lastWeekVolume: lastWeek.length > 0 ? lastWeekSums[hour] : null,
      partial: shown && runningHours.some((running) => running <= hour),
    };
  });
}
