const collator = new Intl.Collator('en', { numeric: true });

// Each sort's measures, the weightiest first. More comes earlier, and names break ties.
export const SITE_SORTS = {
  attention: {
    word: 'Needs attention',
    measures: [
      (site) => site.openCritical,
      (site) => Number(site.gateway === 'silent'),
      (site) => site.faults,
      (site) => site.dispensers - site.available,
      (site) => site.refused,
      (site) => site.mismatches,
    ],
  },
  volume: { word: 'Volume', measures: [(site) => Number(site.volume)] },
  name: { word: 'Name', measures: [] },
};

export function sortSites(sites, sort) {
  const { measures } = SITE_SORTS[sort];
  return [...sites].sort(
    (a, b) =>
      measures.reduce((order, measure) => order || measure(b) - measure(a), 0) || collator.compare(a.name, b.name),
  );
}

/** `sites` in the places that they have in `earlier`, with newcomers last. */
export function keepPlaces(sites, earlier) {
  const places = new Map(earlier.map((site, place) => [site.id, place]));
  const placeOf = (site) => places.get(site.id) ?? earlier.length;
  return [...sites].sort((a, b) => placeOf(a) - placeOf(b));
}
