import { memo } from 'react';
import { STATUSES, UNCLEARED_FAULT } from '../../constants/labels';
import { formatVolume } from '../../utils/figures';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { LockNote } from './LockNote';
import { TimeAgo } from './TimeAgo';

export function LastSeen({ dispenser: { lastSeenAt } }) {
  return (
    <Text type="caption" tone="muted">
      {lastSeenAt ? (
        <>
          Last seen <TimeAgo time={lastSeenAt} />
        </>
      ) : (
        'Never seen'
      )}
    </Text>
  );
}

/** Marks a critical fault that the status doesn't show, because it was acknowledged or is outranked. */
export function FaultChip({ dispenser }) {
  return dispenser.fault && dispenser.status !== 'alert' ? <Chip {...UNCLEARED_FAULT} /> : null;
}

export const DispenserRow = memo(function DispenserRow({ dispenser, onOpen }) {
  const status = STATUSES[dispenser.status];
  const offline = dispenser.status === 'offline';
  return (
    <ListRow
      testID="dispenser-row"
      icon={status.icon}
      tone={status.tone}
      title={dispenser.name}
      subtitle={dispenser.siteName}
      aside={<Chip {...status} />}
      onPress={onOpen && (() => onOpen(dispenser.id))}
    >
      <Row spread wrap>
        <LastSeen dispenser={dispenser} />
        {dispenser.currentVolume && (
          <Text type="label" tone={offline ? 'muted' : 'green'}>
            {offline && 'Last known '}
            {formatVolume(dispenser.currentVolume)}
          </Text>
        )}
        <FaultChip dispenser={dispenser} />
      </Row>
      <LockNote lock={dispenser.lock} />
    </ListRow>
  );
});
