import { Platform } from 'react-native';
import { request } from './http';

const HOLD_S = 25;
const RETRY_MS = 5000;

// A burst is gathered until the feed has been quiet for a second, but for no longer than this.
const QUIET_S = 1;
const MAX_GATHER_MS = 4000;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// Deliveries take turns, since the app can come to the front and listen while a background check is under way.
let lastDelivery = Promise.resolve();

/**
 * Push without a vendor: alerts come from the server's feed, until `signal` aborts. `cursor` has `get` and `set` for
 * the place in the feed, which is null for "from now" and which every channel shares.
 */
export class PushChannel {
  #credentials;
  #cursor;
  #signal;
  #handlers = [];

  constructor({ credentials, cursor, signal }) {
    this.#credentials = credentials;
    this.#cursor = cursor;
    this.#signal = signal;
  }

  /** Stores this install's token on the server, until sign-out. */
  register(token) {
    return request(this.#credentials, {
      method: 'post',
      url: '/me/device-tokens',
      data: { token, platform: Platform.OS },
    });
  }

  /** Calls `handler` with each burst, `{ alerts, cursor }`. If it rejects, the same alerts come again. */
  onAlert(handler) {
    this.#handlers.push(handler);
  }

  /** Delivers what is new, after waiting up to `holdSeconds` for it. Gives the error if that failed. */
  async check(holdSeconds = 0) {
    const after = this.#cursor.get();
    const { burst, error } = await this.#gather(after, after === null ? 0 : holdSeconds);
    if (error) return error;
    lastDelivery = lastDelivery.then(() => this.#deliver(after, burst)).catch((failure) => failure);
    return lastDelivery;
  }

  /** Follows the feed, through any failure but the end of the session, whose error it gives. */
  async listen() {
    while (!this.#signal.aborted) {
      const error = await this.check(HOLD_S);
      if (error?.status === 401) return error;
      if (error && !this.#signal.aborted) await pause(RETRY_MS);
    }
  }

  #read(after, wait) {
    const timeout = (wait + 10) * 1000;
    const params = { after, wait, includeCleared: true };
    return request(this.#credentials, { url: '/alerts/feed', params, timeout, signal: this.#signal });
  }

  async #gather(after, holdSeconds) {
    let { data, error } = await this.#read(after, holdSeconds);
    if (error) return { error };

    const deadline = Date.now() + MAX_GATHER_MS;
    const alerts = new Map();
    let cursor;
    while (data) {
      cursor = data.cursor;
      data.items.forEach((alert) => alerts.set(alert.id, alert));
      data = data.items.length > 0 && Date.now() < deadline && (await this.#read(cursor, QUIET_S)).data;
    }
    return { burst: { cursor, alerts: [...alerts.values()] } };
  }

  // The cursor moves only once its alerts are delivered, so none is lost, and only from where the burst began, so
  // none is told twice.
  async #deliver(after, burst) {
    if (this.#signal.aborted || this.#cursor.get() !== after) return;
    if (burst.alerts.length > 0) await Promise.all(this.#handlers.map((handler) => handler(burst)));
    this.#cursor.set(burst.cursor);
  }
}
