import { pageOfRefusedSales } from '../models/refusedSales.js';
import { checkSite } from '../models/scope.js';
import { spanOfDays } from '../rules/time.js';
import { listView } from '../views/lists.js';
import { refusedSaleView } from '../views/transactions.js';
import { withSnapshot } from './helpers.js';

export const list = withSnapshot(async ({ db, user, id, input }) => {
  const { timeZone } = await checkSite(db, user, id, { history: true });
  const span = spanOfDays(timeZone, input.date, input.date);
  return listView(await pageOfRefusedSales(db, id, span, input.page), refusedSaleView);
});
