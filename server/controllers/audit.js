import { pageOfAudit } from '../models/audit.js';
import { auditView } from '../views/audit.js';
import { listView } from '../views/lists.js';
import { reading } from './helpers.js';

export const list = reading(async ({ db, input }) => listView(await pageOfAudit(db, input.page), auditView));
