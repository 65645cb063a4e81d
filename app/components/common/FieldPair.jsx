import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { Across, Down } from './Layout';

/** Two fields side by side, or one under the other when text is large. */
export function FieldPair({ children }) {
  if (useLargeText()) return <Down gap="medium">{children}</Down>;
  return (
    <Across style={styles.tops}>
      {Children.map(children, (field) => (
        <Down fill>{field}</Down>
      ))}
    </Across>
  );
}

const styles = StyleSheet.create({ tops: { alignItems: 'flex-start' } });
