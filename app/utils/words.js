/** Joins the parts that are present with a middle dot. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Joins the parts that are present for a screen reader. */
export const spoken = (...parts) => parts.filter(Boolean).join(', ');

const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/đ/g, 'd');

/** True when every typed word is in `text`, whatever the case or accents. */
export function matchesSearch(text, typed) {
  const searched = plain(text);
  return plain(typed)
    .split(/\s+/)
    .every((word) => searched.includes(word));
}
