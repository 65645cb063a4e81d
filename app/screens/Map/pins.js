import { STATUSES, UNCLEARED_FAULT } from '../../constants/labels';
import { formatNumber, pluralize } from '../../utils/figures';
import { joinWithCommas } from '../../utils/words';

const STATUSES_WORST_FIRST = ['alert', 'offline', 'locked', 'fueling', 'idle'];
const STATES_WORST_FIRST = ['alert', 'fault', 'offline', 'locked', 'fueling', 'idle', 'empty'];
const FACES = { ...STATUSES, fault: UNCLEARED_FAULT, empty: { word: 'No dispensers', icon: 'map-pin', tone: 'grey' } };

/** A site's pin shows the state that most needs attention there, among all of its dispensers and its own alerts. */
export function sitePin({ id, name, lat, lng, counts, unlocated, openCritical, faults }) {
  const countOf = (status) => counts[status] + (unlocated[status] ?? 0);
  const present = STATUSES_WORST_FIRST.filter(countOf);
  const total = present.reduce((sum, status) => sum + countOf(status), 0);
  const state = (openCritical && 'alert') || (faults && 'fault') || present[0] || 'empty';
  const label = joinWithCommas(
    name,
    !present.includes(state) && FACES[state].word.toLowerCase(),
    ...present.map((status) => `${countOf(status)} ${status}`),
  );
  const text = present.includes(state) ? `${countOf(state)}/${total}` : null;
  return { ...FACES[state], state, id, name, lat, lng, label, text };
}

export function dispenserPin({ id, name, lat, lng, status, fault, pumpNumber }) {
  const state = fault && status !== 'alert' ? 'fault' : status;
  const label = joinWithCommas(name, status, state === 'fault' && FACES.fault.word.toLowerCase());
  return { ...FACES[state], state, id, name, lat, lng, label, text: `#${pumpNumber}` };
}

const mergeAs = (noun) => (pins) => {
  const face = FACES[STATES_WORST_FIRST.find((state) => pins.some((pin) => pin.state === state))];
  const label = `Zoom in on ${pluralize(pins.length, noun)}, worst: ${face.word.toLowerCase()}`;
  return { ...face, name: `${noun}s`, label, text: formatNumber(pins.length) };
};

export const mergeSites = mergeAs('site');
export const mergeDispensers = mergeAs('dispenser');
