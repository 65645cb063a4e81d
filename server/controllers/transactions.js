import { PAGE_SIZE } from '../../validation/paging.js';
import { invalid } from '../errors.js';
import { findDispenser } from '../models/dispensers.js';
import { gradesSold } from '../models/grades.js';
import { countSales } from '../models/saleCounts.js';
import { withRunGroups } from '../models/saleFilters.js';
import { pageOfSales } from '../models/salePages.js';
import { newestSaleNumber } from '../models/saleScans.js';
import { findSale } from '../models/sales.js';
import { checkRecord, scopeOf } from '../models/scope.js';

import { cursorAt } from '../schemas/transactions.js';
import { listView } from '../views/lists.js';
import { transactionView } from '../views/transactions.js';
import { withSnapshot } from './helpers.js';

const history = true;

/** Checked on every page, so a cursor gives nobody more than they could ask for. */
async function scopeFor({ db, user, now }, { siteId, dispenserId }) {
  if (!dispenserId) return scopeOf(db, user, siteId, { history });
  const dispenser = await findDispenser(db, dispenserId, now);
  await checkRecord(db, user, dispenser, { thing: 'dispenser', history });
  if (siteId && siteId !== dispenser.siteId) throw invalid('dispenserId', 'That dispenser is not at the chosen site');
  return { siteId: dispenser.siteId };
}

export const list = withSnapshot(async (call) => {
  const { db } = call;
  const { page, cursor, ...asked } = call.input;
  const filters = cursor?.filters ?? asked;
  const differing = Object.keys(asked).find((name) => asked[name] && asked[name] !== filters[name]);
  if (differing) throw invalid(differing, 'This filter differs from the one that the cursor was made with');
  const query = await withRunGroups(db, { ...filters, scope: await scopeFor(call, filters) });

  const watermark = cursor?.watermark ?? (await newestSaleNumber(db));
  const { total, voided } = cursor ?? (await countSales(db, query));
  const here = cursor ?? { filters, watermark, total, voided, passed: (page - 1) * PAGE_SIZE };
  const { passed, after } = here;
  const sales = await pageOfSales(db, query, { watermark, after, skip: after ? 0 : passed, size: PAGE_SIZE + 1 });

  const last = sales.length > PAGE_SIZE && sales[PAGE_SIZE - 1];
  return {
    items: sales.slice(0, PAGE_SIZE).map(transactionView),
    total,
    voided,
    cursor: last ? cursorAt({ ...here, passed: passed + PAGE_SIZE, after: [last.endedAt, last.seq] }) : null,
    pageCursor: cursorAt(here),
  };
});

export const show = async ({ db, user, id }) =>
  transactionView(await checkRecord(db, user, await findSale(db, id), { thing: 'transaction', history }));

export async function grades({ db, user, input }) {
  return listView(await gradesSold(db, await scopeOf(db, user, input.siteId, { history })));
}
