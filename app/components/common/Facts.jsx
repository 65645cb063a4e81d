import { StyleSheet } from 'react-native';
import { Across, Down } from './Layout';
import { Text } from './Text';

/** A record's fields, from an object of label → value. */
export function Facts({ of: facts }) {
  return (
    <Down gap="small">
      {Object.entries(facts).map(([label, value]) => (
        <Across key={label} spread wrap gap="gutter" accessible testID={`fact-${label}`} style={styles.fact}>
          <Text tone="muted">{label}</Text>
          <Text type="medium" align="right" selectable style={styles.value}>
            {value ?? 'Not reported'}
          </Text>
        </Across>
      ))}
    </Down>
  );
}

const styles = StyleSheet.create({ fact: { rowGap: 0 }, value: { marginLeft: 'auto' } });
