import * as refusedSales from '../controllers/refusedSales.js';
import * as transactions from '../controllers/transactions.js';
import { staff } from '../middleware/callers.js';
import { siteQuery } from '../schemas/query.js';
import { refusedSalesQuery, transactionsQuery } from '../schemas/transactions.js';
import { route } from './route.js';

export default [
  route('GET /sites/:id/refused-sales', staff, refusedSales.list, refusedSalesQuery),
  route('GET /transactions', staff, transactions.list, transactionsQuery),
  route('GET /transactions/:id', staff, transactions.show),
  route('GET /grades', staff, transactions.grades, siteQuery),
];
