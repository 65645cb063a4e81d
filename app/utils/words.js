import { searchKey } from '../../inputs/searchKey';

/** Joins the parts that are present with a middle dot. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Joins the parts that are present for a screen reader. */
export const spoken = (...parts) => parts.filter(Boolean).join(', ');

/** True when every typed word is in `text`. */
export function holdsEveryWord(text, typed) {
  const searched = searchKey(text);
  return typed.split(/\s+/).every((word) => searched.includes(searchKey(word)));
}
