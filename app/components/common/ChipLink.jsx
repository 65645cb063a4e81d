import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/layout';
import { Chip } from './Chip';
import { Row } from './Layout';
import { Tappable } from './Tappable';

/** A chip that can be tapped. It takes a thumb's height, though it looks no larger. */
export function ChipLink({ word, icon, tone, onPress }) {
  return (
    <Tappable label={word} onPress={onPress} style={styles.target}>
      <Chip word={word} icon={icon} tone={tone} />
    </Tappable>
  );
}

/** Lines of `ChipLink`s, or nothing if there are none. */
export function ChipLinks(props) {
  return Children.toArray(props.children).length > 0 ? <Row wrap style={styles.lines} {...props} /> : null;
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  // The targets' spare height stands in for the gap below.
  lines: { columnGap: 6, rowGap: 0, marginBottom: -GAP.small },
});
