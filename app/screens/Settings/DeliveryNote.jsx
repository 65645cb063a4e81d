import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Text } from '../../components/common/Text';
import { backgroundTask } from '../../services/backgroundTask';

const ON_SCREEN = 'Alerts arrive within seconds while the app is on screen.';
const WITH_TASK = 'Otherwise the phone checks every 15 minutes at best, and can leave it for hours.';
const WITHOUT_TASK = Platform.select({
  web: 'A hidden tab goes on listening until the browser pauses it, which phones soon do. The rest arrive when you return.',
  default: 'The rest arrive when you return.',
});

/** How soon alerts reach this device, so that nobody takes a quiet pocket for a quiet forecourt. */
export function DeliveryNote() {
  const [hasTask, setHasTask] = useState(false);
  useEffect(() => {
    backgroundTask.isAvailable().then(setHasTask);
  }, []);

  return (
    <Text type="caption" tone="muted">
      {ON_SCREEN} {hasTask ? WITH_TASK : WITHOUT_TASK}
    </Text>
  );
}
