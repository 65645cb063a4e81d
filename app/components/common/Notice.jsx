import { StyleSheet } from 'react-native';
import { CORNER, GAP, TOUCH_SIZE } from '../../constants/layout';
import { usePalette } from '../../context/Appearance';
import { isRefusal, UNREACHABLE } from '../../services/http';
import { Icon } from './Icon';
import { Across, Down } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A pale panel with an icon and a message, red unless told otherwise. */
export function Notice({ message, icon = 'alert-circle', tone = 'red', onRetry }) {
  const palette = usePalette();
  return (
    <Across gap="medium" style={[styles.panel, { backgroundColor: palette[tone].tint }]}>
      <Icon name={icon} tone={tone} />
      <Down fill>
        <Text type="medium" tone={tone} role="alert" aria-live="polite">
          {message}
        </Text>
      </Down>
      {onRetry && (
        <Tappable label="Retry" onPress={onRetry} style={[styles.retry, { backgroundColor: palette[tone].text }]}>
          <Icon name="refresh-cw" tone="onFill" />
        </Tappable>
      )}
    </Across>
  );
}

/** Why something could not be read: the server's refusal, or an offer to try again. */
export function LoadFailure({ error, onRetry }) {
  return isRefusal(error) ? (
    <Notice icon="slash" message={error.message} />
  ) : (
    <Notice message="Couldn't load. Retry" onRetry={onRetry} />
  );
}

/** Why a change was not made. With no answer at all, nobody knows whether it was. */
export function SendFailure({ error }) {
  if (!error) return null;
  if (isRefusal(error)) return <Notice message={error.message} />;
  const cause =
    error.status === UNREACHABLE
      ? 'No answer from the server. Check your connection'
      : 'The server failed. Wait a moment';
  return <Notice message={`${cause}, then try again.`} />;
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
