import { Button } from '../common/Button';
import { SendFailure } from './SendFailure';

/** The foot of a `useServerForm`: why it was not saved, and the button that sends it. */
export function SubmitButton({ form, ...props }) {
  return (
    <>
      <SendFailure error={form.failure} />
      <Button busy={form.busy} onPress={form.submit} {...props} />
    </>
  );
}
