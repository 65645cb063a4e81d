import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { cameraAround, MAX_ZOOM, metresPerPoint, toScreen } from '../../../utils/geo';
import { useClusters } from './useClusters';

// A view coarser than this is for finding the place, not for setting a pin down exactly.
const COARSE_METRES_PER_POINT = 2;
const LEVELS_PER_TAP = 3;
const PIN_REACH_POINTS = 22;

function Camera({ Surface, size, pins, focus, merge, onPinPress, onPlace }) {
  // The view fits `focus` until the user moves it, so a refresh never undoes their panning.
  const fitted = useMemo(() => cameraAround(focus, size), [focus, size]);
  const [own, setOwn] = useState(null);
  const camera = own?.focus === focus ? own.camera : fitted;
  const move = useCallback(
    (change) => setOwn((last) => ({ focus, camera: change(last?.focus === focus ? last.camera : fitted) })),
    [focus, fitted],
  );

  const press = useCallback(
    (pin) => {
      if (!pin.opensAt) return onPinPress?.(pin);
      return move(() => ({ lat: pin.lat, lng: pin.lng, zoom: Math.min(pin.opensAt + 0.5, MAX_ZOOM) }));
    },
    [move, onPinPress],
  );

  function place(point) {
    if (metresPerPoint(camera) <= COARSE_METRES_PER_POINT) return onPlace(point);
    const tap = toScreen(point, camera, size);
    const touched = pins.find((pin) => {
      const { x, y } = toScreen(pin, camera, size);
      return Math.hypot(x - tap.x, y - tap.y) <= PIN_REACH_POINTS;
    });
    if (!touched) onPlace(point);
    const { lat, lng } = touched ?? point;
    return move(() => ({ lat, lng, zoom: camera.zoom + LEVELS_PER_TAP }));
  }

  const inView = useClusters(pins, merge, camera, size);
  return <Surface {...{ size, camera }} pins={inView} onMove={move} onPinPress={press} onPlace={onPlace && place} />;
}

/**
 * What both maps share: the camera, the clusters and what a tap does. `Surface` draws them.
 *
 * `pins` are `{ id, lat, lng, icon, tone, text, name, label }`, and `merge` gives the face of several. The view goes to
 * the places in `focus` whenever that is a new array. `onPinPress` gets a tapped pin, and `onPlace` the `{ lat, lng }`
 * of a tap on the ground.
 */
export function Viewport(props) {
  const [size, setSize] = useState(null);

  function measure({ nativeEvent: { layout } }) {
    // A browser lays a hidden tab out at no size.
    if (layout.height > 0 && (layout.width !== size?.width || layout.height !== size.height)) setSize(layout);
  }

  return (
    <View testID="map" style={styles.frame} onLayout={measure}>
      {size && <Camera {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
