const warning = (word, message) => ({ word, icon: 'flag', tone: 'amber', message });

/** What each flag on a transaction means. */
export const SALE_FLAGS = {
  amount_mismatch: warning(
    'Amount mismatch',
    'What the pump charged differs from volume × price by more than rounding explains. Check this sale against the till.',
  ),
  amount_rounding: {
    word: 'Rounded amount',
    icon: 'info',
    tone: 'blue',
    message:
      'The pump charged slightly more or less than volume × price. That is normal for a sale preset to an amount, or a price with more than 3 decimal places.',
  },
  implausible: warning(
    'Implausible',
    'No pump delivers this much, or this fast. The sale is counted, so its day’s total may be too high. Check it against the till.',
  ),
  incomplete: warning('Incomplete', 'Part of this sale could not be read. It is counted without that part.'),
  totalizer: warning(
    'Totalizer differs',
    'The totalizer did not move by the volume sold. The meter may have rolled over, or may need checking.',
  ),
  clock: warning(
    'Wrong clock',
    'The site sent an impossible end time, so this sale counts at the time it arrived. Check the site’s clock.',
  ),
  nozzle: warning('Unknown nozzle', 'This sale came from a nozzle that is not set up on the dispenser.'),
};

/** The fields of a sale that a gateway may send unreadably. */
export const SENT_FIELDS = {
  grade: 'Grade',
  amount: 'Amount charged',
  startedAt: 'Start time',
  paymentMethod: 'Payment method',
  totalizerStart: 'Totalizer before',
  totalizerEnd: 'Totalizer after',
};
