import { useController, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { userForm } from '../../../validation/forms';
import { siteOption } from '../../components/forecourt/SiteFilter';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { PillsField, TextField } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { FreshRecord } from '../../components/screen/FreshRecord';
import { ROLES } from '../../constants/labels';
import { ONCE, useLiveQuery } from '../../hooks/useLiveQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../store/endpoints';
import { selectUser } from '../../store/session';
import { AccessCard, Code } from './AccessCard';

const NEW_USER = { email: '', role: 'operator', siteIds: [], canControl: false };

const SELF_DEMOTION = {
  title: 'Make yourself an operator?',
  warning:
    'You will lose Sites Admin, Users Admin and the Audit Log at once. Only another administrator can give them back.',
};

function OperatorFields({ form }) {
  const sites = useLiveQuery(endpoints.sites, { includeArchived: true }, ONCE);
  const { field: canControl } = useController({ control: form.control, name: 'canControl' });
  return (
    <>
      <ChoiceField
        form={form}
        name="siteIds"
        label="Sites"
        hint="An operator needs at least one site to sign in."
        live={sites}
        options={sites.data?.items.map(siteOption)}
      />
      <SwitchRow
        label="Can lock and unlock"
        hint="Dispensers at their own sites only."
        value={canControl.value}
        onValueChange={canControl.onChange}
      />
    </>
  );
}

function UserForm({ title, user }) {
  const { id, email, role, siteIds, canControl } = user;
  const form = useServerForm({
    schema: userForm,
    values: { email, role, siteIds, canControl },
    endpoint: endpoints.saveUser,
    id,
    edits: Boolean(id),
  });
  const isOperator = useWatch({ control: form.control, name: 'role' }) === 'operator';
  const isSelf = useSelector(selectUser)?.id === id;
  const invitation = !id && form.saved && (
    <Code label="Invitation code" issued={form.saved.data} email={form.saved.data.user.email} />
  );

  return (
    <FormScreen
      title={title}
      form={form}
      action={id ? 'Save' : 'Invite'}
      result={invitation}
      confirmation={isSelf && isOperator && SELF_DEMOTION}
      footer={id && <AccessCard user={user} />}
    >
      <TextField form={form} name="email" label="Email" kind="email" autoComplete="off" />
      <PillsField form={form} name="role" label="Role" options={ROLES} />
      {isOperator && <OperatorFields form={form} />}
    </FormScreen>
  );
}

export function UserEditor({ route }) {
  const id = route.params?.id;
  if (!id) return <UserForm title="Invite user" user={NEW_USER} />;
  return (
    <FreshRecord title="Edit user" endpoint={endpoints.users} args={{}}>
      {({ items }) => <UserForm title="Edit user" user={items.find((user) => user.id === id)} />}
    </FreshRecord>
  );
}
