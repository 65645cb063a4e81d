import { useState } from 'react';
import * as field from '../../../validation/fields';
import { formatDate } from '../../utils/times';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { DateField } from './DateField';

// A browser's date box takes whatever is typed, even past its `max`.
function errorIn(date, max) {
  const { error } = field.date.safeParse(date);
  if (error) return error.issues[0].message;
  return max && date > max ? `Choose ${formatDate(max)} or earlier` : undefined;
}

export function DatePicker({ label, value, max, onChoose, onClose }) {
  const [draft, setDraft] = useState(value);
  const error = errorIn(draft, max);
  return (
    <Sheet title={label} onClose={onClose}>
      <DateField label="Date" value={draft} max={max} error={draft && error} onChange={setDraft} />
      <Button title="Done" disabled={Boolean(error)} onPress={() => onChoose(draft)} />
    </Sheet>
  );
}
