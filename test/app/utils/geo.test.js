import * as fc from 'fast-check';
import { cameraAround, fromScreen, regionOf, toScreen, unstack, zoomed } from '../../../app/utils/geo';

const SIZE = { width: 375, height: 480 };
const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((steps) => steps / 1e5);
const place = fc.record({ lat: degrees(70), lng: degrees(179) });
const places = fc.array(place, { minLength: 1, maxLength: 24 });
const holds = (...args) => fc.assert(fc.property(...args), { seed: 1 });

test('the first view holds every pin', () => {
  holds(places, (pins) => {
    const camera = cameraAround(pins, SIZE);
    const points = pins.map((pin) => toScreen(pin, camera, SIZE));
    expect(points.filter(({ x, y }) => x < 0 || x > SIZE.width || y < 0 || y > SIZE.height)).toEqual([]);
  });
});

test('north is up and east is right', () => {
  const pins = [
    { lat: 10, lng: 10 },
    { lat: 0, lng: 0 },
  ];
  const [northEast, southWest] = pins.map((pin) => toScreen(pin, cameraAround(pins, SIZE), SIZE));
  expect(northEast.x).toBeGreaterThan(southWest.x);
  expect(northEast.y).toBeLessThan(southWest.y);
});

test('a tap 3 points from a lone pin is within 2 m of it', () => {
  holds(place, (pin) => {
    const camera = cameraAround([pin], SIZE);
    const { x, y } = toScreen(pin, camera, SIZE);
    expect(Math.abs(fromScreen({ x, y: y + 3 }, camera, SIZE).lat - pin.lat) * 111_000).toBeLessThan(2);
  });
});

test('zooming keeps what is under the fingers there', () => {
  const camera = { lat: 50, lng: 8, zoom: 6 };
  const anchor = { x: 40, y: 300 };
  const { x, y } = toScreen(fromScreen(anchor, camera, SIZE), zoomed(camera, SIZE, 2, anchor), SIZE);
  expect([x, y]).toEqual([expect.closeTo(40, 3), expect.closeTo(300, 3)]);
});

test('no region is so wide that Android would read it as the Pacific', () => {
  holds(fc.array(place), (pins) => {
    expect(regionOf(cameraAround(pins, SIZE), SIZE).longitudeDelta).toBeLessThanOrEqual(180);
  });
});

test('markers at the same spot are moved apart', () => {
  expect(new Set(unstack(Array(3).fill({ lat: 1, lng: 2 })).map(({ lng }) => lng)).size).toBe(3);
});
