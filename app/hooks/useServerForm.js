import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction';

/** The fields that the user has changed. Each list among them comes with its `previous` value, for the server to merge. */
function changedFields(body, original) {
  const changed = Object.entries(body).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name]),
  );
  const lists = changed.filter(([, value]) => Array.isArray(value)).map(([name]) => [name, original[name]]);
  return { ...Object.fromEntries(changed), ...(lists.length > 0 && { previous: Object.fromEntries(lists) }) };
}

/**
 * A form that is checked by the server's own `schema` and sent to `endpoint`, for the record `id` if there is one.
 * What the server says about a field shows beside it; any other failure is the form's `failure`. Once saved, it holds
 * the reply as `saved.data` and sends nothing more. One that `edits` a stored record sends only what was changed, so
 * that it undoes nobody else's changes.
 */
export function useServerForm({ schema, values, endpoint, id, edits = false, onSaved }) {
  const [original] = useState(() => edits && (schema.safeParse(values).data ?? values));
  const form = useForm({ resolver: zodResolver(schema), defaultValues: values });
  const [saved, setSaved] = useState(null);
  const action = useAction(endpoint, (data, body) => {
    setSaved({ data });
    onSaved?.(data, body);
  });

  const fieldErrors = (error) =>
    Object.entries(error?.fields ?? {}).filter(([name]) => form.getValues(name) !== undefined);

  const submit = form.handleSubmit(async (body) => {
    if (saved) return;
    const { error } = await action.run({ ...(edits ? changedFields(body, original) : body), id });
    fieldErrors(error).forEach(([name, message]) => form.setError(name, { message }, { shouldFocus: true }));
  });

  return {
    control: form.control,
    setValue: form.setValue,
    clearErrors: form.clearErrors,
    getValues: form.getValues,
    submit: () => submit(),
    busy: action.busy,
    saved,
    attempted: form.formState.isSubmitting || form.formState.isSubmitted,
    unsaved: form.formState.isDirty && !saved,
    failure: fieldErrors(action.error).length ? undefined : action.error,
  };
}
