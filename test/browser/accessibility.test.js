import { expect, test } from './support/fixtures.js';

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe finds no serious fault, ${colorScheme}`, () => {
    test.use({ colorScheme });

    test.beforeEach(async ({ phone, station }) => {
      const site = await station.site('Harbour Road', { pumps: 3, located: 2 });
      await station.site('Ring Road', { online: false });
      await site.sell(
        { amount: 50, endedAt: '2026-06-10T08:00:00Z' },
        { pump: 9 },
        { volume: 40, endedAt: '2026-06-03T08:00:00Z' },
      );
      for (const severity of ['critical', 'warning', 'info']) await site.raise(severity, `A ${severity} matter`, 2);
      await phone.signIn();
    });

    async function check(phone, ...steps) {
      for (const [taps, landmark] of steps) {
        await phone.tap(...taps);
        await expect(landmark.first()).toBeVisible();
        await phone.expectAccessible();
      }
    }

    test('on the Dashboard and its sheets', async ({ context, page, phone }) => {
      await page.setViewportSize({ width: 390, height: 2000 });
      await check(
        phone,
        [[], phone.part('site-row')],
        [[/^Site:/], phone.choice('Ring Road')],
        [['Close', /^Acknowledge A critical/], phone.sheet],
        [['Close', /^Sort:/], phone.sheet],
        [['Close', /^Harbour Road/], phone.part('pump-row')],
        [['Previous day'], phone.button('Back to today')],
      );
      await context.setOffline(true);
      await check(phone, [[], phone.text(/^Offline —/)]);
    });

    test('on the other screens', async ({ phone }) => {
      await check(
        phone,
        [['Settings'], phone.heading('Appearance')],
        [[/^Users Admin/, 'Invite user'], phone.field('Email')],
        [['Back', 'Back', /^Sites Admin/, /^Harbour/], phone.button('Add dispenser')],
        [[/^Pump 1/], phone.field('Name')],
      );
      await phone.tap('Back', 'Back', 'Back', 'Back');
      await phone.openTab('Map');
      await check(phone, [[], phone.part('pin')]);
      await phone.openTab('Transactions');
      await check(phone, [[], phone.part('transaction-row')], [[/^20\.00/], phone.part('fact-Status')]);
      await phone.tap('Back');
      await phone.openTab('Reports');
      await check(phone, [[], phone.text('No reports yet')]);
      await phone.openTab('Dispensers');
      await check(phone, [[], phone.part('dispenser-row')], [[/^Pump 2/], phone.part('condition')]);
    });
  });
}
