import { blankNozzle } from './NozzleFields';

/** What a new dispenser starts from: the site's last one, if it has any, with the next number and no position. */
export function dispenserAfter(last) {
  if (!last) return { name: 'Pump 1', pumpNumber: 1, lat: null, lng: null, nozzles: [blankNozzle(1)] };
  const pumpNumber = last.pumpNumber + 1;
  const renumbered = last.name.replace(/\d+/g, (digits) =>
    Number(digits) === last.pumpNumber ? String(pumpNumber).padStart(digits.length, '0') : digits,
  );
  return {
    name: renumbered === last.name ? `Pump ${pumpNumber}` : renumbered,
    pumpNumber,
    lat: null,
    lng: null,
    nozzles: last.nozzles.map(({ number, grade, unitPrice }) => ({ number, grade, unitPrice })),
  };
}
