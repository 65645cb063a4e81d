import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { usePalette } from '../../context/Appearance';
import { dateOf, noonOf, wallTime } from '../../utils/times';
import { Button } from '../common/Button';

/** iOS's calendar, drawn in place, with a button that takes the date. */
export function Calendar({ value, max, onChoose }) {
  const palette = usePalette();
  const [draft, setDraft] = useState(() => (value ? noonOf(value) : new Date()));
  return (
    <>
      <DateTimePicker
        value={draft}
        maximumDate={max ? noonOf(max) : undefined}
        mode="date"
        display="inline"
        themeVariant={palette.scheme}
        accentColor={palette.green.text}
        onValueChange={(_, moment) => setDraft(moment)}
      />
      <Button title="Done" onPress={() => onChoose(dateOf(wallTime(draft)))} />
    </>
  );
}
