import { useServerNow } from '../../hooks/useServerNow';
import { formatAge } from '../../utils/times';

/** "5 min ago", for use inside a Text. It keeps itself current without redrawing its row. */
export function TimeAgo({ time }) {
  return formatAge(time, useServerNow());
}
