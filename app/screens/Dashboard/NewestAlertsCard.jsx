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

function NoneOpen({ faults }) {
  if (faults === 0) return <EmptyState icon="check-circle" tone="green" title="All clear" advice="No open alerts." />;
  return (
    <EmptyState
      icon={UNCLEARED_FAULT.icon}
      tone="amber"
      title="No open alerts"
      advice={`${countOf(faults, 'acknowledged fault is', 'acknowledged faults are')} still to be cleared.`}
    />
  );
}

export const NewestAlertsCard = memo(function NewestAlertsCard({
  alerts,
  openAlerts: { total, critical },
  faults,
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
      {total === 0 && <NoneOpen faults={faults} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  snug: { gap: 0, paddingVertical: GAP.tight },
  lead: { paddingVertical: GAP.medium },
});
