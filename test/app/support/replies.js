// Replies in the shapes of docs/api.md. The browser tests check the same screens against the real server.
export const NOW = '2026-06-10T13:30:00.000Z';

export const list = (items) => ({ items, total: items.length });

export const user = {
  id: 'user-1',
  email: 'admin@example.com',
  role: 'admin',
  canControl: true,
  siteIds: [],
  theme: 'system',
  alertPrefs: { info: false, warning: false, critical: true },
};

export const site = (name, changes) => ({
  id: name,
  name,
  timeZone: 'Europe/Berlin',
  currency: 'EUR',
  lat: null,
  lng: null,
  date: '2026-06-10',
  utcOffset: 120,
  sales: 1,
  volume: '20.000',
  amount: '37.00',
  gatewayAmount: '37.000',
  change: null,
  dispensers: 1,
  available: 1,
  openCritical: 0,
  faults: 0,
  gateway: 'live',
  lastGatewayAt: NOW,
  refused: 0,
  mismatches: 0,
  implausible: 0,
  trend: null,
  reasons: [],
  curve: [0, 10, 10],
  ...changes,
});

export const counts = { fueling: 0, idle: 2, offline: 0, locked: 0, alert: 0 };

export const dashboard = (changes) => ({
  generatedAt: new Date().toISOString(),
  dayEndsAt: '2026-06-10T22:00:00.000Z',
  counts,
  available: 2,
  problem: null,
  otherProblems: [],
  problemElsewhere: null,
  notes: [],
  allClear: true,
  clearedUnseen: 0,
  clearedUnseenAnywhere: 0,
  dates: ['2026-06-10'],
  today: '2026-06-10',
  siteCount: 2,
  change: null,
  trend: null,
  peakHour: 14,
  likeForLike: Array(15).fill('5.000'),
  pumps: null,
  payments: null,
  totals: { volume: '40.000', sales: 2, amounts: [{ currency: 'EUR', amount: '74.00' }] },
  sites: [site('Harbour Road'), site('Ring Road')],
  grades: null,
  alerts: [],
  openAlerts: { total: 0, critical: 0 },
  openAlertsAnywhere: 0,
  hourly: Array.from({ length: 24 }, (_, hour) => ({
    hour,
    volume: hour > 15 ? null : ({ 14: '30.000', 15: '10.000' }[hour] ?? '0.000'),
    lastWeekVolume: '5.000',
  })),
  partialHours: [15],
  ...changes,
});

export const dispenser = {
  id: 'pump-1',
  siteId: 'Harbour Road',
  siteName: 'Harbour Road',
  name: 'Pump 1',
  pumpNumber: 1,
  lat: 53.5,
  lng: 9.9,
  status: 'idle',
  lockedFlag: false,
  lastSeenAt: NOW,
  currency: 'EUR',
  nozzles: [{ id: 'nozzle-1', number: 1, grade: 'Diesel', unitPrice: '1.850' }],
  command: null,
  alerts: [],
  transactions: [],
};

export const alert = (id, severity = 'critical') => ({
  id,
  dispenserId: dispenser.id,
  dispenserName: dispenser.name,
  siteId: dispenser.siteId,
  siteName: dispenser.siteName,
  severity,
  message: `Fault ${id}`,
  state: 'open',
  count: 1,
  earlierNotes: [],
  raisedAt: NOW,
});

export const report = (changes) => ({
  id: 'r1',
  type: 'sales_summary',
  siteCount: 2,
  from: '2026-06-10',
  to: '2026-06-10',
  createdAt: NOW,
  createdByEmail: user.email,
  state: 'ready',
  fileUrl: '/api/reports/r1/file',
  fileName: 'sales.csv',
  summary: { sales: 3, volume: '35.100', amounts: [], sites: [], days: [{ date: '2026-06-10', volume: '35.100' }] },
  ...changes,
});
