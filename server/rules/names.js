import { searchKey } from '../../validation/searchKey.js';
import { memoize } from '../memoize.js';

/** Lets both databases sort names alike: word by word, ignoring case and accents, with "Site 2" before "Site 10". */
export const sortKey = (name) =>
  name
    .split(/\s+/)
    .map(searchKey)
    .join(' ')
    .replace(/\d+/g, (digits) => digits.padStart(8, '0'));

export const compareNames = new Intl.Collator('en', { numeric: true }).compare;

/** Grades, and payment methods, are the same if they differ only in letter case or spaces. */
export const labelKey = memoize(1000, (label) => label.toLowerCase().toUpperCase().replace(/\s/g, ''));
