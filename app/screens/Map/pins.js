import { STATUSES } from '../../constants/labels';
import { fleetSize } from '../../utils/figures';
import { joinWithCommas } from '../../utils/words';

const WORST_FIRST = ['alert', 'offline', 'locked', 'fueling', 'idle'];

/** A site's cluster shows the status that most needs attention, and how many of its dispensers have it. */
export function sitePin({ id, name, lat, lng, counts }) {
  const present = WORST_FIRST.filter((status) => counts[status] > 0);
  const label = joinWithCommas(name, ...present.map((status) => `${counts[status]} ${status}`));
  const [worst] = present;
  return { ...STATUSES[worst], id, name, lat, lng, label, text: `${counts[worst]}/${fleetSize(counts)}` };
}

export function dispenserPin({ id, name, lat, lng, status, pumpNumber }) {
  return { ...STATUSES[status], id, name, lat, lng, label: joinWithCommas(name, status), text: `#${pumpNumber}` };
}
