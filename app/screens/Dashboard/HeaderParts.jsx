import { memo } from 'react';
import { useReceived } from '../../components/common/LoadStates';
import { RoundButton } from '../../components/common/RoundButton';
import { Text } from '../../components/common/Text';
import { REFRESH_MS } from '../../hooks/useLive';
import { useOpen } from '../../hooks/useOpen';
import { wallTime } from '../../utils/times';

export function Freshness({ live }) {
  const { time, ageMs } = useReceived(live);
  if (!live.data) return live.error ? 'No data yet' : 'Loading…';
  if (live.offline || live.error || ageMs > 2 * REFRESH_MS) return `Last updated ${time}`;
  return (
    <>
      <Text type="medium" tone="green">
        Live
      </Text>{' '}
      · updated {wallTime(live.receivedAt).slice(11)}
    </>
  );
}

export const HeaderButtons = memo(function HeaderButtons({ openAlerts = 0 }) {
  const open = useOpen();
  return (
    <>
      <RoundButton
        icon="bell"
        label={openAlerts ? `Alerts, ${openAlerts} open` : 'Alerts'}
        badge={openAlerts}
        onPress={open.alerts}
      />
      <RoundButton icon="settings" label="Settings" onPress={open.settings} />
    </>
  );
});
