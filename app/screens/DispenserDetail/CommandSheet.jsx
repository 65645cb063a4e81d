import { commandForm } from '../../../validation/forms';
import { Button } from '../../components/common/Button';
import { Panel } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { LockNote } from '../../components/forecourt/LockNote';
import { TextField } from '../../components/forms/Field';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../store/endpoints';
import { describePump } from '../../utils/words';

export const COMMANDS = {
  lock: {
    word: 'Lock',
    tone: 'amber',
    effect: 'will start no new sales. This is not an emergency stop: a sale in progress runs to its end.',
  },
  unlock: { word: 'Unlock', tone: 'green', effect: 'will be able to start sales again.' },
};

export function CommandSheet({ type, dispenser, offline, onSent, onClose }) {
  const { word, tone, effect } = COMMANDS[type];
  const form = useServerForm({
    schema: commandForm,
    values: { type, reason: '' },
    endpoint: endpoints.sendCommand,
    id: dispenser.id,
    onSaved: onSent,
  });

  const unreachable = type === 'lock' && dispenser.status === 'offline';
  if (unreachable && !form.unsaved) {
    return (
      <Sheet title="Dispenser offline" onClose={onClose}>
        <Text>{describePump(dispenser)} can’t be locked from here until it is heard again. Lock it at the site.</Text>
        <Button kind="tinted" title="Done" onPress={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet title={`${word} ${dispenser.name}?`} unsaved={form.unsaved} onClose={onClose}>
      {dispenser.lock && (
        <Panel>
          <LockNote type="medium" lock={dispenser.lock} />
        </Panel>
      )}
      <Text>
        {describePump(dispenser)} {effect}
      </Text>
      <TextField
        form={form}
        name="reason"
        label="Reason (optional)"
        hint="Up to 200 characters, kept in the audit log."
        multiline
      />
      {offline && <Notice icon="wifi-off" tone="amber" message="Commands can’t be sent while you are offline." />}
      <SubmitButton form={form} title={`${word} dispenser`} icon={type} tone={tone} disabled={offline} />
    </Sheet>
  );
}
