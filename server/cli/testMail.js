import { z } from 'zod';
import * as field from '../../validation/fields.js';
import { createMailer } from '../services/mailer.js';
import { check, readSettings } from './settings.js';

export default async function sendTrialMessage(typed) {
  const { mail } = readSettings();
  if (!mail) throw new Error('Mail is off. Set SMTP_URL and MAIL_FROM first.');
  const { email } = check(z.object({ email: field.newEmail }), { email: typed });
  const message = {
    to: email,
    subject: 'Trial message from Fuel Pump Monitoring',
    text: 'Mail works. Urgent alerts will come from this address.',
  };
  await createMailer(mail)
    .send(message)
    .catch((cause) => {
      throw new Error('The mail server did not take the message', { cause });
    });
  console.log(`The mail server took a message for ${email}`);
}
