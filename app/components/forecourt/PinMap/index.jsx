import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';
import { OutlineMap } from './OutlineMap';
import { StreetMap } from './StreetMap';
import { Viewport } from './Viewport';

// Google Maps crashes an Android build that has no key, and draws black with the key that Expo Go brings.
const hasStreetMap = () =>
  Platform.OS === 'ios' ||
  (Constants.executionEnvironment !== ExecutionEnvironment.StoreClient &&
    Constants.expoConfig?.extra?.hasGoogleMapsKey);

/** A map with pins. `Viewport` describes its props. */
export function PinMap(props) {
  return <Viewport Surface={hasStreetMap() ? StreetMap : OutlineMap} {...props} />;
}
