import { StyleSheet } from 'react-native';
import { Row, Column } from './Layout';
import { Text } from './Text';

/** A record's fields, from an object of label → value. */
export function KeyValueList({ values }) {
  return (
    <Column gap="small">
      {Object.entries(values).map(([label, value]) => (
        <Row key={label} spread wrap gap="gutter" accessible testID={`fact-${label}`} style={styles.fact}>
          <Text tone="muted">{label}</Text>
          <Text type="medium" align="right" selectable style={styles.value}>
            {value ?? 'Not reported'}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ fact: { rowGap: 0 }, value: { marginLeft: 'auto' } });
