import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { SendFailure } from './SendFailure';

// Once done, the button may offer the opposite, right where the second half of a double tap lands.
const DOUBLE_TAP_MS = 800;

/** A button that sends `body` to `endpoint`. Given a `warning`, it asks first. */
export function ConfirmButton({ title, icon, tone, warning, endpoint, body, onDone }) {
  const [asking, setAsking] = useState(false);
  const [justDone, setJustDone] = useState(false);
  const action = useAction(endpoint, (data) => {
    setAsking(false);
    setJustDone(true);
    setTimeout(() => setJustDone(false), DOUBLE_TAP_MS);
    onDone?.(data);
  });
  const send = () => action.run(body);

  return (
    <>
      {!asking && <SendFailure error={action.error} />}
      <Button
        kind="tinted"
        title={title}
        icon={icon}
        tone={tone}
        busy={action.busy}
        disabled={justDone}
        onPress={warning ? () => setAsking(true) : send}
      />
      {asking && (
        <Sheet title={`${title}?`} onClose={() => setAsking(false)}>
          <Text>{warning}</Text>
          <SendFailure error={action.error} />
          <Button title={title} icon={icon} tone={tone} busy={action.busy} onPress={send} />
        </Sheet>
      )}
    </>
  );
}
