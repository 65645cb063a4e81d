import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { ADMIN, PASSWORD, startStation } from './station.js';

function phoneFor(page, station) {
  // Screens under the one in view stay in the page, hidden from a screen reader.
  const inView = (locator) => locator.and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true });

  const phone = {
    button: byRole('button'),
    choice: byRole('radio'),
    field: byRole('textbox'),
    heading: byRole('heading'),
    text: (text) => inView(page.getByText(text, { exact: true })),
    part: (testId) => inView(page.getByTestId(testId)),
    sheet: page.getByRole('dialog'),
    openTab: (name) => page.getByRole('tab', { name }).click(),

    async tap(...names) {
      for (const name of names) await phone.button(name).click();
    },
    async pick(opener, option) {
      await phone.tap(opener);
      await page.getByRole('searchbox').last().fill(option);
      await phone.sheet.getByRole('radio').first().click();
    },
    async sortBy(word) {
      await phone.button(/^Sort:/).tap();
      await phone.choice(word).tap();
    },
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await phone.field(label).fill(value);
    },
    async trySignIn(email = ADMIN, password = PASSWORD) {
      if (page.url() === 'about:blank') await page.goto(station.url);
      await phone.fill({ Email: email, Password: password });
      await phone.tap('Sign in');
    },
    async signIn(email, password) {
      await phone.trySignIn(email, password);
      await expect(phone.text('Live')).toBeVisible();
    },
    async createSite(name) {
      await phone.tap('New site');
      await phone.fill({ Name: name });
      await phone.pick(/^Time zone/, 'berlin');
      await phone.pick(/^Currency/, 'EUR euro');
      await phone.tap('Save');
    },
    async openDispenser(name = 'Pump 1') {
      await phone.openTab('Dispensers');
      await phone.part('dispenser-row').filter({ hasText: name }).click();
    },
    /** Moves the server's and the phone's clocks on, by default to the next refresh. */
    async wait(seconds = 5) {
      station.skip(seconds * 1000);
      await page.clock.fastForward(seconds * 1000);
    },
    /** The app's own files still load, as they do on a phone. */
    loseSignal: () => page.route('**/api/**', (route) => route.abort()),
    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const faults = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect(faults.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
    },
  };
  return phone;
}

export const test = base.extend({
  /** The folder of the browser build that the server serves, if not the usual one. */
  webDir: [undefined, { option: true }],

  async station({ webDir }, provide) {
    const station = await startStation(webDir);
    await provide(station);
    await station.close();
  },

  async phone({ page, station }, provide) {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await page.clock.install({ time: station.now() });
    await provide(phoneFor(page, station));
    expect(crashes).toEqual([]);
  },
});

export { expect };
