import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { dateOf, noonOf, wallTime } from '../../utils/times';

/**
 * Android's calendar dialog, open for as long as this is mounted. The library's own component would put the dialog
 * back on `value` each time that a live screen draws again.
 */
export function Calendar({ value, max, onChoose, onClose }) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: value ? noonOf(value) : new Date(),
      maximumDate: max ? noonOf(max) : undefined,
      onValueChange: (_, moment) => onChoose(dateOf(wallTime(moment))),
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
