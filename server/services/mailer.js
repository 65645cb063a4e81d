import { Socket } from 'node:net';
import { createTransport } from 'nodemailer';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 30_000, socketTimeout: 60_000 };

/** Sends plain text through the owner's own mail server. */
export function createMailer({ url, from }) {
  const sockets = new Set();
  return {
    async send({ to, subject, text }) {
      const socket = new Socket();
      sockets.add(socket);
      const message = { from, to: { address: to }, subject, text, headers: { 'Auto-Submitted': 'auto-generated' } };
      await createTransport({ url, socket, ...TIMEOUTS })
        .sendMail(message)
        .finally(() => sockets.delete(socket));
    },

    /** Makes the messages in flight fail, so that a slow mail server cannot hold up a stop. */
    hangUp: () => sockets.forEach((socket) => socket.destroy()),
  };
}
