import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AlertRow } from '../../components/common/AlertRow';
import { Card, CardHeading } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { Across } from '../../components/common/Layout';
import { Tappable } from '../../components/common/Tappable';
import { GAP } from '../../constants/layout';
import { UNCLEARED_FAULT } from '../../constants/vocabulary';
import { useOpen } from '../../hooks/useOpen';
import { countOf, formatNumber } from '../../utils/figures';

/** With nothing open, it is still not all clear while a fault lasts or a site cannot be heard. */
function NoneOpen({ faults, silent }) {
  const doubts = [
    faults && `${countOf(faults, 'acknowledged fault is', 'acknowledged faults are')} still to be cleared.`,
    silent && `${countOf(silent, 'silent gateway')} cannot send alerts.`,
  ].filter(Boolean);
  return doubts.length === 0 ? (
    <EmptyState icon="check-circle" tone="green" title="All clear" advice="No open alerts." />
  ) : (
    <EmptyState
      icon={faults ? UNCLEARED_FAULT.icon : 'radio'}
      tone="amber"
      title="No open alerts"
      advice={doubts.join(' ')}
    />
  );
}

export const NewestAlertsCard = memo(function NewestAlertsCard({
  alerts,
  openAlerts: { total, critical },
  faults,
  silent,
  site,
  onAcknowledge,
}) {
  const open = useOpen();
  return (
    <Card testID="newest-alerts" style={styles.snug}>
      <Tappable
        label={`Newest alerts: ${total} open, ${critical} critical`}
        accessibilityHint="Opens all alerts"
        onPress={() => open.alerts({ site })}
        style={styles.lead}
      >
        <CardHeading icon="bell" title="Alerts">
          <Across gap="tight" wrap>
            {total > 0 && <Chip word={`${formatNumber(total)} open`} />}
            {critical > 0 && <Chip tone="red" word={`${formatNumber(critical)} critical`} />}
            <Icon name="chevron-right" />
          </Across>
        </CardHeading>
      </Tappable>
      {alerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} onOpen={open.dispenser} onAcknowledge={onAcknowledge} />
      ))}
      {total === 0 && <NoneOpen faults={faults} silent={silent} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  snug: { gap: 0, paddingVertical: GAP.tight },
  lead: { paddingVertical: GAP.medium },
});
