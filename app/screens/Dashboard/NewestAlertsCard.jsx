import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CardHeading } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Layout';
import { Tappable } from '../../components/common/Tappable';
import { AlertRow } from '../../components/forecourt/AlertRow';
import { UNCLEARED_FAULT } from '../../constants/labels';
import { GAP } from '../../constants/layout';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { pluralize, formatNumber } from '../../utils/figures';

/** With nothing open, it is still not all clear while a fault lasts or a site cannot be heard. */
function NoneOpen({ faults, silent }) {
  const doubts = [
    faults && `${pluralize(faults, 'acknowledged fault is', 'acknowledged faults are')} still to be cleared.`,
    silent && `${pluralize(silent, 'silent gateway')} cannot send alerts.`,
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
  const navigateTo = useNavigateTo();
  return (
    <Card testID="newest-alerts" style={styles.snug}>
      <Tappable
        label={`Newest alerts: ${total} open, ${critical} critical`}
        accessibilityHint="Opens all alerts"
        onPress={() => navigateTo.alerts({ site })}
        style={styles.lead}
      >
        <CardHeading icon="bell" title="Alerts">
          <Row gap="tight" wrap>
            {total > 0 && <Chip word={`${formatNumber(total)} open`} />}
            {critical > 0 && <Chip tone="red" word={`${formatNumber(critical)} critical`} />}
            <Icon name="chevron-right" />
          </Row>
        </CardHeading>
      </Tappable>
      {alerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} onOpen={navigateTo.dispenser} onAcknowledge={onAcknowledge} />
      ))}
      {total === 0 && <NoneOpen faults={faults} silent={silent} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  snug: { gap: 0, paddingVertical: GAP.tight },
  lead: { paddingVertical: GAP.medium },
});
