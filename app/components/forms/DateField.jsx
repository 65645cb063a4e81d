import { useState } from 'react';
import { formatDate } from '../../utils/times';
import { DatePicker } from './DatePicker';
import { Field } from './Field';
import { PickerBox } from './InputBox';

/**
 * A calendar date, `YYYY-MM-DD` or null, from the platform's own picker. A sheet passes `onOpen` and draws the
 * `Calendar` itself, since nested modals can freeze iOS.
 */
export function DateField({ label, value, error, onChange, onOpen }) {
  const [picking, setPicking] = useState(false);

  function choose(date) {
    setPicking(false);
    onChange(date);
  }

  return (
    <Field label={label} error={error}>
      <PickerBox
        label={label}
        icon="calendar"
        value={value && formatDate(value)}
        placeholder="Any day"
        invalid={Boolean(error)}
        onPress={onOpen ?? (() => setPicking(true))}
      />
      {picking && <DatePicker label={label} value={value} onChoose={choose} onClose={() => setPicking(false)} />}
    </Field>
  );
}
