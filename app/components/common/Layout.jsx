import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/layout';

/** Children side by side. `spread` pushes them apart, and `wrap` lets them take more lines when text is large. */
export function Row({ gap = 'small', spread = false, wrap = false, style, ...props }) {
  return (
    <View
      style={[styles.row, { columnGap: GAP[gap] }, spread && styles.spread, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

/** Children one under another. `fill` takes the room that its siblings leave. */
export function Column({ gap, fill = false, style, ...props }) {
  return <View style={[{ rowGap: GAP[gap] }, fill && styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: GAP.tight },
  fill: { flex: 1 },
});
