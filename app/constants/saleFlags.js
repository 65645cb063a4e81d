const warning = (message) => ({ icon: 'flag', tone: 'amber', message });

/** What each flag on a transaction means. */
export const SALE_FLAGS = {
  amount_rounding: {
    icon: 'info',
    tone: 'blue',
    message:
      'The pump charged slightly more or less than volume × price. That is normal for a sale preset to an amount.',
  },
  amount_mismatch: warning(
    'What the pump charged differs from volume × price by more than rounding explains. Check this sale against the till.',
  ),
  totalizer: warning(
    'The totalizer did not move by the volume sold. The meter may have rolled over, or may need checking.',
  ),
  clock: warning(
    'The site sent an impossible end time, so this sale counts at the time it arrived. Check the site’s clock.',
  ),
  nozzle: warning('This sale came from a nozzle that is not set up on the dispenser.'),
};
