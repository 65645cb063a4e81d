import { StyleSheet, Switch } from 'react-native';
import { TOUCH_SIZE } from '../../constants/layout';
import { usePalette } from '../../context/Appearance';
import { TintedIcon } from './Icon';
import { Across, Down } from './Layout';
import { Text } from './Text';

export function SwitchRow({ icon, tone, label, hint, ...props }) {
  const palette = usePalette();
  return (
    <Across gap="medium" style={styles.row}>
      {icon && <TintedIcon name={icon} tone={tone} />}
      <Down fill>
        <Text type="medium">{label}</Text>
        {hint && (
          <Text type="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Down>
      <Switch
        aria-label={label}
        trackColor={{ false: palette.grey.mark, true: palette.green.mark }}
        thumbColor={palette.thumb}
        activeThumbColor={palette.thumb}
        {...props}
      />
    </Across>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_SIZE } });
