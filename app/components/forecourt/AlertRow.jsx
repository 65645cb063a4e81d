import { memo } from 'react';
import { SEVERITIES } from '../../constants/labels';
import { joinWithDots, joinWithCommas } from '../../utils/words';
import { ListRow } from '../common/ListRow';
import { RoundButton } from '../common/RoundButton';
import { Text } from '../common/Text';
import { TimeAgo } from './TimeAgo';

export const AlertRow = memo(function AlertRow({ alert, onOpen, onAcknowledge }) {
  const { word, icon, tone } = SEVERITIES[alert.severity];
  const label = `Acknowledge ${joinWithCommas(alert.message, alert.dispenserName, alert.siteName)}`;

  return (
    <ListRow
      testID="alert-row"
      icon={icon}
      tone={tone}
      title={alert.message}
      subtitle={joinWithDots(alert.dispenserName, alert.siteName)}
      onPress={onOpen && (() => onOpen(alert.dispenserId))}
      control={
        alert.state === 'open' && <RoundButton icon="check" label={label} onPress={() => onAcknowledge(alert)} />
      }
    >
      <Text type="caption" tone="muted">
        <Text type="label" tone={tone}>
          {word}
        </Text>{' '}
        · <TimeAgo time={alert.raisedAt} />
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
