import { memo, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { themedStyles, usePalette } from '../../../context/Appearance';
import { fromPlot, spreadOnGrid, toPlot } from '../../../utils/geo';
import { Tappable } from '../../common/Tappable';
import { Text } from '../../common/Text';
import { Pin, showsSamePin } from './Pin';

const CELL = { width: 86, height: 72 };
const RULING = 32;
const PIN_RADIUS = 17;

function Ruling({ width, height }) {
  const lines = (length, line) =>
    Array.from({ length: Math.floor(length / RULING) }, (_, index) => line((index + 1) * RULING)).join('');
  const path = lines(width, (x) => `M${x} 0V${height}`) + lines(height, (y) => `M0 ${y}H${width}`);
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={path} stroke={usePalette().border} />
    </Svg>
  );
}

const PinCell = memo(function PinCell({ pin, column, row, width, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      label={pin.label}
      onPress={() => onPress(pin)}
      style={[styles.cell, { width, left: column * width, top: row * CELL.height }]}
    >
      <Pin pin={pin} />
      <Text type="tab" align="center" numberOfLines={2} allowFontScaling={false}>
        {pin.name}
      </Text>
    </Tappable>
  );
}, showsSamePin);

/** Pins to tap, each in a cell of its own. The plot grows downwards when they need the room. */
function SpreadPins({ pins, region, size, onPinPress }) {
  const columns = Math.max(1, Math.floor(size.width / CELL.width));
  const rows = Math.max(Math.floor(size.height / CELL.height), Math.ceil(pins.length / columns));
  const cells = useMemo(() => spreadOnGrid(pins, region, columns, rows), [pins, region, columns, rows]);
  const width = size.width / columns;

  return (
    <ScrollView contentContainerStyle={{ height: rows * CELL.height }}>
      {pins.map((pin, index) => (
        <PinCell key={pin.id} pin={pin} {...cells[index]} width={width} onPress={onPinPress} />
      ))}
    </ScrollView>
  );
}

/** A pin at its exact place, which a tap moves. */
function PlacedPins({ pins, region, size, onPlace }) {
  const styles = useStyles();
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd(({ x, y }, tapped) => tapped && onPlace(fromPlot({ x: x / size.width, y: y / size.height }, region)));

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill}>
        {pins.map((pin) => {
          const { x, y } = toPlot(pin, region);
          return (
            <View
              key={pin.id}
              style={[styles.placed, { left: x * size.width - PIN_RADIUS, top: y * size.height - PIN_RADIUS }]}
            >
              <Pin pin={pin} />
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

/** The map's stand-in where there are no tiles: the same pins on a ruled plot, north up. */
export function PinPlot(props) {
  const styles = useStyles();
  const [size, setSize] = useState(null);
  const Pins = props.onPlace ? PlacedPins : SpreadPins;
  return (
    <View testID="plot" style={styles.ground} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size && (
        <>
          <Ruling width={size.width} height={size.height} />
          <Pins {...props} size={size} />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: palette.panel },
  cell: {
    position: 'absolute',
    height: CELL.height,
    paddingTop: 4,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'flex-start',
  },
  placed: { position: 'absolute' },
}));
