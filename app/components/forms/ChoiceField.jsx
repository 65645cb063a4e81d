import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../common/Button';
import { LoadingOrError } from '../screen/LoadStates';
import { ChoiceSheet } from './ChoiceSheet';
import { Field } from './Field';
import { PickerBox } from './InputBox';

const MAX_NAMED = 3;

/** The field `name` of a form, picked from the `options` that `live` loads. It takes several if it holds a list. */
export function ChoiceField({ form, name, label, hint, live, options = [] }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  const multiple = Array.isArray(field.value);
  const ids = [field.value].flat().filter(Boolean);
  const nameOf = (id) => options.find((option) => option.id === id)?.name;
  const named = ids.length <= MAX_NAMED && ids.every(nameOf);
  const unnamed = multiple ? `${ids.length} chosen` : field.value;

  function choose({ id }) {
    if (multiple) return field.onChange(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
    field.onChange(id);
    return close();
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        value={named ? ids.map(nameOf).join(', ') : unnamed}
        placeholder="Choose"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={label}
          options={options}
          chosenIds={ids}
          multiple={multiple}
          onChoose={choose}
          onClose={close}
        >
          {live.data ? multiple && <Button title="Done" onPress={close} /> : <LoadingOrError live={live} />}
        </ChoiceSheet>
      )}
    </Field>
  );
}
