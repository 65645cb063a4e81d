import Constants from 'expo-constants';
import { DEFAULT_PORT, withoutApiPath } from '../utils/typedAddress';

/** The one server that this build is for, or undefined where the user says which. */
export const builtInOrigin = () => withoutApiPath(process.env.EXPO_PUBLIC_API_URL?.trim() ?? '') || undefined;

/** In development, the server on the machine that serves the app. */
export function developmentOrigin() {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return host && `http://${host}:${DEFAULT_PORT}`;
}
