import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { Row, Column } from '../common/Layout';

/** Two fields side by side, or one under the other when text is large. */
export function FieldPair({ children }) {
  if (useLargeText()) return <Column gap="medium">{children}</Column>;
  return (
    <Row style={styles.tops}>
      {Children.map(children, (field) => (
        <Column fill>{field}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tops: { alignItems: 'flex-start' } });
