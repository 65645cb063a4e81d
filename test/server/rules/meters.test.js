import * as fc from 'fast-check';
import { addToMeters, dueGaps, noMeters } from '../../../server/rules/watch/meters.js';

const volumes = fc.array(fc.integer({ min: 6000, max: 90_000 }), { minLength: 12, maxLength: 40 });

test('a clock that is put back leaves no gap, wherever its sales then fall', () => {
  const property = fc.property(volumes, fc.nat(), fc.integer({ min: 1, max: 10 }), (sold, place, salesBack) => {
    let totalizerEnd = 500_000_000;
    const sales = sold.map((volume, index) => {
      const endedAt = 300_000 * (index < place % sold.length ? index : index - salesBack - 0.5);
      return {
        dispenserId: 'a',
        nozzleNumber: 1,
        volume,
        endedAt,
        totalizerStart: null,
        totalizerEnd: (totalizerEnd += volume),
      };
    });
    const meters = noMeters();
    for (const sale of sales.sort((a, b) => a.endedAt - b.endedAt)) addToMeters(meters, sale);
    expect(dueGaps(meters, Infinity)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
