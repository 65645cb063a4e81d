import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button } from './Button';
import { Panel } from './Card';
import { Text } from './Text';

/** A key or code that is shown this once, with a way to copy it. */
export function OneTimeSecret({ label, value, advice }) {
  const [copied, setCopied] = useState(null);
  const copy = async () => (await setStringAsync(value)) && setCopied(value);
  const done = copied === value;

  return (
    <Panel>
      <Text type="label" tone="muted">
        {label}
      </Text>
      <Text testID="secret" type="section" selectable>
        {value}
      </Text>
      <Text type="caption" tone="muted">
        It is shown only this once. {advice}
      </Text>
      <Button kind="tinted" icon={done ? 'check' : 'copy'} title={done ? 'Copied' : 'Copy'} onPress={copy} />
    </Panel>
  );
}
