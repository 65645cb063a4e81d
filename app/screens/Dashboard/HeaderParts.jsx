import { memo } from 'react';
import { RoundButton } from '../../components/common/RoundButton';
import { Text } from '../../components/common/Text';
import { useReceived } from '../../components/screen/LoadStates';
import { REFRESH_MS } from '../../hooks/useLiveQuery';
import { useNavigateTo } from '../../hooks/useNavigateTo';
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
  const navigateTo = useNavigateTo();
  return (
    <>
      <RoundButton
        icon="bell"
        label={openAlerts ? `Alerts, ${openAlerts} open` : 'Alerts'}
        badge={openAlerts}
        onPress={navigateTo.alerts}
      />
      <RoundButton icon="settings" label="Settings" onPress={navigateTo.settings} />
    </>
  );
});
