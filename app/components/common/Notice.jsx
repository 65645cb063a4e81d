import { StyleSheet } from 'react-native';
import { CORNER, GAP, TOUCH_SIZE } from '../../constants/layout';
import { usePalette } from '../../context/Appearance';
import { Icon } from './Icon';
import { Row, Column } from './Layout';
import { SpokenText } from './SpokenText';
import { Tappable } from './Tappable';

/** A pale panel with an icon and a message, red unless told otherwise. */
export function Notice({ message, icon = 'alert-circle', tone = 'red', onRetry }) {
  const palette = usePalette();
  return (
    <Row gap="medium" style={[styles.panel, { backgroundColor: palette[tone].tint }]}>
      <Icon name={icon} tone={tone} />
      <Column fill>
        <SpokenText type="medium" tone={tone}>
          {message}
        </SpokenText>
      </Column>
      {onRetry && (
        <Tappable label="Retry" onPress={onRetry} style={[styles.retry, { backgroundColor: palette[tone].text }]}>
          <Icon name="refresh-cw" tone="onFill" />
        </Tappable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: GAP.medium,
    paddingVertical: GAP.small,
    borderRadius: CORNER.panel,
  },
  retry: { alignItems: 'center', borderRadius: CORNER.round },
});
