// The words for each kind of reason that the server gives for attention. `headline` counts it over the chosen sites,
// `short` does so on a chip, and `atSite` says it in one site's row.
import { SEVERITIES, UNCLEARED_FAULT } from '../../constants/labels';
import { formatNumber, pluralize } from '../../utils/figures';

const counted = (one, many) => (count) => pluralize(count, one, many);
const followedBy = (words) => counted(words, words);

export const REASONS = {
  critical: { ...SEVERITIES.critical, headline: counted('open critical alert'), short: counted('critical alert') },
  silent: { icon: 'radio', tone: 'amber', short: counted('silent gateway'), atSite: () => 'Gateway silent' },
  fault: {
    ...UNCLEARED_FAULT,
    tone: 'amber',
    headline: counted('critical fault not cleared', 'critical faults not cleared'),
    short: counted('fault not cleared', 'faults not cleared'),
  },
  long_offline: {
    icon: 'wifi-off',
    tone: 'amber',
    headline: counted('pump offline over 5 min', 'pumps offline over 5 min'),
    short: followedBy('long offline'),
  },
  cleared: {
    icon: 'eye-off',
    tone: 'amber',
    headline: counted('critical alert cleared unseen', 'critical alerts cleared unseen'),
    short: followedBy('cleared unseen'),
  },
  stopped: {
    icon: 'slash',
    tone: 'amber',
    headline: counted('site with no pump available', 'sites with no pump available'),
    short: counted('site stopped', 'sites stopped'),
    atSite: () => 'No pump available',
  },
  falling: {
    icon: 'trending-down',
    tone: 'amber',
    headline: counted('site down on the week before', 'sites down on the week before'),
    short: counted('site down', 'sites down'),
    atSite: (_, site) => `Down ${formatPercent(site.change)}`,
  },
  noticed: {
    icon: 'search',
    tone: 'amber',
    headline: counted('possible fault noticed', 'possible faults noticed'),
    short: followedBy('noticed'),
  },

  offline: { icon: 'wifi-off', tone: 'muted', short: followedBy('offline') },
  locked: { icon: 'lock', tone: 'muted', short: followedBy('locked') },
  never: {
    icon: 'radio',
    tone: 'muted',
    short: counted('site never connected', 'sites never connected'),
    atSite: () => 'Never connected',
  },
  catching_up: {
    icon: 'download',
    tone: 'muted',
    short: counted('site catching up', 'sites catching up'),
    atSite: () => 'Catching up',
  },
  refused: { icon: 'x-circle', tone: 'muted', short: counted('refused sale') },
  unrecorded: {
    icon: 'droplet',
    tone: 'muted',
    short: (count) => `Unrecorded fuel at ${pluralize(count, 'site')}`,
    atSite: (_, site) => `${formatNumber(site.unrecordedVolume)}\u00a0L unrecorded`,
  },
  implausible: { icon: 'flag', tone: 'muted', short: counted('implausible sale') },
  mismatch: { icon: 'flag', tone: 'muted', short: counted('amount mismatch', 'amount mismatches') },
};

export const isProblem = ({ kind }) => REASONS[kind]?.tone !== 'muted';

/** A newer server may know kinds that this app has no words for. */
export const knownReasons = (reasons) => reasons.filter((reason) => reason?.kind in REASONS);

export const formatPercent = (change) => `${formatNumber(Math.abs(change), 1)}%`;

export const reasonInShort = ({ kind, count }) => REASONS[kind].short(count);

export const reasonAtSite = ({ kind, count }, site) => (REASONS[kind].atSite ?? REASONS[kind].short)(count, site);
