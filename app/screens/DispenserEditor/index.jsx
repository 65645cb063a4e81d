import { useState } from 'react';
import { dispenserForm } from '../../../validation/forms';
import { ConfirmButton } from '../../components/forms/ConfirmButton';
import { TextField } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { FreshRecord } from '../../components/screen/FreshRecord';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../store/endpoints';
import { describePump } from '../../utils/words';
import { dispenserAfter } from './dispenserAfter';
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

function NextDispenser({ title, site, last }) {
  if (!last) return <DispenserForm {...{ title, site }} dispenser={dispenserAfter(null)} />;
  return (
    <FreshRecord title={title} endpoint={endpoints.dispenser} args={{ id: last.id }}>
      {(dispenser) => <DispenserForm {...{ title, site }} dispenser={dispenserAfter(dispenser)} />}
    </FreshRecord>
  );
}

export function DispenserEditor({ route }) {
  const { id, siteId } = route.params;
  const title = id ? 'Edit dispenser' : 'New dispenser';

  function formAt(site) {
    return id ? (
      <FreshRecord title={title} endpoint={endpoints.dispenser} args={{ id }}>
        {(dispenser) => <DispenserForm {...{ title, site, dispenser }} />}
      </FreshRecord>
    ) : (
      <FreshRecord title={title} endpoint={endpoints.dispensers} args={{ siteId }}>
        {({ items }) => <NextDispenser {...{ title, site }} last={items.at(-1)} />}
      </FreshRecord>
    );
  }

  return (
    <FreshRecord title={title} endpoint={endpoints.site} args={{ id: siteId }}>
      {formAt}
    </FreshRecord>
  );
}
