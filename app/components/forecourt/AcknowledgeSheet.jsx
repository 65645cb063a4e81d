import { useState } from 'react';
import { acknowledgeForm } from '../../../validation/forms';
import { SEVERITIES } from '../../constants/labels';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../store/endpoints';
import { joinWithDots, placeOf } from '../../utils/words';
import { Button } from '../common/Button';
import { Panel } from '../common/Card';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextField } from '../forms/Field';
import { SubmitButton } from '../forms/SubmitButton';

function AlertSummary({ alert }) {
  return (
    <Panel>
      <Text type="strong">{alert.message}</Text>
      <Row wrap>
        <Chip {...SEVERITIES[alert.severity]} />
        {alert.clearedUnseen && <Chip word="Cleared" />}
        <Text type="caption" tone="muted">
          {joinWithDots(...placeOf(alert))}
        </Text>
      </Row>
    </Panel>
  );
}

/** If the alert gets worse meanwhile, the sheet says so, and goes on to the new one only when asked. The note is kept. */
export function AcknowledgeSheet({ alert: opened, onClose }) {
  const [alert, setAlert] = useState(opened);
  const replacement = useLiveQuery(endpoints.alert, { id: alert.id }).data?.replacement;
  const form = useServerForm({
    schema: acknowledgeForm,
    values: { note: '' },
    endpoint: endpoints.acknowledge,
    id: alert.id,
    onSaved: onClose,
  });
  const [pastFailure, setPastFailure] = useState();
  const failure = form.failure === pastFailure ? undefined : form.failure;

  function moveOn() {
    setPastFailure(form.failure);
    setAlert(replacement);
  }

  if (replacement) {
    return (
      <Sheet title="This alert has changed" unsaved={form.unsaved} onClose={onClose}>
        <Notice
          icon="alert-octagon"
          message={`It is now ${replacement.severity}, and has not been acknowledged by you.`}
        />
        <Button kind="tinted" tone="red" title="Go on to the new alert" onPress={moveOn} />
        <AlertSummary alert={replacement} />
      </Sheet>
    );
  }

  return (
    <Sheet title="Acknowledge alert" unsaved={form.unsaved} onClose={onClose}>
      <AlertSummary alert={alert} />
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        hint="This tells others that you have seen it. An alert clears only when its cause ends."
        multiline
      />
      {failure?.status === 409 ? (
        <>
          <Notice icon="user-check" tone="blue" message={failure.message} />
          <Button title="Done" onPress={onClose} />
        </>
      ) : (
        <SubmitButton form={{ ...form, failure }} title="Acknowledge" />
      )}
    </Sheet>
  );
}
