import { acknowledgeForm } from '../../../validation/forms';
import { SEVERITIES } from '../../constants/labels';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../store/endpoints';
import { joinWithDots } from '../../utils/words';
import { Button } from '../common/Button';
import { Panel } from '../common/Card';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextField } from '../forms/Field';
import { SubmitButton } from '../forms/SubmitButton';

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
        <Row wrap>
          <Chip {...SEVERITIES[alert.severity]} />
          <Text type="caption" tone="muted">
            {joinWithDots(alert.dispenserName, alert.siteName)}
          </Text>
        </Row>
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
        <SubmitButton form={form} title="Acknowledge" />
      )}
    </Sheet>
  );
}
