/** What a search compares: the same whatever the letter case, accents or spaces. */
export const searchKey = (text) =>
  text
    .toLowerCase()
    .toUpperCase()
    .normalize('NFD')
    .replace(/[\s\u0300-\u036f]/g, '')
    .replace(/Đ/g, 'D');
