import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo probes an outside address. Our own requests tell us what is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
  return () => subscription.remove();
}
