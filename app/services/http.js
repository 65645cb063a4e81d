import { create } from 'axios';

const TIMEOUT_MS = 15_000;

export const UNREACHABLE = 'unreachable';

export const client = create({
  timeout: TIMEOUT_MS,
  // A Wi-Fi login page that answers 200 is a failure, not data to show and cache.
  responseType: 'json',
  transitional: { silentJSONParsing: false },
});

export const bearer = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

/**
 * Calls the API at `origin`. A token comes only with the origin that gave it, so it can go to no other server.
 * Gives `{ data }` or `{ error: { status, code, message, fields } }`, and never throws.
 */
export async function request({ origin, token }, config) {
  try {
    const { data } = await client({ ...config, baseURL: `${origin}/api`, headers: bearer(token) });
    return { data };
  } catch ({ response }) {
    return { error: response ? { ...response.data?.error, status: response.status } : { status: UNREACHABLE } };
  }
}

/** True when the server turned the request down and said why, so that the same request would fail again. */
export const isRefusal = (error) => error?.status < 500 && Boolean(error.message);

/** True when the user may no longer see what they asked for. */
export const isForbiddenOrNotFound = (error) => isRefusal(error) && [403, 404].includes(error.status);
