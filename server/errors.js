/** A refusal whose message is fit to show a user. `fields` maps an input's path to what is wrong with it. */
export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

export const invalid = (field, message) => new Refusal(400, 'invalid', message, { [field]: message });
export const unauthorized = (message) => new Refusal(401, 'unauthorized', message);
export const forbidden = (message) => new Refusal(403, 'forbidden', message);
export const noAccess = () => new Refusal(403, 'no_access', 'No access. Contact your administrator.');
export const notFound = (thing) => new Refusal(404, 'not_found', `That ${thing} was not found`);
export const conflict = (code, message, field) => new Refusal(409, code, message, field && { [field]: message });

export const tooMany = (message, retryAfterSeconds = 5) =>
  Object.assign(new Refusal(429, 'too_many_requests', message), { retryAfterSeconds });

export const unavailable = (message) =>
  Object.assign(new Refusal(503, 'unavailable', message), { retryAfterSeconds: 5 });

export const databaseUnavailable = () => unavailable('The database is unavailable. Try again in a moment.');

export function found(record, thing) {
  if (!record) throw notFound(thing);
  return record;
}
