import Constants from 'expo-constants';

const DEFAULT_PORT = 3000;

/** The server's origin: the build's setting, else the machine that serves the app in development. */
export function serverAddress() {
  const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return process.env.EXPO_PUBLIC_API_URL || `http://${devHost}:${DEFAULT_PORT}`;
}
