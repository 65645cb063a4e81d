import { STATUSES } from '../../constants/vocabulary';
import { fleetSize } from '../../utils/figures';
import { spoken } from '../../utils/words';

const WORST_FIRST = ['alert', 'offline', 'locked', 'fueling', 'idle'];

/** A site's cluster shows the status that most needs attention, and how many of its dispensers have it. */
export function sitePin({ id, name, lat, lng, counts }) {
  const present = WORST_FIRST.filter((status) => counts[status] > 0);
  const label = spoken(name, ...present.map((status) => `${counts[status]} ${status}`));
  const [worst] = present;
  return { ...STATUSES[worst], id, name, lat, lng, label, text: `${counts[worst]}/${fleetSize(counts)}` };
}

export function dispenserPin({ id, name, lat, lng, status, pumpNumber }) {
  return { ...STATUSES[status], id, name, lat, lng, label: spoken(name, status), text: `#${pumpNumber}` };
}
