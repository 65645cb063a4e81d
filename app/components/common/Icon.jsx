import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/layout';
import { usePalette, useTextColour } from '../../context/Appearance';

export const ICON_FONT = Feather.font;

export function Icon({ name, tone = 'muted', size = 18 }) {
  return <Feather name={name} size={size} color={useTextColour(tone)} aria-hidden />;
}

/** An icon on its tone's tint: a 32 circle beside a figure, or a rounded 40 square at the head of a row. */
export function TintedIcon({ name, tone = 'green', square = false, filled = false }) {
  const shades = usePalette()[tone];
  return (
    <View style={[styles.ground, square && styles.square, { backgroundColor: filled ? shades.text : shades.tint }]}>
      <Icon name={name} tone={filled ? 'onFill' : tone} size={square ? 18 : 16} />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { width: 32, height: 32, borderRadius: CORNER.round, alignItems: 'center', justifyContent: 'center' },
  square: { width: 40, height: 40, borderRadius: CORNER.panel },
});
