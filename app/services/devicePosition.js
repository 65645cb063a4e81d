import * as Location from 'expo-location';

/** Gives `{ point: { lat, lng } }`, or a `problem` that is `denied` or `unavailable`. */
export async function devicePosition() {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { problem: 'denied' };
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest });
    return { point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { problem: 'unavailable' };
  }
}
