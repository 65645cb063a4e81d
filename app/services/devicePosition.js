import * as Location from 'expo-location';

// A forecourt is about this wide. With only approximate location allowed, a phone's position is kilometres out.
const MAX_ERROR_METRES = 50;

/** Gives `{ point: { lat, lng } }`, or a `problem` that is `denied`, `approximate` or `unavailable`. */
export async function devicePosition() {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { problem: 'denied' };
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest });
    if (coords.accuracy > MAX_ERROR_METRES) return { problem: 'approximate' };
    return { point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { problem: 'unavailable' };
  }
}
