import { setTimeout as sleep } from 'node:timers/promises';
import supertest from 'supertest';

/**
 * Calls the API at `server.url`. `call` gives the whole reply, whatever its status. `get`, `post` and `patch` give its
 * body, and throw on a refusal.
 */
export function clientOf(server, token, headers = {}) {
  async function call(endpoint, input) {
    const [method, path] = endpoint.split(' ');
    const request = supertest(server.url)[method.toLowerCase()](`/api${path}`).set(headers);
    if (token) request.set('Authorization', `Bearer ${token}`);
    return method === 'GET' ? request.query(input ?? {}) : request.type('json').send(input);
  }
  const succeeding = (method) => async (path, input) => {
    const { status, body, text } = await call(`${method} ${path}`, input);
    if (status >= 300) throw new Error(`${method} ${path} gave ${status} ${text}`);
    return body;
  };
  const status = async (endpoint, input) => (await call(endpoint, input)).status;
  return { token, call, status, get: succeeding('GET'), post: succeeding('POST'), patch: succeeding('PATCH') };
}

/** What a refusal says, with its status, in one object to match against. */
export async function refusalOf(reply) {
  const { status, body } = await reply;
  return { status, ...body.error };
}

export const inParallel = (count, task) => Promise.all(Array.from({ length: count }, (_, index) => task(index)));

/** Gives a long poll time to reach the server, and checks that it has not been answered. */
export async function expectHeld(poll) {
  expect(await Promise.race([poll, sleep(150, 'held')])).toBe('held');
}

/** Fails well before a held poll's own wait would have ended it, so that only a wake-up passes. */
export function promptly(poll) {
  const tooLate = sleep(9000, null, { ref: false }).then(() => Promise.reject(new Error('It was not woken')));
  return Promise.race([poll, tooLate]);
}
