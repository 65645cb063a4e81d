// The stretches of a meter that its sales account for, as `[fromMl, toMl]`, whatever the order of their dates.
import { sumOf } from '../sums.js';

// Readings that follow on make one stretch, so only a meter that jumps about has more than a few.
const RANGES_KEPT = 16;
const JOINED_WITHIN_ML = 1000;

export function withRange(ranges = [], fromMl, toMl) {
  const joined = [fromMl, toMl];
  const apart = [];
  for (const range of ranges) {
    if (range[0] > toMl + JOINED_WITHIN_ML || range[1] < fromMl - JOINED_WITHIN_ML) apart.push(range);
    else [joined[0], joined[1]] = [Math.min(joined[0], range[0]), Math.max(joined[1], range[1])];
  }
  return [...apart.slice(1 - RANGES_KEPT), joined];
}

export const unsoldMl = (ranges, { fromMl, toMl }) =>
  toMl - fromMl - sumOf(ranges, ([from, to]) => Math.max(0, Math.min(to, toMl) - Math.max(from, fromMl)));
