// What a `useLiveQuery` reading looks like while it is loading, slow, offline or failing.
import { useState } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { GAP } from '../../constants/layout';
import { usePalette } from '../../context/Appearance';
import { useDebounced } from '../../hooks/useDebounced';
import { useServerNow } from '../../hooks/useServerNow';
import { formatRecent } from '../../utils/times';
import { EmptyState } from '../common/EmptyState';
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

/** Stands in for the rest of something that the phone knows only in part. */
export function RestNotOnPhone({ live }) {
  if (!live.offline && !live.error) return <Spinner />;
  return (
    <EmptyState icon="cloud-off" title="The rest is not on this phone" advice="It loads once the server answers." />
  );
}

function useSlowRefresh(live) {
  const refreshing = Boolean(live?.fetching && (live.data || live.error));
  return useDebounced(refreshing, SLOW_MS, false) && refreshing;
}

/** Spins beside the title while a refresh is slow. It keeps its room, so that nothing shifts. */
export function RefreshSpinner({ live }) {
  return <View style={styles.slot}>{useSlowRefresh(live) && <Spinner label="Refreshing" style={null} />}</View>;
}

/** When the data on screen came, by the phone's own clock. */
export function useReceived({ receivedAt }) {
  const phoneNow = useServerNow() - useSelector((state) => state.session.clockSkew);
  return { time: receivedAt && formatRecent(receivedAt, Math.max(phoneNow, receivedAt)), ageMs: phoneNow - receivedAt };
}

function DataTime({ live, icon, cause }) {
  const { time } = useReceived(live);
  return <Notice icon={icon} tone="amber" message={`${cause} — ${time ? `data from ${time}` : 'no saved data'}`} />;
}

/** Says that the data on screen is not fresh, and why. */
export function StaleBanner({ live, style }) {
  const slow = useSlowRefresh(live);
  const banner = (notice) => <View style={[styles.banner, style]}>{notice}</View>;

  if (live?.offline) return banner(<DataTime live={live} icon="wifi-off" cause="Offline" />);
  if (live?.data && live.error) return banner(<LoadFailure error={live.error} onRetry={live.refresh} />);
  // A screen that has just opened gets a second for its first reply, or the banner would flash on every visit.
  if (live?.stale && (live.answered || slow))
    return banner(<DataTime live={live} icon="clock" cause="Slow connection" />);
  return null;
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
