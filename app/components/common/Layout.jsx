import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/layout';

/** Children side by side. `spread` pushes them apart, and `wrap` lets them take more lines when text is large. */
export function Across({ gap = 'small', spread = false, wrap = false, style, ...props }) {
  return (
    <View
      style={[styles.across, { columnGap: GAP[gap] }, spread && styles.spread, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

/** Children one under another. `fill` takes the room that its siblings leave. */
export function Down({ gap, fill = false, style, ...props }) {
  return <View style={[{ rowGap: GAP[gap] }, fill && styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: GAP.tight },
  fill: { flex: 1 },
});
