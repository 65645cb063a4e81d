import { randomUUID } from 'node:crypto';
import { listenToServers, notifyServers } from '../database/otherServers.js';
import { entryOf } from '../entryOf.js';
import { tooMany } from '../errors.js';

const MAX_HELD = 10_000;
const MAX_HELD_BY_ONE_CALLER = 50;

export const ALERTS = 'alerts';
export const commandsAt = (siteId) => `commands:${siteId}`;

/** Holds long polls, and wakes them when their topic has news on this server or another on the same PostgreSQL. */
export async function createWakeups({ db, databaseUrl, logger }) {
  const serverId = randomUUID();
  const polls = new Set();
  const pollsByCaller = new Map();
  let closed = false;

  const wakeAll = () => polls.forEach((poll) => poll.wake());
  const wakeHere = (topic) => polls.forEach((poll) => poll.topic === topic && poll.wake());
  const onError = (error) => logger.debug({ reason: error.message }, 'Other servers cannot be reached');
  function onMessage(message) {
    const [sender, topic] = message.split(' ');
    if (sender !== serverId) wakeHere(topic);
  }
  // News may have been missed while disconnected, so every poll looks again on connecting.
  const stopListening = databaseUrl && (await listenToServers(databaseUrl, { onMessage, onConnect: wakeAll, onError }));

  /** Counts a poll against the limits, and gives the function that frees its place. */
  function admit(poll, callerId) {
    if (poll.over) return () => {};
    if (polls.size >= MAX_HELD)
      throw tooMany(`This server is holding ${MAX_HELD} requests. Ask with wait=0, or try again soon.`);
    const own = entryOf(pollsByCaller, callerId, () => new Set());
    if (own.size >= MAX_HELD_BY_ONE_CALLER) {
      throw tooMany(
        `You have ${MAX_HELD_BY_ONE_CALLER} requests waiting. Keep one open at a time, or ask with wait=0.`,
      );
    }
    polls.add(poll);
    own.add(poll);
    return () => {
      polls.delete(poll);
      own.delete(poll);
      if (own.size === 0) pollsByCaller.delete(callerId);
    };
  }

  return {
    /** Call once the news is committed. */
    announce(topic) {
      wakeHere(topic);
      if (databaseUrl) notifyServers(db, `${serverId} ${topic}`).catch(onError);
    },

    /** Calls `look` now and on each wake-up, until it gives `items`, the time is up or the caller hangs up. */
    async hold({ topic, callerId, seconds, response }, look) {
      const poll = { topic, over: seconds === 0 };
      const release = admit(poll, callerId);
      function end() {
        poll.over = true;
        poll.wake();
      }
      const timer = setTimeout(end, seconds * 1000);
      response.once('close', end);
      try {
        for (let woken = false; ; woken = true) {
          // Armed before looking, so that news which lands during the look is not slept through.
          const news = new Promise((resolve) => (poll.wake = resolve));
          const reply = await look(woken);
          if (reply.items.length > 0 || poll.over || closed) return reply;
          await news;
          if (poll.over) return reply;
        }
      } finally {
        clearTimeout(timer);
        release();
      }
    },

    async close() {
      closed = true;
      wakeAll();
      if (stopListening) await stopListening();
    },
  };
}
