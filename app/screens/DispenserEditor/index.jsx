import { useState } from 'react';
import { dispenserForm } from '../../../validation/forms';
import { ConfirmButton } from '../../components/forms/ConfirmButton';
import { TextField } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { FreshRecord } from '../../components/screen/FreshRecord';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../store/endpoints';
import { describePump } from '../../utils/words';
import { NozzleFields } from './NozzleFields';
import { PositionFields } from './PositionFields';

function DispenserForm({ title, site, dispenser: { id, name, pumpNumber, lat, lng, nozzles } }) {
  const [deleted, setDeleted] = useState(false);
  const form = useServerForm({
    schema: dispenserForm,
    values: { siteId: site.id, name, pumpNumber, lat, lng, nozzles },
    endpoint: endpoints.saveDispenser,
    id,
    edits: Boolean(id),
  });

  const remove = id && (
    <ConfirmButton
      title="Delete dispenser"
      icon="trash-2"
      tone="red"
      warning={`${describePump({ name, pumpNumber, siteName: site.name })} will be removed for good. Its alerts and outages stay in reports.`}
      endpoint={endpoints.deleteDispenser}
      body={{ id }}
      onDone={() => setDeleted(true)}
    />
  );

  return (
    <FormScreen title={title} form={form} footer={remove} gone={deleted}>
      <TextField form={form} name="name" label="Name" />
      <TextField
        form={form}
        name="pumpNumber"
        label="Pump number"
        hint={`The number that the gateway at ${site.name} sends, from 1 to 99.`}
        inputMode="numeric"
      />
      <NozzleFields form={form} currency={site.currency} />
      <PositionFields form={form} site={site} />
    </FormScreen>
  );
}

export function DispenserEditor({ route }) {
  const { id, site } = route.params;
  if (!id) return <DispenserForm title="New dispenser" site={site} dispenser={NEW_DISPENSER} />;
  return (
    <FreshRecord title="Edit dispenser" endpoint={endpoints.dispenser} args={{ id }}>
      {(dispenser) => <DispenserForm title="Edit dispenser" site={site} dispenser={dispenser} />}
    </FreshRecord>
  );
}
