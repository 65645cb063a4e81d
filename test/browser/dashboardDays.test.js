import { expect, test } from './support/fixtures.js';
import { WEEK_MS } from './support/station.js';

const DAY_MS = WEEK_MS / 7;

async function siteWithLastWeek(station, name) {
  const site = await station.site(name);
  await site.trade(station.at('06:00') - WEEK_MS, station.at('22:00') - WEEK_MS);
  return site;
}

for (const count of [1, 5, 25]) {
  test(`with ${count} sites the first screen has the problems, the counts, the total and the curve`, async ({
    page,
    phone,
    station,
  }) => {
    // 390 × 844, less the safe areas of 47 and 34 points.
    await page.setViewportSize({ width: 390, height: 763 });
    const site = await siteWithLastWeek(station, 'Harbour Road');
    await site.trade(station.at('06:00'), station.now(), { volume: 10 });
    await site.raise('critical', 'Leak detected');
    for (let number = 2; number <= count; number += 1) await station.site(`Site ${number}`);
    await phone.signIn();

    const parts = [
      phone.part('problem'),
      phone.part('other-problems'),
      phone.button('Alert: 1'),
      phone.part('day-total'),
    ];
    for (const part of [...parts, page.getByRole('slider')]) await expect(part).toBeInViewport({ ratio: 1 });
  });
}

test('a past day is unmistakable, leaves the counts live, and is not where the app opens', async ({
  page,
  phone,
  station,
}) => {
  const site = await station.site('Harbour Road');
  await station.site('Ring Road');
  await site.sell({ volume: 70, endedAt: new Date(station.now() - DAY_MS).toISOString() }, { volume: 5 });
  await site.raise('critical', 'Leak detected');
  await phone.signIn();
  await expect(phone.button('Next day')).toBeDisabled();

  await phone.tap('Previous day');
  await expect(phone.heading('Tue 9 Jun')).toBeVisible();
  await expect(phone.part('day-total')).toContainText('70.00 L');
  await expect(phone.part('site-row').first()).toContainText('70 L');
  await expect(phone.button('Alert: 1')).toBeVisible();
  await phone.part('day-total').click();
  await expect(phone.part('transaction-row')).toHaveText([/70\.00\sL/]);

  await phone.openTab('Dashboard');
  await phone.tap('Back to today');
  await expect(phone.part('day-total')).toContainText('5.00 L');
  await phone.tap('Day: Today');
  await page.locator('input[type=date]').fill('2026-06-01');
  await phone.tap('Done');
  await expect(phone.heading('Mon 1 Jun')).toBeVisible();
  await page.reload();
  await expect(phone.heading('Today')).toBeVisible();
});

test('a falling site needs attention, and leads the sort by change', async ({ phone, station }) => {
  const [steady, falling] = [await siteWithLastWeek(station, 'Ash'), await siteWithLastWeek(station, 'Birch')];
  await steady.trade(station.at('06:00'), station.now());
  await falling.trade(station.at('06:00'), station.now(), { volume: 10 });
  await phone.signIn();
  await expect(phone.part('site-row')).toHaveText([/^BirchDown 50\.0%/, /^Ash.*0\.0%/]);
  await phone.sortBy('Change');
  await expect(phone.part('site-row')).toHaveText([/^Birch/, /^Ash/]);
  await expect(phone.part('problem')).toContainText('1 site down on the week before');
  await phone.part('problem').click();
  await expect(phone.button('Site: Birch')).toBeVisible();
});

test('a silent site is level with its unheard hours blank, and stays marked until its backlog is in', async ({
  phone,
  station,
}) => {
  const site = await siteWithLastWeek(station, 'Harbour Road');
  await site.trade(station.at('06:00'), station.now());
  await phone.signIn();
  await phone.wait(5 * 3600);
  await expect(phone.part('day-notes')).toContainText('Gateway silent, as of 15:30');
  await expect(phone.part('day-total')).toContainText('0.0% vs last week');
  await expect(phone.part('chosen-hour')).toContainText('15:00–16:00');

  await site.trade(station.at('15:35'), station.at('17:30'));
  await phone.wait();
  await expect(phone.part('day-notes')).toContainText('Catching up, as of 17:30');
  await expect(phone.part('day-total')).toContainText('0.0% vs last week');

  await site.trade(station.at('17:35'), station.now());
  await phone.wait();
  await expect(phone.text(/Catching up/)).toHaveCount(0);
});
