import { Button } from './Button';
import { SendFailure } from './Notice';

/** The foot of a `useServerForm`: why it was not saved, and the button that sends it. */
export function Submit({ form, ...props }) {
  return (
    <>
      <SendFailure error={form.failure} />
      <Button busy={form.busy} onPress={form.submit} {...props} />
    </>
  );
}
