import { passwordForm } from '../../../inputs/forms';
import { NewPasswordField, TextField } from '../../components/common/Field';
import { FormScreen } from '../../components/common/FormScreen';
import { Notice } from '../../components/common/Notice';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../services/endpoints';

export function OwnPassword() {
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
