import { isOutage } from '../database/index.js';
import { Refusal, databaseUnavailable } from '../errors.js';
import { loggable } from '../services/logging.js';

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return databaseUnavailable();
  if (error.status === 413) return new Refusal(413, 'too_large', `The body is over the limit of ${error.limit} bytes`);

  if (error.status >= 400 && error.status < 500) {
    return new Refusal(400, 'invalid', "The request's address, encoding or body could not be read");
  }
  return new Refusal(500, 'internal', 'Something went wrong on the server');
}

export const replyToError = (logger) => (error, request, response, _next) => {
  if (response.headersSent) return response.destroy();
  const { status, code, message, fields, retryAfterSeconds } = refusalFor(error);
  if (status >= 500) logger.error({ ...loggable(error), method: request.method, path: request.path }, message);
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  return response.status(status).json({ error: { code, message, fields } });
};
