import { Text } from '../common/Text';
import { TimeAgo } from './TimeAgo';

/** Who locked a pump, when and why. It draws nothing for a pump that is not locked. */
export function LockNote({ lock, type = 'caption' }) {
  if (!lock) return null;
  const { at, atSite, byEmail, reason } = lock;
  return (
    <Text type={type} tone="amber">
      Locked{atSite && ' at the site'}
      {byEmail && ` by ${byEmail}`}
      {at && (
        <>
          {' '}
          <TimeAgo time={at} />
        </>
      )}
      {reason && `: “${reason}”`}
    </Text>
  );
}
