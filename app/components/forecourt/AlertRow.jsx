import { memo } from 'react';
import { SEVERITIES } from '../../constants/labels';
import { formatNumber } from '../../utils/figures';
import { formatClock, formatDay } from '../../utils/times';
import { joinWithCommas, joinWithDots, placeOf } from '../../utils/words';
import { ListRow } from '../common/ListRow';
import { RoundButton } from '../common/RoundButton';
import { Text } from '../common/Text';
import { TimeAgo } from './TimeAgo';

const formatDayAndClock = (wall) => `${formatDay(wall)}, ${formatClock(wall)}`;

function Notes({ alert: { state, clearedUnseen, ackByEmail, ackNote, earlierNotes } }) {
  const current = state !== 'open' && !clearedUnseen;
  const lines = [
    ...earlierNotes.map(({ by, note }) => `Earlier, ${by}: “${note}”`),
    !current && ackNote && `Earlier, ${ackByEmail}: “${ackNote}”`,
    current && ackByEmail && `Acknowledged by ${ackByEmail}${ackNote ? `: “${ackNote}”` : ''}`,
  ].filter(Boolean);
  return lines.length > 0 ? <Text type="caption">{lines.slice(-3).join('\n')}</Text> : null;
}

/** `onOpen` is given the alert. */
export const AlertRow = memo(function AlertRow({ alert, onOpen, onAcknowledge }) {
  const { word, icon, tone } = SEVERITIES[alert.severity];
  const { state, message, count, clearedUnseen } = alert;
  const cleared = state === 'resolved';
  const label = `Acknowledge ${joinWithCommas(message, ...placeOf(alert))}`;
  return (
    <ListRow
      testID="alert-row"
      icon={icon}
      tone={cleared && !clearedUnseen ? 'grey' : tone}
      title={message}
      subtitle={joinWithDots(...placeOf(alert))}
      onPress={onOpen && (() => onOpen(alert))}
      control={
        (state === 'open' || clearedUnseen) && (
          <RoundButton icon="check" label={label} onPress={() => onAcknowledge(alert)} />
        )
      }
    >
      <Text type="caption" tone="muted">
        <Text type="label" tone={tone}>
          {word}
        </Text>{' '}
        · {cleared ? formatDayAndClock(alert.localRaisedAt) : <TimeAgo time={alert.raisedAt} />}
        {count > 1 && ` · ${formatNumber(count)} times`}
      </Text>
      {cleared && (
        <Text type="caption" tone="muted">
          {alert.replacedBy ? 'Replaced by a worse alert' : `Cleared${clearedUnseen ? ' unseen' : ''}`}{' '}
          {formatDayAndClock(alert.localResolvedAt)}
        </Text>
      )}
      {alert.clearsAt && (
        <Text type="caption">
          The site sent a clear that is dated before this alert. It takes effect after a day with no new report.
        </Text>
      )}
      <Notes alert={alert} />
    </ListRow>
  );
});
