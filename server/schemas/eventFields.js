// Readers for the fields of a gateway's events. A refusal is final, so anything with one clear meaning is taken.
// Each gives the clean value, null for a field that is absent or blank, or an `Unreadable`.
import { z } from 'zod';
import { readingsOf } from '../../validation/typedNumber.js';
import { toThousandths } from '../rules/decimals.js';
import { momentsOf } from './eventTimes.js';

const UNSTORABLE = /[\0\ud800-\udfff]/gu;
const LONGEST_NUMBER_OR_TIME = 100;
const TRUTH = new Map(Object.entries({ true: true, false: false, 1: true, 0: false, yes: true, no: false }));

export class Unreadable {
  constructor(problem) {
    this.problem = problem;
  }
}

export const orNull = (value) => (value instanceof Unreadable ? null : value);

/** A reader from `read(text, timeZone)`, which gives undefined for what it cannot take. */
function reader(expected, read) {
  const unreadable = new Unreadable(`must be ${expected}`);
  return (value, timeZone) => {
    if (value === undefined || value === null) return null;
    if (typeof value !== 'string' && typeof value !== 'number') return unreadable;
    const text = String(value).trim();
    const result = text === '' ? null : read(text, timeZone);
    return result === undefined ? unreadable : result;
  };
}

export const wholeNumber = (min, max) =>
  reader(`a whole number from ${min} to ${max}`, (text) =>
    /^\d+(\.0)?$/.test(text) && Number(text) >= min && Number(text) <= max ? Number(text) : undefined,
  );

/** Each plain decimal that a number could be, as a program writes it or as people do. */
export function decimalsIn(text) {
  if (!Number.isNaN(toThousandths(text))) return [text];
  return text.length > LONGEST_NUMBER_OR_TIME ? [] : readingsOf(text);
}

export const thousandthsUnder = (limit) =>
  reader(`a number from 0 to under ${limit}`, (text) => {
    const [first, second] = decimalsIn(text);
    if (second) return new Unreadable(`can be read two ways: send ${second} or ${first}`);
    const thousandths = toThousandths(first);
    return thousandths >= 0 && thousandths < limit * 1000 ? thousandths : undefined;
  });

export function identifier(max) {
  const read = reader(`plain text of at most ${max} characters`, (text) =>
    text.length <= max && text.search(UNSTORABLE) < 0 ? text : undefined,
  );
  const rounded = new Unreadable('is too long for a JSON number: send it as text');
  return (value) => (typeof value === 'number' && Math.abs(value) > Number.MAX_SAFE_INTEGER ? rounded : read(value));
}

export const description = (max) =>
  reader('text', (text) => {
    const clean = text
      .slice(0, 4 * max)
      .replace(UNSTORABLE, '')
      .normalize();
    return (clean.length > max ? [...clean].slice(0, max).join('') : clean).trim() || null;
  });

/** One of `values` in any letter case, or a word that `synonyms` maps to one. */
export const oneOf = (values, synonyms = new Map()) =>
  reader(`one of ${values.join(', ')}`, (text) => {
    const word = text.toLowerCase();
    return values.includes(word) ? word : synonyms.get(word);
  });

const truthOf = reader('true or false', (text) => TRUTH.get(text.toLowerCase()));

export const flag = (value) => (typeof value === 'boolean' ? value : truthOf(value));

export const uuid = (expected) =>
  reader(expected, (text) => (z.regexes.guid.test(text) ? text.toLowerCase() : undefined));

/** Gives the moments that the time could mean, the earliest first. */
export const moments = reader('a date and a time of day, such as 2026-06-10T13:00:00Z', (text, timeZone) => {
  const found = text.length > LONGEST_NUMBER_OR_TIME ? [] : momentsOf(text, timeZone);
  return found.length > 0 ? found : undefined;
});
