import { acknowledgeForm } from '../../../inputs/forms';
import { SEVERITIES } from '../../constants/vocabulary';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../services/endpoints';
import { dotted } from '../../utils/words';
import { Button } from './Button';
import { Panel } from './Card';
import { Chip } from './Chip';
import { TextField } from './Field';
import { Across } from './Layout';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Submit } from './Submit';
import { Text } from './Text';

export function AcknowledgeSheet({ alert, onClose }) {
  const form = useServerForm({
    schema: acknowledgeForm,
    values: { note: '' },
    endpoint: endpoints.acknowledge,
    id: alert.id,
    onSaved: onClose,
  });
  const tooLate = form.failure?.status === 409;

  return (
    <Sheet title="Acknowledge alert" unsaved={form.unsaved} onClose={onClose}>
      <Panel>
        <Text type="strong">{alert.message}</Text>
        <Across wrap>
          <Chip {...SEVERITIES[alert.severity]} />
          <Text type="caption" tone="muted">
            {dotted(alert.dispenserName, alert.siteName)}
          </Text>
        </Across>
      </Panel>
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        hint="This tells others that you have seen it. Only the site can clear it."
        multiline
      />
      {tooLate ? (
        <>
          <Notice icon="user-check" tone="blue" message={form.failure.message} />
          <Button title="Done" onPress={onClose} />
        </>
      ) : (
        <Submit form={form} title="Acknowledge" />
      )}
    </Sheet>
  );
}
