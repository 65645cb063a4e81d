// Natural Earth's country outlines, as SVG paths on a fixed Mercator square. A view only shifts and scales them.
import { geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';

export const SQUARE = 4096;

const DETAILED_FROM_ZOOM = 4;

export const toSquare = geoMercator()
  .scale(SQUARE / (2 * Math.PI))
  .translate([SQUARE / 2, SQUARE / 2]);

const path = geoPath(toSquare).digits(2);

function once(compute) {
  let result;
  return () => (result ??= compute());
}

const countriesIn = (atlas) =>
  feature(atlas, atlas.objects.countries).features.map((country) => ({
    name: country.properties.name,
    bounds: path.bounds(country),
    outline: once(() => path(country)),
  }));

// Required when first drawn, so that they cost the app's start nothing.
const coarse = once(() => countriesIn(require('world-atlas/countries-110m.json')));
const detailed = once(() => countriesIn(require('world-atlas/countries-50m.json')));

/** The countries that reach into a box on the square. */
export const countriesWithin = ({ x, y, width, height }, zoom) =>
  (zoom < DETAILED_FROM_ZOOM ? coarse() : detailed()).filter(
    ({ bounds: [[left, top], [right, bottom]] }) => left < x + width && right > x && top < y + height && bottom > y,
  );
