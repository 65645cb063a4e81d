import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from './support/fixtures.js';

test.use({
  serviceWorkers: 'allow',
  async webDir({ browserName: _ }, provide) {
    const folder = mkdtempSync(join(tmpdir(), 'fuel-web-'));
    cpSync(new URL('../../dist', import.meta.url), folder, { recursive: true });
    await provide(folder);
    rmSync(folder, { recursive: true });
  },
});

const installed = (page) =>
  expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);

function rewrite(file, change) {
  writeFileSync(file, change(readFileSync(file, 'utf8')));
}

test('the manifest and its icons are served', async ({ page, request, station }) => {
  await page.goto(station.url);
  const href = await page.locator('link[rel=manifest]').getAttribute('href');
  const { display, icons } = await (await request.get(station.url + href)).json();
  expect(display).toBe('standalone');
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  for (const { src } of icons)
    expect((await request.get(station.url + src)).headers()['content-type']).toBe('image/png');
});

test('it opens offline on its last data, and its worker has stored no API reply', async ({
  context,
  page,
  phone,
  station,
}) => {
  await (await station.site('Harbour Road')).sell({});
  await phone.signIn();
  await installed(page);
  await context.setOffline(true);
  await page.reload();
  await expect(phone.text(/^Offline — data from/)).toBeVisible();
  await expect(phone.part('totals')).toContainText('37.00 EUR');

  const stored = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
  });
  expect(stored.length).toBeGreaterThan(0);
  expect(stored.filter((url) => url.includes('/api/'))).toEqual([]);
});

test('a new release replaces the running one, and the user stays signed in', async ({
  page,
  phone,
  station,
  webDir,
}) => {
  await station.site('Harbour Road');
  await phone.signIn();
  await installed(page);

  rewrite(join(webDir, 'index.html'), (html) => html.replace('<head>', '<head><meta name="release" content="next">'));
  rewrite(join(webDir, 'sw.js'), (code) => code.replace(/(url:"index\.html",revision:")\w+/, '$1next'));
  await phone.wait(300);
  await expect(page.locator('meta[name=release]')).toHaveCount(1);
  await expect(phone.text('Live')).toBeVisible();
});
