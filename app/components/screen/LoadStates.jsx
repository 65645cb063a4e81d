// What a `useLiveQuery` reading looks like while it is loading, slow, offline or failing.
import { useState } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { GAP } from '../../constants/layout';
import { usePalette } from '../../context/Appearance';
import { useDebounced } from '../../hooks/useDebounced';
import { useServerNow } from '../../hooks/useServerNow';
import { formatRecent } from '../../utils/times';
import { Notice } from '../common/Notice';
import { LoadFailure } from './LoadFailure';

const SLOW_MS = 1000;

export function Spinner({ label = 'Loading', style = styles.alone }) {
  return <ActivityIndicator aria-label={label} color={usePalette().green.mark} style={style} />;
}

/** Stands in for data that has not come: why it failed, or else `waiting`. */
export function LoadingOrError({ live, waiting = <Spinner /> }) {
  return live.error ? <LoadFailure error={live.error} onRetry={live.refresh} /> : waiting;
}

/** Spins beside the title while a refresh is slow. It keeps its room, so that nothing shifts. */
export function RefreshSpinner({ live }) {
  const refreshing = Boolean(live?.fetching && (live.data || live.error));
  const slow = useDebounced(refreshing, SLOW_MS, false) && refreshing;
  return <View style={styles.slot}>{slow && <Spinner label="Refreshing" style={null} />}</View>;
}

/** When the data on screen came, by the phone's own clock. */
export function useReceived({ receivedAt }) {
  const phoneNow = useServerNow() - useSelector((state) => state.session.clockSkew);
  return { time: receivedAt && formatRecent(receivedAt, Math.max(phoneNow, receivedAt)), ageMs: phoneNow - receivedAt };
}

function OfflineBanner({ live }) {
  const { time } = useReceived(live);
  return <Notice icon="wifi-off" tone="amber" message={`Offline — data from ${time}`} />;
}

/** Says that the data on screen is not fresh, and why. */
export function StaleBanner({ live, style }) {
  if (!live?.data || !(live.offline || live.error)) return null;
  return (
    <View style={[styles.banner, style]}>
      {live.offline ? <OfflineBanner live={live} /> : <LoadFailure error={live.error} onRetry={live.refresh} />}
    </View>
  );
}

/** A scroll view's `refreshControl`. It spins for a pull only, never for the timed refresh. */
export function PullToRefresh({ onPull, ...props }) {
  const palette = usePalette();
  const [pulled, setPulled] = useState(false);

  async function refresh() {
    setPulled(true);
    await onPull();
    setPulled(false);
  }

  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={refresh}
      tintColor={palette.green.mark}
      colors={[palette.green.mark]}
      progressBackgroundColor={palette.card}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  alone: { padding: GAP.wide },
  slot: { width: 20, height: 20 },
  banner: { paddingHorizontal: GAP.gutter, paddingVertical: GAP.small },
});
