import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CardHeading } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Layout';
import { Tappable } from '../../components/common/Tappable';
import { Text } from '../../components/common/Text';
import { AlertRow } from '../../components/forecourt/AlertRow';
import { GAP } from '../../constants/layout';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { formatNumber } from '../../utils/figures';

/** `openAlerts` has the counts. It is missing when the phone knows only some of a site's alerts. */
export const NewestAlertsCard = memo(function NewestAlertsCard({
  alerts,
  openAlerts: { total, critical } = {},
  clearedUnseen,
  site,
  onAcknowledge,
}) {
  const navigateTo = useNavigateTo();
  return (
    <Card testID="newest-alerts" style={styles.snug}>
      <Tappable
        label={total === undefined ? 'Newest alerts' : `Newest alerts: ${total} open, ${critical} critical`}
        accessibilityHint="Opens all alerts"
        onPress={() => navigateTo.alerts({ site, clearedUnseen: total === 0 && clearedUnseen > 0 })}
        style={styles.lead}
      >
        <CardHeading icon="bell" title="Alerts">
          <Row gap="tight" wrap>
            {total === 0 && (
              <Text type="label" tone="muted">
                No open alerts
              </Text>
            )}
            {total > 0 && <Chip word={`${formatNumber(total)} open`} />}
            {critical > 0 && <Chip tone="red" word={`${formatNumber(critical)} critical`} />}
            {clearedUnseen > 0 && <Chip tone="amber" word={`${formatNumber(clearedUnseen)} cleared unseen`} />}
            <Icon name="chevron-right" />
          </Row>
        </CardHeading>
      </Tappable>
      {alerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} onOpen={navigateTo.subjectOf} onAcknowledge={onAcknowledge} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  snug: { gap: 0, paddingVertical: GAP.tight },
  lead: { paddingVertical: GAP.medium },
});
