import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { Button } from './Button';
import { SendFailure } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** A button that sends `body` to `endpoint`. Given a `warning`, it asks first. */
export function ConfirmButton({ title, icon, tone, warning, endpoint, body, onDone }) {
  const [asking, setAsking] = useState(false);
  const action = useAction(endpoint, (data) => {
    setAsking(false);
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
