import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { usePalette } from '../../../context/Appearance';
import { useDebounced } from '../../../hooks/useDebounced';
import { cameraOf, regionOf } from '../../../utils/geo';
import { Pin, showsSamePin } from './Pin';

const REDRAW_MS = 500;
const MIDDLE = { x: 0.5, y: 0.5 };

const PinMarker = memo(function PinMarker({ pin, onPress }) {
  // Google Maps redraws a tracked marker constantly, so each is tracked only just after its face changes.
  const face = `${pin.tone} ${pin.icon} ${pin.text}`;
  const drawn = useDebounced(face, REDRAW_MS, null);
  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={MIDDLE}
      accessibilityLabel={pin.label}
      tracksViewChanges={drawn !== face}
      onPress={() => onPress(pin)}
    >
      <Pin pin={pin} />
    </Marker>
  );
}, showsSamePin);

/** The platform's own map, as a `Viewport`'s surface. */
export function StreetMap({ size, camera, pins, onMove, onPinPress, onPlace }) {
  const { scheme } = usePalette();
  const map = useRef(null);

  // The map pans and zooms by itself, so it is sent only the cameras that did not come from it.
  const shown = useRef(camera);
  useEffect(() => {
    if (camera !== shown.current) map.current.animateToRegion(regionOf(camera, size), 0);
  }, [camera, size]);

  function follow(region) {
    const moved = cameraOf(region, size);
    shown.current = moved;
    onMove(() => moved);
  }

  const place = ({ nativeEvent: { coordinate } }) => onPlace?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      key={scheme}
      ref={map}
      testID="street-map"
      style={styles.fill}
      initialRegion={regionOf(camera, size)}
      userInterfaceStyle={scheme}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={follow}
      onPress={place}
    >
      {pins.map((pin) => (
        <PinMarker key={pin.id} pin={pin} onPress={onPinPress} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
