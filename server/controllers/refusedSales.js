import { pageOfRefusedSales } from '../models/refusedSales.js';
import { checkSite } from '../models/scope.js';
import { listView } from '../views/lists.js';
import { refusedSaleView } from '../views/transactions.js';
import { withSnapshot } from './helpers.js';

export const list = withSnapshot(async ({ db, user, id, input }) => {
  await checkSite(db, user, id, { history: true });
  return listView(await pageOfRefusedSales(db, id, input.page), refusedSaleView);
});
