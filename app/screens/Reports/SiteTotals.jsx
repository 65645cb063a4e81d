import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { formatCharged, formatMoney, formatVolume, pluralize, sumOf } from '../../utils/figures';
import { formatMoment, wallTime } from '../../utils/times';
import { joinWithCommas, joinWithDots } from '../../utils/words';
import { REASONS } from '../Dashboard/reasons';

const countsOf = ({ refused, mismatches, implausible }) => [
  refused && REASONS.refused.short(refused),
  mismatches && REASONS.mismatch.short(mismatches),
  implausible && REASONS.implausible.short(implausible),
];

const isUnheard = (site) => site.neverHeard || site.unheardSince;

/** Why a sales summary's totals may differ from the tills. */
export function SummaryWarnings({ sites }) {
  const unheard = sites.filter(isUnheard).length;
  const all = {
    refused: sumOf(sites, 'refused'),
    mismatches: sumOf(sites, 'mismatches'),
    implausible: sumOf(sites, 'implausible'),
  };
  const doubts = joinWithCommas(unheard && `${pluralize(unheard, 'site')} not fully heard`, ...countsOf(all));
  return doubts ? <Notice icon="flag" tone="amber" message={`May differ from the tills: ${doubts}.`} /> : null;
}

function SiteTotal({ site }) {
  const doubts = joinWithDots(
    site.neverHeard && 'Never connected',
    site.unheardSince && `No sales heard after ${formatMoment(wallTime(site.unheardSince))}`,
    ...countsOf(site),
  );
  return (
    <ListRow
      testID="site-total"
      title={site.name}
      aside={<Text type="strong">{formatVolume(site.volume)}</Text>}
      subtitle={joinWithDots(
        pluralize(site.sales, 'sale'),
        formatMoney(site.amount, site.currency),
        formatCharged(site),
      )}
    >
      {doubts ? (
        <Text type="label" tone="amber">
          {doubts}
        </Text>
      ) : null}
    </ListRow>
  );
}

export function SiteTotals({ sites }) {
  return (
    <ListCard title="Sites">
      {sites.map((site) => (
        <SiteTotal key={site.id} site={site} />
      ))}
    </ListCard>
  );
}
