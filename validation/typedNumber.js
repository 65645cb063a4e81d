const FULL_WIDTH = /[\uff01-\uff5e]/g;
const PLAIN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([ .,'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const COMMA_EITHER_WAY = /^[1-9]\d{0,2},\d{3}$/;

/**
 * Gives every way to read a number as people type it, each as a plain decimal string: none for text that is no
 * number, and two (the smaller first) when a comma could mark decimals or thousands. A lone point marks decimals.
 */
export function readingsOf(typed) {
  const [, sign, digits] = /^([-−+]?) ?(.*)$/.exec(
    typed
      .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
      .trim()
      .replace(/\s+/g, ' '),
  );
  const plain = (whole, fraction) => `${sign && sign !== '+' ? '-' : ''}${whole || 0}${fraction ? `.${fraction}` : ''}`;

  if (COMMA_EITHER_WAY.test(digits)) return [plain(...digits.split(',')), plain(digits.replace(',', ''))];
  if (PLAIN.test(digits)) return [plain(...digits.split(/[.,]/))];
  const grouped = GROUPED.exec(digits);
  return grouped ? [plain(grouped[1].replace(/\D/g, ''), grouped[3])] : [];
}
