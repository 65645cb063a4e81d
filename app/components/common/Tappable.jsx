import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../constants/layout';

/** The base of all that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ label, role = 'button', disabled = false, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
