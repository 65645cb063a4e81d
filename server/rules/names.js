// Keys made here let both databases search and sort names alike, whatever their locale.

/** The same for any letter case, in any script. */
export const searchKey = (name) => name.toLowerCase().replaceAll('i\u0307', 'i').toUpperCase().normalize();

/** Ignores case and accents, and puts "Site 2" before "Site 10". */
export const sortKey = (name) =>
  searchKey(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\d+/g, (digits) => digits.padStart(8, '0'));

export const compareNames = new Intl.Collator('en', { numeric: true }).compare;
