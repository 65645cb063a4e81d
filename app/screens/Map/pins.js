import { STATUSES } from '../../constants/vocabulary';
import { fleetSize } from '../../utils/figures';
import { spoken } from '../../utils/words';

const WORST_FIRST = ['alert', 'offline', 'locked', 'fueling', 'idle'];

/** A site's cluster takes the colour of its dispenser that most needs attention. */
export function sitePin({ id, name, lat, lng, counts }) {
  const present = WORST_FIRST.filter((status) => counts[status] > 0);
  const label = spoken(name, ...present.map((status) => `${counts[status]} ${status}`));
  return { ...STATUSES[present[0]], id, name, lat, lng, label, text: String(fleetSize(counts)) };
}

export function dispenserPin({ id, name, lat, lng, status, pumpNumber }) {
  return { ...STATUSES[status], id, name, lat, lng, label: spoken(name, status), text: `#${pumpNumber}` };
}
