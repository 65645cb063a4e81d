import Constants, { ExecutionEnvironment } from 'expo-constants';
import { memo, useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { usePalette } from '../../../context/Appearance';
import { useDebounced } from '../../../hooks/useDebounced';
import { unstack } from '../../../utils/geo';
import { Pin, showsSamePin } from './Pin';
import { PinPlot } from './PinPlot';

const REDRAW_MS = 500;
const MIDDLE = { x: 0.5, y: 0.5 };

// Google Maps crashes an Android build that has no key. Expo Go brings its own.
const hasTiles = () =>
  Platform.OS === 'ios' ||
  Constants.executionEnvironment === ExecutionEnvironment.StoreClient ||
  Constants.expoConfig?.extra?.hasGoogleMapsKey;

const PinMarker = memo(function PinMarker({ pin, onPress }) {
  // Google Maps redraws a tracked marker constantly, so each is tracked only just after its face changes.
  const face = `${pin.tone} ${pin.text}`;
  const drawn = useDebounced(face, REDRAW_MS, null);
  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={MIDDLE}
      accessibilityLabel={pin.label}
      tracksViewChanges={drawn !== face}
      onPress={() => onPress?.(pin)}
    >
      <Pin pin={pin} />
    </Marker>
  );
}, showsSamePin);

function TileMap({ pins, region, onPinPress, onPlace }) {
  const { scheme } = usePalette();
  const map = useRef(null);

  // Moves only when the region's numbers do, so that a refresh never undoes the user's own panning.
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  useEffect(() => {
    map.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta }, 0);
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  const place = ({ nativeEvent: { coordinate } }) => onPlace?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      key={scheme}
      ref={map}
      testID="map"
      style={styles.fill}
      initialRegion={region}
      userInterfaceStyle={scheme}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={place}
    >
      {unstack(pins).map((pin) => (
        <PinMarker key={pin.id} pin={pin} onPress={onPinPress} />
      ))}
    </MapView>
  );
}

/**
 * `pins` of `{ id, lat, lng, icon, tone, text, name, label }` in a `region`. `onPinPress` gets a tapped pin, and
 * `onPlace` the `{ lat, lng }` of a tap on the ground.
 */
export function PinMap(props) {
  return hasTiles() ? <TileMap {...props} /> : <PinPlot {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
