import { v7 as uuid } from 'uuid';
import { pageOf } from '../database/sql.js';

/** Records an event in the transaction of the change itself. With no `user`, a site or the server did it. */
export const audit = ({ db, user, now }, action, targetId, detail) =>
  db('audit_events').insert({
    id: uuid(),
    ...(user && { userId: user.id, userEmail: user.email }),
    action,
    targetId,
    detail: JSON.stringify(detail),
    at: now,
  });

export const pageOfAudit = (db, page) => pageOf(db('audit_events').orderBy('seq', 'desc'), page);
