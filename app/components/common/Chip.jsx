import { StyleSheet } from 'react-native';
import { CORNER, GAP } from '../../constants/layout';
import { usePalette } from '../../context/Appearance';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Chip({ word, icon, tone = 'grey' }) {
  return (
    <Row gap="tight" style={[styles.chip, { backgroundColor: usePalette()[tone].tint }]}>
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <Text type="label" tone={tone}>
        {word}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: GAP.small, paddingVertical: 2, borderRadius: CORNER.panel },
});
