import { sale, secondsIn } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();
let site;
beforeEach(async () => {
  site = await server.addSite();
});

test('10.100 L at 1.850 rounds half up to 18.69', async () => {
  await site.send(sale({ volume: 10.1, unitPrice: 1.85 }));
  expect(await site.row()).toMatchObject({ volume: '10.100', amount: '18.69' });
});

test('what the pumps charged is totalled beside the amount, using the amount where none was sent', async () => {
  await site.send(sale({ amount: '37.005' }), sale());
  expect(await site.row()).toMatchObject({ sales: 2, amount: '74.00', gatewayAmount: '74.005' });
  expect(await site.sales()).toMatchObject([{ gatewayAmount: null }, { gatewayAmount: '37.005' }]);
});

test.each([
  ['40.01', []],
  ['39.99', []],
  ['40.011', ['amount_rounding']],
  ['40.03', ['amount_rounding']],
  ['39.97', ['amount_rounding']],
  ['40.031', ['amount_mismatch']],
  ['0', ['amount_mismatch']],
])('20 L at 2.000 charged as %s is flagged %j', async (amount, flags) => {
  await site.send(sale({ unitPrice: 2, amount }));
  expect(await site.sales()).toMatchObject([{ amount: '40.00', flags }]);
  expect((await site.row()).mismatches).toBe(flags.includes('amount_mismatch') ? 1 : 0);
});

test.each([
  [100, '120.005', []],
  [100, '120.006', ['totalizer']],
  [999_990, 10, ['totalizer']],
  [null, 10, []],
])('20 L with totalizers %p to %p is stored and flagged %j', async (totalizerStart, totalizerEnd, flags) => {
  await site.send(sale({ totalizerStart, totalizerEnd }));
  expect(await site.sales()).toMatchObject([{ flags }]);
});

test('a zero-volume sale is counted, and a voided one only listed', async () => {
  await site.send(sale({ volume: 0 }), sale({ status: 'voided', amount: 99 }));
  expect(await site.row()).toMatchObject({ sales: 1, volume: '0.000', gatewayAmount: '0.000', mismatches: 0 });
  expect(await site.sales()).toMatchObject([{ status: 'voided' }, { status: 'completed' }]);
});

test('editing or removing a nozzle changes no history', async () => {
  await site.send(sale(), sale({ nozzle: 2 }));
  const [sales, { grades, ...others }] = [await site.sales(), await site.dashboard()];
  await server.admin.patch(`/dispensers/${site.pumpIds[1]}`, { nozzles: [{ number: 1, grade: 'HVO', unitPrice: 3 }] });
  expect([await site.sales(), await site.dashboard()]).toEqual([
    sales,
    { ...others, grades: [...grades, expect.objectContaining({ grade: 'HVO', sales: 0 })] },
  ]);
});

test("a nozzle's totalizer comes from its latest-ended sale", async () => {
  await site.send(sale({ totalizerEnd: 140 }), sale({ totalizerEnd: 120, endedAt: secondsIn(-60) }));
  await site.send(sale({ totalizerEnd: 100, endedAt: secondsIn(-120) }), sale({ endedAt: secondsIn(1) }));
  expect((await site.pump()).nozzles).toMatchObject([{ totalizer: '140.000' }, { totalizer: null }]);
});

test('currencies are never added together', async () => {
  const other = await server.addSite({ currency: 'VND' });
  await site.send(sale());
  await other.send(sale({ unitPrice: 23_540 }));
  expect((await server.admin.get('/dashboard')).totals).toEqual({
    volume: '40.000',
    sales: 2,
    amounts: [
      { currency: 'EUR', amount: '37.00', gatewayAmount: '37.000' },
      { currency: 'VND', amount: '470800.00', gatewayAmount: '470800.000' },
    ],
  });
});

test('totals of the largest accepted sales stay exact beyond 64 bits', async () => {
  const largest = () => sale({ volume: '99999.999', unitPrice: '9999999.999', amount: '999999999999.999' });
  for (let batch = 0; batch < 10; batch += 1) await site.send(...Array.from({ length: 999 }, largest));
  const amounts = { amount: '9989999899101000.00', gatewayAmount: '9989999999999990.010' };
  expect(await site.row()).toMatchObject({ sales: 9990, ...amounts });
  expect((await server.report()).summary.amounts).toMatchObject([amounts]);
});
