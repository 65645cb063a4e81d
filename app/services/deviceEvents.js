import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo probes an outside address. Our own requests tell us what is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

export const isInForeground = () => AppState.currentState !== 'background';

/** Tells `listener` whether the app is in the foreground, now and at each change. */
export function watchForeground(listener) {
  listener(isInForeground());
  const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
  return () => subscription.remove();
}
