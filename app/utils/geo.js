// About 90 m: a forecourt fills the view.
const MIN_SPAN = 0.0008;
const MARGIN = 1.5;

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

function extent(values, most) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return [(low + high) / 2, clamp((high - low) * MARGIN, MIN_SPAN, most)];
}

/** The map region that shows all `points`, or the world if there are none. */
export function regionAround(points) {
  const [latitude, latitudeDelta] = extent(points.length ? points.map(({ lat }) => lat) : [-90, 90], 160);
  const [longitude, longitudeDelta] = extent(points.length ? points.map(({ lng }) => lng) : [-180, 180], 360);
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** Where a point lies in a region, from 0 to 1 across and down. */
export const toPlot = ({ lat, lng }, region) => ({
  x: 0.5 + (lng - region.longitude) / region.longitudeDelta,
  y: 0.5 - (lat - region.latitude) / region.latitudeDelta,
});

export const fromPlot = ({ x, y }, region) => ({
  lat: clamp(region.latitude - (y - 0.5) * region.latitudeDelta, -90, 90),
  lng: clamp(region.longitude + (x - 0.5) * region.longitudeDelta, -180, 180),
});

export const isInside = (point, region) => Object.values(toPlot(point, region)).every((part) => part >= 0 && part <= 1);

/** Gives each point the free cell of a grid that is nearest to its place, so that no pin hides another. */
export function spreadOnGrid(points, region, columns, rows) {
  const free = Array.from({ length: columns * rows }, (_, cell) => ({
    column: cell % columns,
    row: Math.floor(cell / columns),
  }));
  return points.map((point) => {
    const { x, y } = toPlot(point, region);
    const distances = free.map(({ column, row }) => (column + 0.5 - x * columns) ** 2 + (row + 0.5 - y * rows) ** 2);
    return free.splice(distances.indexOf(Math.min(...distances)), 1)[0];
  });
}

/** Moves each point that repeats another's coordinates a few metres east, where it can be tapped. */
export function unstack(points) {
  const seen = new Map();
  return points.map((point) => {
    const spot = `${point.lat},${point.lng}`;
    const below = seen.get(spot) ?? 0;
    seen.set(spot, below + 1);
    return { ...point, lng: point.lng + below * 0.00003 };
  });
}
