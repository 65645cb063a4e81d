import { searchKey } from '../../validation/searchKey';

/** Joins the parts that are present with a middle dot. */
export const joinWithDots = (...parts) => parts.filter(Boolean).join(' · ');

/** Joins the parts that are present for a screen reader. */
export const joinWithCommas = (...parts) => parts.filter(Boolean).join(', ');

/** True when every typed word is in `text`. */
export function matchesSearch(text, typed) {
  const searched = searchKey(text);
  return typed.split(/\s+/).every((word) => searched.includes(searchKey(word)));
}

/** Where an alert is: its dispenser, if it has one, and its site. */
export const placeOf = ({ dispenserName, pump, siteName }) => [
  dispenserName ?? (pump && `Pump ${pump} (not set up)`),
  siteName,
];

/** Names a dispenser beyond doubt, for a confirmation. */
export const describePump = ({ name, pumpNumber, siteName }) => `${name} (pump number ${pumpNumber}) at ${siteName}`;
