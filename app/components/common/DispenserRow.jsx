import { memo } from 'react';
import { STATUSES, UNCLEARED_FAULT } from '../../constants/vocabulary';
import { formatVolume } from '../../utils/figures';
import { Age } from './Age';
import { Chip } from './Chip';
import { Across } from './Layout';
import { ListRow } from './ListRow';
import { Text } from './Text';

export function LastSeen({ dispenser: { lastSeenAt } }) {
  return (
    <Text type="caption" tone="muted">
      {lastSeenAt ? (
        <>
          Last seen <Age time={lastSeenAt} />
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
      <Across spread wrap>
        <LastSeen dispenser={dispenser} />
        {dispenser.currentVolume && (
          <Text type="label" tone="green">
            {formatVolume(dispenser.currentVolume)}
          </Text>
        )}
        <FaultChip dispenser={dispenser} />
      </Across>
    </ListRow>
  );
});
