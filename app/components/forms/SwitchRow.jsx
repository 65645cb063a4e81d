import { StyleSheet, Switch } from 'react-native';
import { usePalette } from '../../context/Appearance';
import { TintedIcon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';

export function SwitchRow({ icon, tone, label, hint, ...props }) {
  const palette = usePalette();
  return (
    <Row gap="medium">
      {icon && <TintedIcon name={icon} tone={tone} />}
      <Tappable
        role="none"
        accessible={false}
        tabIndex={-1}
        style={styles.words}
        onPress={() => props.onValueChange(!props.value)}
      >
        <Text type="medium">{label}</Text>
        {hint && (
          <Text type="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Tappable>
      {/* On phones, Switch drops `aria-label`. */}
      <Switch
        accessibilityLabel={label}
        trackColor={{ false: palette.grey.mark, true: palette.green.mark }}
        thumbColor={palette.thumb}
        activeThumbColor={palette.thumb}
        {...props}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
