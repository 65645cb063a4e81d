import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/layout';
import { TintedIcon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export function EmptyState({ icon, tone = 'grey', title, advice, children }) {
  return (
    <Column gap="small" style={styles.centred}>
      <TintedIcon name={icon} tone={tone} square />
      <Text type="section" align="center">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {advice}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', padding: GAP.gutter } });
