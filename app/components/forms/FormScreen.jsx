import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { DetailScreen } from '../screen/Screen';
import { Scroller } from '../screen/Scroller';
import { SubmitButton } from './SubmitButton';

/**
 * A whole screen for a `useServerForm`. It asks before losing what was typed. Once saved it shows `result`, or else
 * goes back, as it also does when its record is `gone`. Given a `confirmation`, `{ title, warning }`, it asks before saving.
 */
export function FormScreen({ title, form, action = 'Save', result, footer, confirmation, gone = false, children }) {
  const [confirming, setConfirming] = useState(false);
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(form.unsaved && !gone, ({ data }) => setLeaving(data.action));

  const finished = gone || Boolean(form.saved && !result);
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  return (
    <DetailScreen title={title}>
      {form.saved && result ? (
        <Scroller>
          {result}
          <Button title="Done" onPress={navigation.goBack} />
        </Scroller>
      ) : (
        <Scroller>
          {children}
          <SubmitButton form={form} title={action} onPress={confirmation ? () => setConfirming(true) : form.submit} />
          {footer}
        </Scroller>
      )}
      {confirming && (
        <Sheet title={confirmation.title} onClose={() => setConfirming(false)}>
          <Text>{confirmation.warning}</Text>
          <Button
            tone="red"
            title={action}
            busy={form.busy}
            onPress={() => form.submit().then(() => setConfirming(false))}
          />
        </Sheet>
      )}
      {leaving && (
        <Sheet title="Discard your changes?" onClose={() => setLeaving(null)}>
          <Text>What you typed has not been saved.</Text>
          <Button tone="red" title="Discard" onPress={() => navigation.dispatch(leaving)} />
          <Button kind="tinted" title="Keep editing" onPress={() => setLeaving(null)} />
        </Sheet>
      )}
    </DetailScreen>
  );
}
