import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import * as field from '../../validation/fields.js';

const unlessBlank = (rule) => z.preprocess((value) => (value?.trim() ? value : undefined), rule);

const host = z
  .string()
  .trim()
  .refine((value) => isIP(value) || z.regexes.hostname.test(value), 'Use an address such as 127.0.0.1 or 0.0.0.0');

export const databaseUrl = z
  .string()
  .trim()
  .regex(/^postgres(ql)?:\/\//, 'Use the form postgres://user:password@host:5432/database');

const smtpUrl = z.url({ protocol: /^smtps?$/, hostname: /./, error: 'Use the form smtp://user:password@host:587' });

const sender = z
  .string()
  .trim()
  .refine(
    (value) => field.newEmail.safeParse(/^[^<>\r\n]*<(.*)>$/.exec(value)?.[1] ?? value).success,
    'Use an address such as pumps@example.com',
  );

const proxy = z.union([z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxies = z
  .string()
  .trim()
  .toLowerCase()
  .transform((value) => (/^\d$/.test(value) ? Number(value) : value.split(/\s*,\s*/)))
  .refine(
    (value) => z.union([z.number(), z.array(proxy)]).safeParse(value).success,
    'Give the number of proxies, such as 1, or their addresses, such as 10.0.0.0/8',
  );

const settings = z.object({
  HOST: unlessBlank(host.default('127.0.0.1')),
  PORT: unlessBlank(field.wholeNumber(0, 65535).default(3000)),
  DATA_DIR: unlessBlank(z.string().trim().default('data')),
  DATABASE_URL: unlessBlank(databaseUrl.optional()),
  ADMIN_EMAIL: unlessBlank(field.email.default('admin@example.com')),
  ADMIN_PASSWORD: unlessBlank(field.newPassword.optional()),
  SMTP_URL: unlessBlank(smtpUrl.optional()),
  MAIL_FROM: unlessBlank(sender.optional()),
  TRUST_PROXY: unlessBlank(proxies.optional()),
  LOG_LEVEL: unlessBlank(field.oneOf(['silent', 'error', 'warn', 'info', 'debug']).default('info')),
});

/** Parses settings or options, or throws one line that names the first bad one. */
export function check(schema, values, prefix = '') {
  const { data, error } = schema.safeParse(values);
  if (error) throw new Error(`${prefix}${error.issues[0].path[0]}: ${error.issues[0].message}`);
  return data;
}

export function readSettings() {
  const env = check(settings, process.env);
  if (env.SMTP_URL && !env.MAIL_FROM)
    throw new Error('MAIL_FROM: SMTP_URL is set, so give the address that mail comes from');
  return {
    network: { host: env.HOST, port: env.PORT, trustProxy: env.TRUST_PROXY },
    storage: env.DATABASE_URL ? { databaseUrl: env.DATABASE_URL } : { dataDir: resolve(env.DATA_DIR) },
    dataDir: resolve(env.DATA_DIR),
    mail: env.SMTP_URL && { url: env.SMTP_URL, from: env.MAIL_FROM },
    admin: { email: env.ADMIN_EMAIL, password: env.ADMIN_PASSWORD },
    logLevel: env.LOG_LEVEL,
  };
}
