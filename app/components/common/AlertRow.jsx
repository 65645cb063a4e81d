import { memo } from 'react';
import { SEVERITIES } from '../../constants/vocabulary';
import { dotted, spoken } from '../../utils/words';
import { Age } from './Age';
import { ListRow } from './ListRow';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

export const AlertRow = memo(function AlertRow({ alert, onOpen, onAcknowledge }) {
  const { word, icon, tone } = SEVERITIES[alert.severity];
  const label = `Acknowledge ${spoken(alert.message, alert.dispenserName, alert.siteName)}`;

  return (
    <ListRow
      testID="alert-row"
      icon={icon}
      tone={tone}
      title={alert.message}
      subtitle={dotted(alert.dispenserName, alert.siteName)}
      onPress={onOpen && (() => onOpen(alert.dispenserId))}
      control={
        alert.state === 'open' && <RoundButton icon="check" label={label} onPress={() => onAcknowledge(alert)} />
      }
    >
      <Text type="caption" tone="muted">
        <Text type="label" tone={tone}>
          {word}
        </Text>{' '}
        · <Age time={alert.raisedAt} />
      </Text>
      {alert.state === 'acknowledged' && (
        <Text type="caption">
          Acknowledged by {alert.ackByEmail}
          {alert.ackNote && `: “${alert.ackNote}”`}
        </Text>
      )}
    </ListRow>
  );
});
