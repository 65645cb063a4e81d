import { v7 as uuid } from 'uuid';
import { pageOf } from '../database/sql.js';

/** Records an event in the transaction of the change itself. With no `user`, it is something that a site did. */
export const audit = ({ db, user, now }, action, targetId, detail) =>
  db('audit_events').insert({
    id: uuid(),
    userId: user?.id ?? null,
    action,
    targetId,
    detail: JSON.stringify(detail),
    at: now,
  });

export function pageOfAudit(db, page) {
  const userEmail = db('users').select('email').where('users.id', db.ref('audit_events.userId'));
  return pageOf(db('audit_events').select('*', { userEmail }).orderBy('seq', 'desc'), page);
}
