/** Whether a session's user has anything to see. `anySiteId` comes from `findSessionUser`. */
export const hasSites = (user) => user.role === 'admin' || user.anySiteId !== null;
