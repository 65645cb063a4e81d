import { useDispatch } from 'react-redux';
import { z } from 'zod';
import * as field from '../../../validation/fields';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/forms/Field';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useServerForm } from '../../hooks/useServerForm';
import { chooseServer } from '../../store/device';
import { endpoints } from '../../store/endpoints';

const addressForm = z.object({ address: field.text(300, 'Enter your server’s address') });

/** Asks which server this phone is to use, and checks that it is one of ours. */
export function ServerForm({ origin, onDone }) {
  const dispatch = useDispatch();
  const form = useServerForm({
    schema: addressForm,
    values: { address: origin ?? '' },
    endpoint: endpoints.findServer,
    onSaved(found) {
      dispatch(chooseServer(found));
      onDone();
    },
  });
  return (
    <>
      <TextField
        form={form}
        name="address"
        label="Server address"
        hint="Your administrator knows it, such as pumps.example.com."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        last
      />
      <SubmitButton form={form} title="Connect" />
      {origin && <Button kind="link" title="Cancel" onPress={onDone} />}
    </>
  );
}
