import { passwordForm } from '../../../validation/forms';
import { Notice } from '../../components/common/Notice';
import { NewPasswordField, TextField } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../store/endpoints';

export function PasswordEditor() {
  const form = useServerForm({
    schema: passwordForm,
    values: { currentPassword: '', password: '' },
    endpoint: endpoints.changePassword,
  });
  return (
    <FormScreen
      title="Change password"
      form={form}
      action="Change password"
      result={
        <Notice
          icon="check-circle"
          tone="green"
          message="Your password is changed, and your other devices are signed out."
        />
      }
    >
      <TextField form={form} name="currentPassword" label="Current password" kind="password" />
      <NewPasswordField form={form} />
    </FormScreen>
  );
}
