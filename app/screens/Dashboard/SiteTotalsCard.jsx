import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/common/Layout';
import { Text } from '../../components/common/Text';
import { pluralize } from '../../utils/figures';
import { DayTotals } from './DayTotals';
import { GradeSplit } from './GradeSplit';
import { FleetCaveats, LocalTime, SiteCaveats } from './SiteNotes';
import { SiteRow } from './SiteRow';
import { SiteSort } from './SiteSort';
import { useSteadyOrder } from './useSteadyOrder';

const SHOWN = 5;

function FirstSites({ sites, dated, steady, onChoose }) {
  const navigation = useNavigation();
  const ordered = useSteadyOrder(sites, steady);
  return (
    <Column gap="tight">
      <SiteSort />
      <Column>
        {ordered.slice(0, SHOWN).map((site) => (
          <SiteRow key={site.id} site={site} dated={dated} onChoose={onChoose} />
        ))}
      </Column>
      {sites.length > SHOWN && (
        <Button
          kind="tinted"
          title={`Show all ${pluralize(sites.length, 'site')}`}
          onPress={() => navigation.navigate('AllSites')}
        />
      )}
    </Column>
  );
}

export const SiteTotalsCard = memo(function SiteTotalsCard({
  totals,
  change,
  sites,
  grades,
  dateLabel,
  steady,
  onChoose,
}) {
  const only = sites.length === 1 ? sites[0] : null;
  return (
    <Card
      testID="totals"
      icon="trending-up"
      title={dateLabel ?? 'Today'}
      aside={
        only ? (
          <LocalTime utcOffset={only.utcOffset} />
        ) : (
          <Text type="label" tone="muted">
            {pluralize(sites.length, 'site')}
          </Text>
        )
      }
    >
      <DayTotals totals={totals} change={change} site={only} dated={Boolean(dateLabel)} />
      {only ? (
        <>
          <SiteCaveats site={only} />
          <GradeSplit grades={grades} currency={only.currency} volume={only.volume} />
        </>
      ) : (
        <>
          <FleetCaveats sites={sites} />
          <FirstSites sites={sites} dated={Boolean(dateLabel)} steady={steady} onChoose={onChoose} />
        </>
      )}
    </Card>
  );
});
