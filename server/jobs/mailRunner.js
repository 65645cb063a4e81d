// Mails urgent alerts. They wait in an outbox in the database, so sending survives a restart and never delays a gateway.
import { setTimeout as sleep } from 'node:timers/promises';
import {
  alertsToMail,
  claimMail,
  forgetMail,
  holdMail,
  openOutbox,
  queueNewAlerts,
  waitingMail,
} from '../models/mailOutbox.js';
import { loggable } from '../services/logging.js';
import { createMailer } from '../services/mailer.js';
import { alertMailView } from '../views/alertMail.js';

// A burst is gathered until it pauses, or has gone on for too long.
const BURST_PAUSE_MS = 3000;
const LONGEST_BURST_MS = 9000;

const LEASE_MS = 15_000;
const RETRY_MS = { soonest: 5000, latest: 60_000 };
const MAX_CONNECTIONS = 8;
const STOP_GRACE_MS = 3000;

export async function startMailRunner({ db, clock, logger }, settings) {
  const mailer = createMailer(settings);
  const sending = new Map();
  const log = (error) => logger.warn(loggable(error), 'Mail could not be sent yet');
  let ready = [];
  await openOutbox(db);

  async function send({ userId, first }) {
    const alertIds = await claimMail(db, userId, { now: clock(), notBefore: clock() + LEASE_MS });
    const holdFor = (ms) => holdMail(db, userId, alertIds, clock() + ms);
    const renewal = setInterval(() => holdFor(LEASE_MS).catch(log), LEASE_MS / 3);
    try {
      const alerts = await alertsToMail(db, userId, alertIds);
      if (alerts.length > 0) await mailer.send(alertMailView(alerts));
      await forgetMail(db, userId, alertIds);
    } catch (error) {
      log(error);
      await holdFor(Math.min(Math.max(Math.round((clock() - first) / 4), RETRY_MS.soonest), RETRY_MS.latest));
    } finally {
      clearInterval(renewal);
    }
  }

  function sendNext() {
    while (ready.length > 0 && sending.size < MAX_CONNECTIONS) {
      const mail = ready.shift();
      const done = () => sending.delete(mail.userId) && sendNext();
      if (!sending.has(mail.userId)) sending.set(mail.userId, send(mail).catch(log).finally(done));
    }
  }

  return {
    /** Queues what is new, and starts to send what is ready. */
    async step() {
      const now = clock();
      await queueNewAlerts(db, now);
      const isGathered = ({ first, last }) => Math.abs(now - last) >= BURST_PAUSE_MS || now - first >= LONGEST_BURST_MS;
      ready = (await waitingMail(db, now)).filter(isGathered);
      sendNext();
    },

    async close() {
      ready = [];
      await Promise.race([Promise.all(sending.values()), sleep(STOP_GRACE_MS, null, { ref: false })]);
      mailer.hangUp();
      await Promise.all(sending.values());
    },
  };
}
