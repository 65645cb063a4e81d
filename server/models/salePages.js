// Pages of Transactions. saleFilters.js names the index that each kind of filter is read through.
import { countOf } from '../database/sql.js';
import { matchingSales, stretchesFor } from './saleFilters.js';
import { salesNumbered } from './sales.js';

/** Up to `size` sales numbered at most `watermark`, from below the `[endedAt, seq]` in `after`, or past `skip` rows. */
export async function pageOfSales(db, filters, { watermark, after, skip, size }) {
  const numbers = [];
  let toSkip = skip;
  for (const stretch of stretchesFor(filters)) {
    const wanted = size - numbers.length;
    if (wanted <= 0) break;
    if (after && after[0] < stretch.start) continue;

    const query = (depth) => matchingSales(db, filters, stretch, { watermark, after, depth });
    const rows = await query(toSkip + wanted)
      .limit(wanted)
      .offset(toSkip);
    numbers.push(...rows.map(({ seq }) => seq));
    if (toSkip > 0) toSkip = rows.length > 0 ? 0 : toSkip - (await countOf(query()));
  }
  return salesNumbered(db, numbers);
}
