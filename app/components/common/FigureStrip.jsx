import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/layout';
import { Panel } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

export function Figure({ label, value, note, ...props }) {
  return (
    <Column accessible style={styles.figure} {...props}>
      <Text type="label" tone="muted">
        {label}
      </Text>
      <Text type="strong">{value}</Text>
      {note ? (
        <Text type="caption" tone="muted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

/** A grey strip of figures that wraps when they don't fit. */
export function FigureStrip({ children }) {
  return <Panel style={styles.strip}>{children}</Panel>;
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.medium },
  figure: { minWidth: '47%', maxWidth: '100%' },
});
