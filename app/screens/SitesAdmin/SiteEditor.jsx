import { siteForm } from '../../../validation/forms';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { CoordinateFields } from '../../components/forms/CoordinateFields';
import { TextField } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { FreshRecord } from '../../components/screen/FreshRecord';
import { ONCE, useLiveQuery } from '../../hooks/useLiveQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../store/endpoints';

const NEW_SITE = { name: '', timeZone: '', currency: '', lat: null, lng: null };

const zoneOption = (zone) => ({ id: zone, name: zone.replaceAll('_', ' ') });
const currencyOption = ({ code, name }) => ({ id: code, name: code, detail: name });

function SiteForm({ site: { id, name, timeZone, currency, lat, lng } }) {
  const choices = useLiveQuery(endpoints.siteOptions, {}, ONCE);
  const form = useServerForm({
    schema: siteForm,
    values: { name, timeZone, currency, lat, lng },
    endpoint: endpoints.saveSite,
    id,
    edits: Boolean(id),
  });

  return (
    <FormScreen title={id ? 'Edit site' : 'New site'} form={form}>
      <TextField form={form} name="name" label="Name" />
      <ChoiceField
        form={form}
        name="timeZone"
        label="Time zone"
        hint="It decides when the site’s day begins."
        live={choices}
        options={choices.data?.timeZones.map(zoneOption)}
      />
      <ChoiceField
        form={form}
        name="currency"
        label="Currency"
        hint="It can’t change once the site has sales."
        live={choices}
        options={choices.data?.currencies.map(currencyOption)}
      />
      <CoordinateFields form={form} />
    </FormScreen>
  );
}

export function SiteEditor({ route }) {
  const id = route.params?.id;
  if (!id) return <SiteForm site={NEW_SITE} />;
  return (
    <FreshRecord title="Edit site" endpoint={endpoints.site} args={{ id }}>
      {(site) => <SiteForm site={site} />}
    </FreshRecord>
  );
}
