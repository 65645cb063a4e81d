import * as fc from 'fast-check';
import { isInside, regionAround, spreadOnGrid, unstack } from '../../../app/utils/geo';

const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const points = fc.array(fc.record({ lat: degrees(75), lng: degrees(179) }), { minLength: 1, maxLength: 24 });

test('every pin is inside the region and has a cell of its own', () => {
  fc.assert(
    fc.property(points, (pins) => {
      const region = regionAround(pins);
      expect(pins.every((pin) => isInside(pin, region))).toBe(true);
      expect(new Set(spreadOnGrid(pins, region, 4, 6).map(({ column, row }) => `${column},${row}`)).size).toBe(
        pins.length,
      );
    }),
    { seed: 1 },
  );
});

test('north is up and east is right', () => {
  const pins = [
    { lat: 10, lng: 10 },
    { lat: 0, lng: 0 },
  ];
  expect(spreadOnGrid(pins, regionAround(pins), 2, 2)).toEqual([
    { column: 1, row: 0 },
    { column: 0, row: 1 },
  ]);
});

test('markers at the same spot are moved apart', () => {
  expect(new Set(unstack(Array(3).fill({ lat: 1, lng: 2 })).map(({ lng }) => lng)).size).toBe(3);
});
