import { Platform } from 'react-native';
import { request } from './http';

const HOLD_S = 25;
const RETRY_MS = 5000;

// A burst is gathered until the feed has been quiet for a second, but for no longer than this.
const QUIET_S = 1;
const MAX_GATHER_MS = 4000;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Push without a vendor: alerts come from the server's feed, for as long as `listen` runs. */
export class PushChannel {
  #sessionToken;
  #handlers = new Set();

  constructor(sessionToken) {
    this.#sessionToken = sessionToken;
  }

  /** Stores this install's token on the server, until sign-out. */
  register(token) {
    return request(this.#sessionToken, {
      method: 'post',
      url: '/me/device-tokens',
      data: { token, platform: Platform.OS },
    });
  }

  /** Calls `handler` with the alerts of each burst, until the returned function is called. */
  onAlert(handler) {
    this.#handlers.add(handler);
    return () => this.#handlers.delete(handler);
  }

  /**
   * Follows the feed from `cursor` (from now, if null) until `signal` aborts. The cursor is handed to `onCursor` only
   * with its alerts' delivery, so listening again from it neither loses nor repeats one.
   */
  async listen({ cursor, onCursor, signal }) {
    let after = cursor;
    while (!signal.aborted) {
      const burst = await this.#nextBurst(after, signal);
      if (signal.aborted) return;
      if (burst) {
        after = burst.cursor;
        onCursor(after);
        if (burst.alerts.length > 0) this.#handlers.forEach((handler) => handler(burst.alerts));
      } else {
        await pause(RETRY_MS);
      }
    }
  }

  async #read(after, wait, signal) {
    const timeout = (wait + 10) * 1000;
    return (await request(this.#sessionToken, { url: '/alerts/feed', params: { after, wait }, timeout, signal })).data;
  }

  async #nextBurst(after, signal) {
    let reply = await this.#read(after, after === null ? 0 : HOLD_S, signal);
    if (!reply) return null;

    const deadline = Date.now() + MAX_GATHER_MS;
    const alerts = new Map();
    let cursor;
    while (reply) {
      cursor = reply.cursor;
      reply.items.forEach((alert) => alerts.set(alert.id, alert));
      reply = reply.items.length > 0 && Date.now() < deadline && (await this.#read(cursor, QUIET_S, signal));
    }
    return { cursor, alerts: [...alerts.values()] };
  }
}
