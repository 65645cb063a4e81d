import { pageOfAudit } from '../models/audit.js';
import { auditView } from '../views/audit.js';
import { listView } from '../views/lists.js';
import { withSnapshot } from './helpers.js';

export const list = withSnapshot(async ({ db, input }) => listView(await pageOfAudit(db, input.page), auditView));
