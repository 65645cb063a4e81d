import { expect, test } from './support/fixtures.js';

test('a pump that the server finds offline goes from the Dashboard to its resolution', async ({ phone, station }) => {
  const site = await station.site('Harbour Road', { pumps: 2 });
  for (let minute = 0; minute < 7; minute += 1) {
    await station.runJobs('watchContact');
    station.skip(60_000);
    await site.send({ type: 'heartbeat', pump: 1 });
  }
  await phone.signIn();
  await expect(phone.part('problem')).toContainText(/1 pump offline over 5 min.*Pump 2, Harbour Road/);
  await phone.part('alert-row').click();
  await expect(phone.heading('Pump 2')).toBeVisible();
  await phone.tap(/^Acknowledge /);
  await phone.fill({ 'Note (optional)': 'Breaker reset' });
  await phone.tap('Acknowledge', 'Back');

  await site.beat();
  await station.runJobs('watchContact');
  await phone.wait();
  await expect(phone.text('All clear')).toBeVisible();
  await phone.tap(/^Newest alerts/);
  await phone.choice('Cleared').click();
  await expect(phone.part('alert-row')).toHaveText([/Pump 2.*Cleared 10 Jun, 15:37.*Breaker reset/]);
});

test('a critical alert that cleared unseen stays on the Dashboard until it is acknowledged', async ({
  phone,
  station,
}) => {
  const site = await station.site('Harbour Road');
  await site.raise('critical', 'Leak detected');
  await site.send({ type: 'alert-resolved', pump: 1, code: 'Leak detected' });
  await phone.signIn();
  await expect(phone.part('problem')).toContainText('1 critical alert cleared unseen');
  await phone.part('problem').click();
  await phone.tap(/^Acknowledge Leak/, 'Acknowledge', 'Back');
  await expect(phone.text('All clear')).toBeVisible();
});

test('an alert that turns critical under its sheet is not acknowledged unseen', async ({ phone, station }) => {
  const site = await station.site('Harbour Road');
  await site.raise('warning', 'Sump level');
  await phone.signIn();
  await phone.tap(/^Acknowledge Sump/);
  await phone.fill({ 'Note (optional)': 'Rain water' });
  await site.raise('critical', 'Sump level');
  await phone.tap('Acknowledge');
  await phone.wait();
  await expect(phone.sheet).toContainText('It is now critical');
  expect((await station.admin.get('/alerts')).items).toMatchObject([{ severity: 'critical', state: 'open' }]);
  await phone.tap('Go on to the new alert');
  await expect(phone.field('Note (optional)')).toHaveValue('Rain water');
});

test("a site's own alert is shown, and an incomplete sale is explained", async ({ phone, station }) => {
  const site = await station.site('Harbour Road');
  await site.send({ type: 'alert', severity: 'error', code: 'TANK', message: 'Tank overfill' });
  await site.sell({ totalizerEnd: -1 });
  await phone.signIn();
  await expect(phone.part('alert-row')).toHaveText([/Tank overfill.*“error”.*Harbour RoadWarning/]);
  await phone.part('day-total').click();
  await phone.part('transaction-row').click();
  await expect(phone.text(/could not be read/).first()).toBeVisible();
});
