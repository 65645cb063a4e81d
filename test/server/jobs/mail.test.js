import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';
import { startServer } from '../../../server/start.js';
import { runToEnd } from '../../ops/support/cli.js';
import { afterTest, until } from '../../ops/support/waiting.js';
import { onPostgres } from '../support/database.js';
import { alert, heartbeat } from '../support/events.js';
import { ADMIN, testServer } from '../support/server.js';
import { tradeAt } from '../support/trade.js';

let inbox;
let attempts;
let greet;

const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  closeTimeout: 100,
  onConnect(_session, done) {
    attempts += 1;
    greet(done);
  },
  async onData(stream, { envelope }, done) {
    inbox.push({ to: envelope.rcptTo.map(({ address }) => address).join(), source: await text(stream) });
    done();
  },
}).on('error', () => {});
await once(smtp.listen(0, '127.0.0.1'), 'listening');

const mail = { url: `smtp://127.0.0.1:${smtp.server.address().port}`, from: 'pumps@example.com' };
const server = testServer({ mail });
let site;

beforeEach(async () => {
  [inbox, attempts, greet] = [[], 0, (done) => done()];
  site = await server.addSite({ pumps: [1, 2] });
});
afterAll(() => new Promise((closed) => smtp.close(closed)));

async function pass(seconds, servers = [server]) {
  for (let second = 0; second < seconds; second += 1) {
    await Promise.all(servers.map((one) => one.runJobs('mail')));
    server.advance(1);
  }
}

async function delivered(servers) {
  await pass(14, servers);
  await until(async () => (await server.db('mail_outbox')).length === 0);
  return inbox;
}

test("a burst is one message to each of the site's active users who takes mail", async () => {
  const [operator, declining, disabled] = [
    await server.addUser([site]),
    await server.addUser([site]),
    await server.addUser([site]),
  ];
  await server.addUser([await server.addSite()]);
  await server.invite({ siteIds: [site.id] });
  await declining.patch('/me', { mailAlerts: false });
  await server.admin.patch(`/users/${disabled.id}`, { disabled: true });

  await site.send(alert(), alert({ code: 'PAPER', severity: 'warning', message: 'Paper is low' }));
  await pass(2);
  await site.send(alert({ pump: 2, message: 'Tilted' }));
  const messages = await delivered();

  expect(messages.map(({ to }) => to).sort()).toEqual([ADMIN.email, operator.email]);
  expect(messages[0].source).toContain('Subject: 2 alerts. Critical: Pump 1 at Harbour Road: Leak detected');
  expect(messages[0].source).toContain('Tilted');
  expect(messages[0].source).not.toContain('Paper');
  expect(await operator.get('/me/mail')).toEqual({ available: true });
});

test('a silent gateway is mailed', async () => {
  await site.send(heartbeat());
  await tradeAt(server, site).pass(6, () => {});
  expect(await delivered()).toMatchObject([{ source: expect.stringContaining('GATEWAY_SILENT') }]);
});

test("users' text stays text", async () => {
  await site.edit({ name: 'Quay\r\nBcc: other@example.com' });
  await site.send(alert({ message: '<b>Leak</b>\r\n.\r\nRCPT TO:<other@example.com>' }));
  const [{ to, source }, ...others] = await delivered();
  expect([to, others]).toEqual([ADMIN.email, []]);
  expect(source).not.toMatch(/^(Bcc|RCPT)/m);
  expect(source).toContain('Content-Type: text/plain');
});

test('a message that is refused is sent once the mail server takes it, after a restart too', async () => {
  greet = (done) => done(new Error('Not now'));
  await site.send(alert());
  await pass(4);
  await until(() => attempts === 1);
  await server.restart();
  greet = (done) => done();
  expect(await delivered()).toHaveLength(1);
});

test('a mail server that hangs holds up neither a gateway nor a stop', async () => {
  greet = () => {};
  await site.send(alert());
  await pass(4);
  await until(() => attempts === 1);
  expect(await site.send(heartbeat())).toEqual(['accepted']);
  expect(await Promise.race([server.restart(), sleep(20_000, 'stuck', { ref: false })])).toBeUndefined();
  greet = (done) => done();
  expect(await delivered()).toHaveLength(1);
});

(onPostgres ? test : test.skip)('two servers send a message once', async () => {
  const second = await startServer(server.settings);
  afterTest(second.close);
  await site.send(alert());
  expect(await delivered([server, second])).toHaveLength(1);
});

test('the command sends a trial message, or says why not', async () => {
  const trial = (settings) => runToEnd(['test-mail', 'owner@example.com'], settings);
  const settings = { SMTP_URL: mail.url, MAIL_FROM: 'Pumps <pumps@example.com>' };
  expect(await trial(settings)).toMatchObject({ code: 0 });
  expect(inbox).toMatchObject([{ to: 'owner@example.com' }]);

  greet = (done) => done(new Error('Not now'));
  expect(await trial(settings)).toMatchObject({ code: 1, stderr: expect.stringContaining('Not now') });
  expect(await trial({ SMTP_URL: mail.url })).toMatchObject({ code: 1, stderr: expect.stringContaining('MAIL_FROM') });
});
