import { expect, test } from './support/fixtures.js';

const today = (time) => `2026-06-10T${time}:00+02:00`;
const lastWeek = (time) => `2026-06-03T${time}:00+02:00`;
const startingWith = (...names) => names.map((name) => new RegExp(`^${name}`));

test('currencies stay apart, and a row shows what was charged and the change only where there is one', async ({
  phone,
  station,
}) => {
  const berlin = await station.site('Harbour Road');
  const zurich = await station.site('Lake Road', { currency: 'CHF' });
  await berlin.sell(
    { volume: 100, endedAt: lastWeek('09:00') },
    { volume: 500, endedAt: lastWeek('15:10') },
    { volume: 120, endedAt: today('09:00'), amount: '222.02' },
    { volume: 10, endedAt: today('15:10') },
  );
  await zurich.sell({ volume: 20 });
  await phone.signIn();

  await expect(phone.part('totals')).toContainText(/150\.00\sL.*3 sales.*37\.00 CHF.*240\.50 EUR/);
  await expect(phone.part('site-row')).toHaveText([
    /^Harbour Road130\.00\sL2 sales · 1 of 1 available240\.50 EURcharged 240\.52.*\+20\.0% vs last week$/,
    /^Lake Road20\.00\sL1 sale · 1 of 1 available37\.00 CHF$/,
  ]);
});

test('tapping a site shows its local time and its split by grade', async ({ phone, station }) => {
  const site = await station.site('Harbour Road', { timeZone: 'Asia/Kolkata' });
  await station.site('Ring Road');
  await site.sell({ volume: 10 }, { volume: 30, nozzle: 2 });
  await phone.signIn();
  await phone.tap(/^Harbour Road/);
  await expect(phone.text('19:00 local time')).toBeVisible();
  await expect(phone.part('meter')).toHaveText([
    'Unleaded30.00 L75% · 1 sale55.50 EUR',
    'Diesel10.00 L25% · 1 sale18.50 EUR',
  ]);
});

test('a total says when it may be wrong', async ({ phone, station }) => {
  const silent = await station.site('Harbour Road');
  await station.site('New Road', { online: false });
  await silent.sell({ amount: '50.00' }, { pump: 9 }, { volume: 'lots' });
  await phone.signIn();
  await phone.wait(300);
  await expect(
    phone.text('May differ from the tills: 1 silent gateway, 2 refused sales, 1 amount mismatch'),
  ).toBeVisible();
  await expect(phone.part('site-row')).toHaveText([
    /^Harbour Road.*as of 15:30.*2 refused sales.*1 amount mismatch$/,
    /^New Road.*never connected$/,
  ]);
});

test('rows sort three ways, and keep their places while in use', async ({ phone, station }) => {
  const [ash, birch, cedar] = [await station.site('Ash'), await station.site('Birch'), await station.site('Cedar')];
  await birch.sell({ volume: 50 });
  await ash.sell({ volume: 9 });
  await cedar.raise('critical', 'Leak detected');
  const rows = phone.part('site-row');
  await phone.signIn();
  await expect(rows).toHaveText(startingWith('Cedar', 'Ash', 'Birch'));
  await phone.choice('Name').click();
  await expect(rows).toHaveText(startingWith('Ash', 'Birch', 'Cedar'));
  await phone.choice('Volume').tap();
  await expect(rows).toHaveText(startingWith('Birch', 'Ash', 'Cedar'));

  await cedar.sell({ volume: 90 });
  await phone.wait();
  await expect(rows).toHaveText(startingWith('Birch', 'Ash', 'Cedar90'));
  await phone.wait(10);
  await expect(rows).toHaveText(startingWith('Cedar90', 'Birch', 'Ash'));
});

test('of 500 sites five show, and the full list draws only those near the view', async ({ phone, station }) => {
  for (let number = 1; number <= 500; number += 1)
    await station.site(`Site ${number}`, { pumps: number === 1 ? 1 : 0 });
  await phone.signIn();
  await expect(phone.part('site-row')).toHaveCount(5);
  await phone.tap('Show all 500 sites');
  await expect(phone.text('Site 10')).toBeVisible();
  expect(await phone.part('site-row').count()).toBeLessThan(250);
  await phone.text('Site 10').click();
  await expect(phone.button('Site: Site 10')).toBeVisible();
});
