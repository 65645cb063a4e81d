// Map geometry. A camera is `{ lat, lng, zoom }`: the middle of the view, on a Mercator world 256 × 2^zoom points wide.
import { geoBounds, geoMercator } from 'd3-geo';

export const WORLD_POINTS = 256;
export const MAX_ZOOM = 22;

const WHOLE_WORLD = { lat: 20, lng: 0, zoom: 0.5 };
// About 100 m across a phone: a forecourt fills the view.
const FORECOURT_ZOOM = 19;
const MAX_LATITUDE = 85;
const EQUATOR_METRES = 40_075_017;
// Room around the outermost pins for their faces and names.
const MARGIN_POINTS = 64;

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));
const wrapLongitude = (lng) => lng - 360 * Math.round(lng / 360);

export const worldWidthAt = (zoom) => WORLD_POINTS * 2 ** zoom;

const projectionOf = ({ lat, lng, zoom }, { width, height }) =>
  geoMercator()
    .rotate([-lng, 0])
    .center([0, lat])
    .scale(worldWidthAt(zoom) / (2 * Math.PI))
    .translate([width / 2, height / 2]);

const drawable = ({ lat, lng }) => [lng, clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)];

/** Where a place is drawn in a view of `size`. */
export function toScreen(place, camera, size) {
  const [x, y] = projectionOf(camera, size)(drawable(place));
  return { x, y };
}

export function fromScreen({ x, y }, camera, size) {
  const [lng, lat] = projectionOf(camera, size).invert([x, y]);
  return { lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE), lng: wrapLongitude(lng) };
}

/** The camera that shows all `places`, the short way round the globe, or the world if there are none. */
export function cameraAround(places, size) {
  if (places.length === 0) return WHOLE_WORLD;
  const [[west, south], [east, north]] = geoBounds({ type: 'MultiPoint', coordinates: places.map(drawable) });
  const degrees = east - west + (east < west ? 360 : 0);
  const far = { lat: 0, lng: wrapLongitude(west + degrees / 2), zoom: 0 };
  const [top, bottom] = [north, south].map((lat) => toScreen({ ...far, lat }, far, size).y);
  const room = (length) => Math.max(length - 2 * MARGIN_POINTS, MARGIN_POINTS);
  const fit = Math.min(room(size.width) / ((WORLD_POINTS * degrees) / 360), room(size.height) / (bottom - top));
  return {
    ...fromScreen({ x: size.width / 2, y: (top + bottom) / 2 }, far, size),
    zoom: fit === Infinity ? FORECOURT_ZOOM : clamp(Math.log2(fit), 0, MAX_ZOOM),
  };
}

export const panned = (camera, size, { x, y }) => ({
  ...camera,
  ...fromScreen({ x: size.width / 2 - x, y: size.height / 2 - y }, camera, size),
});

/** Zooms in by `levels`, or out if negative. What is under `anchor` stays there. */
export function zoomed(camera, size, levels, anchor = { x: size.width / 2, y: size.height / 2 }) {
  const centred = { ...fromScreen(anchor, camera, size), zoom: clamp(camera.zoom + levels, 0, MAX_ZOOM) };
  return panned(centred, size, { x: anchor.x - size.width / 2, y: anchor.y - size.height / 2 });
}

/** The view's edges as `[west, south, east, north]`. Across the 180th meridian a longitude runs past ±180. */
export function boundsOf(camera, size) {
  const halfWidth = (180 * size.width) / worldWidthAt(camera.zoom);
  const [north, south] = [0, size.height].map((y) => fromScreen({ x: 0, y }, camera, size).lat);
  return [camera.lng - halfWidth, south, camera.lng + halfWidth, north];
}

/** A camera as react-native-maps takes it. Android reads a region's edges modulo 360°, so it is at most half as wide. */
export function regionOf(camera, size) {
  const [west, south, east, north] = boundsOf(camera, size);
  return {
    latitude: (north + south) / 2,
    longitude: camera.lng,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(east - west, 180),
  };
}

export const cameraOf = (region, size) => ({
  ...cameraAround(
    [-0.5, 0.5].map((side) => ({ lat: region.latitude + side * region.latitudeDelta, lng: region.longitude })),
    size,
  ),
  // Android gives a negative width for a view across the 180th meridian.
  zoom: Math.log2((360 * size.width) / WORLD_POINTS / ((region.longitudeDelta + 360) % 360 || 360)),
});

export const metresPerPoint = ({ lat, zoom }) =>
  (EQUATOR_METRES * Math.cos((lat * Math.PI) / 180)) / worldWidthAt(zoom);

/** Moves each place that is within about a metre of another a few metres east, where it can be tapped. */
export function unstack(places) {
  const seen = new Map();
  return places.map((place) => {
    const spot = Math.round(place.lat * 1e5) * 1e8 + Math.round(place.lng * 1e5);
    const below = seen.get(spot) ?? 0;
    seen.set(spot, below + 1);
    return below ? { ...place, lng: place.lng + below * 0.00003 } : place;
  });
}
