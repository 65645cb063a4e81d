import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { usePalette } from '../../context/Appearance';
import { dateOf, formatDate, wallTime } from '../../utils/times';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Field } from './Field';
import { PickerBox } from './InputBox';

// The pickers work in the phone's zone, where noon is safely inside any day.
function noonOf(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** A calendar date, `YYYY-MM-DD` or null, from the platform's own picker. */
export function DateField({ label, value, error, onChange }) {
  const palette = usePalette();
  const [draft, setDraft] = useState(null);

  function choose(moment) {
    setDraft(null);
    onChange(dateOf(wallTime(moment)));
  }

  function open() {
    const start = value ? noonOf(value) : new Date();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ value: start, onValueChange: (_, moment) => choose(moment) });
    else setDraft(start);
  }

  return (
    <Field label={label} error={error}>
      <PickerBox
        label={label}
        icon="calendar"
        value={value && formatDate(value)}
        placeholder="Any day"
        invalid={Boolean(error)}
        onPress={open}
      />
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            value={draft}
            mode="date"
            display="inline"
            themeVariant={palette.scheme}
            accentColor={palette.green.text}
            onValueChange={(_, moment) => setDraft(moment)}
          />
          <Button title="Done" onPress={() => choose(draft)} />
        </Sheet>
      )}
    </Field>
  );
}
