import { commandForm } from '../../../validation/forms';
import { Notice } from '../../components/common/Notice';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/forms/Field';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../store/endpoints';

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

  return (
    <Sheet title={`${word} ${dispenser.name}?`} unsaved={form.unsaved} onClose={onClose}>
      <Text>
        {dispenser.name} at {dispenser.siteName} {effect}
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
