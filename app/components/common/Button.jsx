import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER, GAP } from '../../constants/layout';
import { usePalette, useTextColour } from '../../context/Appearance';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** `kind` is `filled` for a screen's main action, `tinted` for the others and `link` for a way out. */
export function Button({
  title,
  icon,
  kind = 'filled',
  tone = 'green',
  busy = false,
  disabled = false,
  style,
  ...props
}) {
  const shades = usePalette()[tone];
  const textTone = kind === 'filled' ? 'onFill' : tone;
  const colour = useTextColour(textTone);
  const backgroundColor = { filled: shades.text, tinted: shades.tint }[kind];

  return (
    <Tappable
      label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor }, style]}
      {...props}
    >
      {busy ? <ActivityIndicator color={colour} aria-hidden /> : icon && <Icon name={icon} tone={textTone} />}
      <Text type="strong" tone={textTone} align="center">
        {title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.small,
    paddingHorizontal: GAP.gutter,
    paddingVertical: GAP.small,
    borderRadius: CORNER.panel,
  },
});
