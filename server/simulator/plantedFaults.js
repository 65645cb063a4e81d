// Faults that no pump reports, for the server to notice. Each is given the forecourt and what it applies to.

export const PLANTED_FAULTS = {
  'no-sales': (forecourt, pump) => (forecourt.pump(pump).bagged = true),
  'no-grade': (forecourt, grade) => forecourt.dryGrades.add(grade),
  'slow-flow': (forecourt, pump) => forecourt.pump(pump).clogFirstNozzle(),
  'unrecorded-fuel': (forecourt, pump) => forecourt.pump(pump).drawWithoutSale(),
  offline: (forecourt, pump) => (forecourt.pump(pump).unplugged = true),
  'wrong-clock': (forecourt) => (forecourt.clockOffsetMs = -3_600_000),
  'silent-gateway': (forecourt) => (forecourt.cutOff = true),
};

const ON_A_PUMP = ['no-sales', 'slow-flow', 'unrecorded-fuel', 'offline'];

/** Reads a fault such as `no-sales:2` or `no-grade:Diesel` against the site from `GET /gateway/site`. */
export function readFault(text, site) {
  const [kind, subject = ''] = text
    .toLowerCase()
    .split(/:(.*)/)
    .map((part) => part.trim());
  if (!Object.hasOwn(PLANTED_FAULTS, kind))
    throw new Error(`--fault: Choose from ${Object.keys(PLANTED_FAULTS).join(', ')}`);

  const grades = site.pumps.flatMap(({ nozzles }) => nozzles.map(({ grade }) => grade));
  const pumps = site.pumps.filter(({ nozzles }) => nozzles.length > 0).map(({ pump }) => pump);
  const choices = (kind === 'no-grade' && [...new Set(grades)]) || (ON_A_PUMP.includes(kind) && pumps);
  const chosen = choices && choices.find((choice) => String(choice).toLowerCase() === subject);
  if (choices && !chosen) throw new Error(`--fault: After ${kind}: name one of ${choices.join(', ')}`);
  return { kind, subject: chosen };
}
