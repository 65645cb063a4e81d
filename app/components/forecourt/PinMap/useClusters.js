import { useMemo, useState } from 'react';
import Supercluster from 'supercluster';
import { boundsOf, MAX_ZOOM, WORLD_POINTS } from '../../../utils/geo';

const MERGED_WITHIN_POINTS = 56;

const samePlaces = (a, b) =>
  a.length === b.length && a.every(({ lat, lng }, index) => lat === b[index].lat && lng === b[index].lng);

const indexOf = (places) =>
  new Supercluster({ radius: MERGED_WITHIN_POINTS, extent: WORLD_POINTS, maxZoom: MAX_ZOOM - 1 }).load(
    places.map(({ lat, lng }, id) => ({ id, properties: {}, geometry: { type: 'Point', coordinates: [lng, lat] } })),
  );

/**
 * The pins in view. Those that would overlap become one, with the face that `merge` gives them and the zoom at which it
 * `opensAt`.
 */
export function useClusters(pins, merge, camera, size) {
  // A refresh changes the pins' faces but seldom their places, so the index is kept until one moves.
  const [places, setPlaces] = useState(pins);
  const moved = !samePlaces(places, pins);
  if (moved) setPlaces(pins);
  const index = useMemo(() => indexOf(places), [places]);

  const groups = useMemo(
    () =>
      index.getClusters(boundsOf(camera, size), camera.zoom).map(({ id, properties, geometry }) => {
        if (!properties.cluster) return { id };
        const [lng, lat] = geometry.coordinates;
        const members = index.getLeaves(id, Infinity).map((leaf) => leaf.id);
        return { id: `cluster-${id}`, lat, lng, members, opensAt: index.getClusterExpansionZoom(id) };
      }),
    [index, camera, size],
  );

  if (moved) return [];
  return groups.map(({ members, ...group }) =>
    members ? { ...merge(members.map((member) => pins[member])), ...group } : pins[group.id],
  );
}
