import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { CORNER, GAP, TOUCH_SIZE } from '../../../constants/layout';
import { themedStyles } from '../../../context/Appearance';
import { fromScreen, panned, toScreen, zoomed } from '../../../utils/geo';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Layout';
import { Tappable } from '../../common/Tappable';
import { Text } from '../../common/Text';
import { Ground } from './Ground';
import { Pin, showsSamePin } from './Pin';
import { ScaleBar } from './ScaleBar';

const NAME_WIDTH = 104;

const PlacedPin = memo(function PlacedPin({ pin, camera, size, onPress }) {
  const styles = useStyles();
  const { x, y } = toScreen(pin, camera, size);
  return (
    <View style={[styles.placed, { left: x - NAME_WIDTH / 2, top: y - TOUCH_SIZE / 2 }]}>
      {onPress ? (
        <Tappable label={pin.label} onPress={() => onPress(pin)}>
          <Pin pin={pin} />
        </Tappable>
      ) : (
        <View style={styles.inert}>
          <Pin pin={pin} />
        </View>
      )}
      <Text type="tab" aria-hidden numberOfLines={1} allowFontScaling={false} style={styles.name}>
        {pin.name}
      </Text>
    </View>
  );
}, showsSamePin);

/** A `Viewport`'s surface for where there is no street map: bundled outlines, which need no tile service. */
export function OutlineMap({ size, camera, pins, onMove, onPinPress, onPlace }) {
  const styles = useStyles();
  const zoomBy = (levels, anchor) => onMove((from) => zoomed(from, size, levels, anchor));

  const drag = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => onMove((from) => panned(from, size, { x: changeX, y: changeY })),
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => zoomBy(Math.log2(scaleChange), { x: focalX, y: focalY }),
  });
  const tap = useTapGesture({ maxDistance: 10, onActivate: (touch) => onPlace?.(fromScreen(touch, camera, size)) });

  return (
    <>
      <GestureDetector gesture={useSimultaneousGestures(drag, pinch)}>
        <View style={styles.ground}>
          <GestureDetector gesture={tap}>
            <View testID="outline-map" style={StyleSheet.absoluteFill}>
              <Ground camera={camera} size={size} />
            </View>
          </GestureDetector>
          {pins.map((pin) => (
            <PlacedPin key={pin.id} {...{ pin, camera, size }} onPress={onPlace ? null : onPinPress} />
          ))}
        </View>
      </GestureDetector>
      <ScaleBar camera={camera} />
      <Row style={styles.zoom}>
        <Tappable label="Zoom out" style={styles.step} onPress={() => zoomBy(-1)}>
          <Icon name="minus" tone="ink" />
        </Tappable>
        <Tappable label="Zoom in" style={styles.step} onPress={() => zoomBy(1)}>
          <Icon name="plus" tone="ink" />
        </Tappable>
      </Row>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, backgroundColor: palette.panel },
  placed: { position: 'absolute', width: NAME_WIDTH, alignItems: 'center', pointerEvents: 'box-none' },
  inert: { height: TOUCH_SIZE, justifyContent: 'center', pointerEvents: 'none' },
  name: { marginTop: -GAP.tight, maxWidth: NAME_WIDTH, pointerEvents: 'none' },
  zoom: {
    position: 'absolute',
    right: GAP.tight,
    top: GAP.tight,
    columnGap: 0,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  step: { alignItems: 'center' },
}));
