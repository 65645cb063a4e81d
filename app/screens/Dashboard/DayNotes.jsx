import { ChipLink, ChipLinks } from '../../components/common/ChipLink';
import { useServerNow } from '../../hooks/useServerNow';
import { formatRecent } from '../../utils/times';
import { joinWithCommas } from '../../utils/words';
import { reasonAtSite, reasonInShort, REASONS } from './reasons';

// The kinds of reason that mean a total may differ from the tills.
const DOUBTS = ['silent', 'catching_up', 'never', 'refused', 'unrecorded', 'implausible', 'mismatch'];
const UNHEARD = ['silent', 'catching_up'];

/** Why the day's total may be wrong. `site` is given when it is one site's. */
export function DayNotes({ reasons, site, onOpen }) {
  const now = useServerNow();

  function wordsFor(reason) {
    if (!site) return reasonInShort(reason);
    const asOf = UNHEARD.includes(reason.kind) && `as of ${formatRecent(site.unheardSince, now, site.utcOffset)}`;
    return joinWithCommas(reasonAtSite(reason, site), asOf);
  }

  // A gateway that fell silent after a past day had ended casts no doubt on it.
  const applies = ({ kind }) => DOUBTS.includes(kind) && !(site && UNHEARD.includes(kind) && !site.unheardSince);

  return (
    <ChipLinks testID="day-notes">
      {reasons.filter(applies).map((reason) => (
        <ChipLink
          key={reason.kind}
          icon={REASONS[reason.kind].icon}
          tone="amber"
          word={wordsFor(reason)}
          onPress={() => onOpen(reason)}
        />
      ))}
    </ChipLinks>
  );
}
