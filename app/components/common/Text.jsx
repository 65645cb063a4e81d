import { Text as NativeText, Platform, StyleSheet } from 'react-native';
import { TYPE } from '../../constants/typography';
import { useTextColour } from '../../context/Appearance';

// Type that is large already grows less with the system's text size, as the platforms' own does.
const MAX_SCALE = { title: 1.4, heading: 1.6 };

export function Text({ type = 'body', tone = 'ink', align, style, ...props }) {
  const color = useTextColour(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[type]}
      style={[styles.text, TYPE[type], { color, textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    includeFontPadding: false,
    // A phone breaks a word that is wider than its room. A browser would widen the room instead.
    ...Platform.select({ web: { wordWrap: 'anywhere' } }),
  },
});
