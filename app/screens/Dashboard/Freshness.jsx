import { Text } from '../../components/common/Text';
import { useReceived } from '../../components/screen/LoadStates';
import { wallTime } from '../../utils/times';

export const isFresh = (live) => !(live.offline || live.error || live.stale);

export function Freshness({ live }) {
  const { time } = useReceived(live);
  if (!live.data) return live.error ? 'No data yet' : 'Loading…';
  if (!isFresh(live)) return `Last updated ${time}`;
  return (
    <>
      <Text type="medium" tone="green">
        Live
      </Text>{' '}
      · updated {wallTime(live.receivedAt).slice(11)}
    </>
  );
}
