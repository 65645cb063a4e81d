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
    { volume: 10, endedAt: today('15:25') },
  );
  await zurich.sell({ volume: 20 });
  await phone.signIn();

  await expect(phone.part('totals')).toContainText(/150\.00\sL.*37\.00 CHF240\.50 EUR · charged\s240\.523 sales/);
  await expect(phone.part('site-row')).toHaveText([
    /^Harbour Road.*Level130\sL240\.50 EUR$/,
    /^Lake Road1 sale20\sL37\.00 CHF$/,
  ]);
});

test('three sales of 41 L at 0.085 KWD are 10.47, with 10.455 charged', async ({ phone, station }) => {
  const site = await station.site('Gulf Road', { currency: 'KWD' });
  await site.sell(...Array(3).fill({ volume: 41, unitPrice: '0.085', amount: '3.485' }));
  await phone.signIn();
  await expect(phone.part('totals')).toContainText('10.47 KWD · charged 10.455');
});

test("a site's pumps, grades and payments add up, and each pump or grade opens its sales", async ({
  phone,
  station,
}) => {
  const site = await station.site('Harbour Road', { pumps: 2, timeZone: 'Asia/Kolkata' });
  await station.site('Ring Road');
  await site.sell({ volume: 10, paymentMethod: 'cash' }, { volume: 30, pump: 2, paymentMethod: 'card' });
  await phone.signIn();
  await phone.tap(/^Harbour Road/);
  await expect(phone.text('19:00 at Harbour Road')).toBeVisible();
  await expect(phone.part('pump-row')).toHaveText([/^Pump 1.*Idle10\.00\sL1 sale/, /^Pump 2.*Idle30\.00\sL1 sale/]);
  await expect(phone.part('grade-row')).toHaveText([
    /^Diesel40\.00\sL2 sales · 74\.00 EUR/,
    /^Unleaded0\.00\sL0 sales/,
  ]);
  await expect(phone.part('payment-row')).toHaveText([/^card55\.50 EUR1 sale/i, /^cash18\.50 EUR1 sale/i]);

  await phone.part('pump-row').last().click();
  await expect(phone.part('transaction-row')).toHaveText([/30\.00\sL/]);
  await phone.openTab('Dashboard');
  await phone.part('grade-row').first().click();
  await expect(phone.part('transaction-row')).toHaveCount(2);
});

test('a total says when it may be wrong, and each warning opens just those sales', async ({ phone, station }) => {
  const site = await station.site('Harbour Road');
  await site.sell({ amount: '50.00' }, {}, { pump: 9 }, { volume: 'lots' }, { externalId: 'mistake' });
  await site.send({ type: 'void', externalId: 'mistake' });
  await station.operator('viewer@example.com', [site]);
  await phone.signIn('viewer@example.com');
  await phone.wait(300);
  await expect(phone.part('day-notes')).toContainText(
    /Gateway silent, as of 15:30.*2 refused sales.*1 amount mismatch/,
  );

  await phone.tap(/1 amount mismatch/);
  await expect(phone.part('transaction-row')).toHaveText([/charged\s50\.00/]);
  await phone.openTab('Dashboard');
  await phone.part('day-total').click();
  await expect(phone.text('2 sales, newest first')).toBeVisible();
  await phone.openTab('Dashboard');
  await phone.tap(/2 refused sales/);
  await expect(phone.part('refused-row')).toHaveCount(2);
});

test('rows sort three ways, and keep their places while in use', async ({ phone, station }) => {
  const [ash, birch, cedar] = [await station.site('Ash'), await station.site('Birch'), await station.site('Cedar')];
  await birch.sell({ volume: 50 });
  await ash.sell({ volume: 9 });
  await cedar.raise('critical', 'Leak detected');
  const rows = phone.part('site-row');
  await phone.signIn();
  await expect(rows).toHaveText(startingWith('Cedar', 'Ash', 'Birch'));
  await phone.sortBy('Name');
  await expect(rows).toHaveText(startingWith('Ash', 'Birch', 'Cedar'));
  await phone.sortBy('Volume');
  await expect(rows).toHaveText(startingWith('Birch', 'Ash', 'Cedar'));

  await cedar.sell({ volume: 90 });
  await phone.wait();
  await expect(rows).toHaveText(startingWith('Birch', 'Ash', 'Cedar.*90'));
  await phone.wait(10);
  await expect(rows).toHaveText(startingWith('Cedar.*90', 'Birch', 'Ash'));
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
