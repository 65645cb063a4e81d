#!/usr/bin/env node
import { createRequire } from 'node:module';
import { Option, program } from 'commander';
import dotenv from 'dotenv';
import { explain } from './explain.js';

const { name, description, version } = createRequire(import.meta.url)('../../package.json');

const SETTINGS_HELP = `
Settings, from the environment or a .env file in this folder:
  HOST, PORT                   where it listens (127.0.0.1, 3000)
  DATA_DIR                     the folder of the SQLite file (./data)
  DATABASE_URL                 use this PostgreSQL instead
  ADMIN_EMAIL, ADMIN_PASSWORD  the first administrator (admin@example.com, random)
  TRUST_PROXY                  the reverse proxies in front: a count or addresses
  SMTP_URL, MAIL_FROM          your mail server and the sender, to mail urgent alerts
  LOG_LEVEL                    silent, error, warn, info or debug (info)`;

/** Loads a command's module only when it runs, which keeps `--help` instant. */
const from =
  (path) =>
  async (...args) =>
    (await import(path)).default(...args);

program.name(name).description(description).version(version).addHelpText('after', SETTINGS_HELP);

program
  .command('serve', { isDefault: true })
  .description('serve the API and the app (default)')
  .allowExcessArguments()
  .action(from('./serve.js'));

program
  .command('demo')
  .description('run on sample sites with simulated pumps, storing nothing')
  .option('--lan', 'open it to phones on this network')
  .action(from('./demo.js'));

program
  .command('simulate')
  .description("act as a site's gateway, with made-up sales on its dispensers")
  .addOption(new Option('--key <key>', "the site's gateway key").env('GATEWAY_KEY').makeOptionMandatory())
  .option('--url <address>', 'the server', 'http://127.0.0.1:3000')
  .option('--seed <number>', 'the same seed gives the same customers', '1')
  .option('--silent', 'leave lock and unlock commands unanswered')
  .option('--fault <faults...>', 'faults for the server to notice, such as no-sales:2 (see docs/gateway.md)')
  .option('--days <number>', 'begin with this many days of past sales', '0')
  .action(from('./simulate.js'));

program
  .command('backup <file>')
  .description('copy the SQLite database to a new file, even while it is in use')
  .action(from('./backup.js'));

program
  .command('copy-to-postgres [url]')
  .description('copy the SQLite database into an empty PostgreSQL, at this address or DATABASE_URL')
  .action(from('./copyToPostgres.js'));

program.command('test-mail <email>').description('send a trial message through SMTP_URL').action(from('./testMail.js'));

program
  .command('reset-code <email>')
  .description('print a single-use code for a locked-out administrator')
  .action(from('./resetCode.js'));

dotenv.config({ quiet: true });
await program.parseAsync().catch((error) => program.error(`error: ${explain(error)}`));
