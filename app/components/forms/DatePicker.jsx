import { Platform } from 'react-native';
import { Sheet } from '../common/Sheet';
import { Calendar } from './Calendar';

/**
 * Asks for a date, `YYYY-MM-DD`, no later than `max`. It is open for as long as it is mounted, and calls either
 * `onChoose(date)` or `onClose()`.
 */
export function DatePicker({ label, ...props }) {
  if (Platform.OS === 'android') return <Calendar {...props} />;
  return (
    <Sheet title={label} onClose={props.onClose}>
      <Calendar {...props} />
    </Sheet>
  );
}
