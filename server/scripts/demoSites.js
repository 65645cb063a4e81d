// Made-up stations in two regions half a day apart, so that one of them is busy at any hour.
const ONTARIO = {
  timeZone: 'America/Toronto',
  currency: 'CAD',
  prices: { Regular: '1.459', Premium: '1.749', Diesel: '1.619' },
};
const WESTERN_AUSTRALIA = {
  timeZone: 'Australia/Perth',
  currency: 'AUD',
  prices: { 'Unleaded 91': '1.797', 'Premium 98': '2.039', Diesel: '1.889' },
};

const SITES = [
  { name: 'Lakeshore Boulevard', ...ONTARIO, lat: 43.6289, lng: -79.4787, pumps: 6, litresPerPump: 5800 },
  { name: 'Oakville North', ...ONTARIO, lat: 43.4862, lng: -79.7176, pumps: 4, litresPerPump: 5200 },
  { name: 'Hamilton Harbour', ...ONTARIO, lat: 43.2648, lng: -79.8412, pumps: 5, litresPerPump: 4400, unlocated: 5 },
  { name: 'Fremantle Port', ...WESTERN_AUSTRALIA, lat: -32.0431, lng: 115.7556, pumps: 6, litresPerPump: 5600 },
  { name: 'Swan Valley', ...WESTERN_AUSTRALIA, lat: -31.8513, lng: 116.0138, pumps: 5, litresPerPump: 4900 },
];

const DEGREES_APART = 0.00008;

/** Pumps stand in pairs, some eight metres apart. */
const positionOf = (index, { lat, lng }) => ({
  lat: Number((lat + Math.floor(index / 2) * DEGREES_APART).toFixed(6)),
  lng: Number((lng + (index % 2) * DEGREES_APART).toFixed(6)),
});

export const DEMO_SITES = SITES.map(({ prices, pumps, unlocated, ...site }) => ({
  ...site,
  dispensers: Array.from({ length: pumps }, (_, index) => ({
    name: `Pump ${index + 1}`,
    pumpNumber: index + 1,
    nozzles: Object.entries(prices).map(([grade, unitPrice], place) => ({ number: place + 1, grade, unitPrice })),
    ...(index + 1 !== unlocated && positionOf(index, site)),
  })),
}));
