import { forgotForm } from '../../../validation/forms';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/forms/Field';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { DetailScreen } from '../../components/screen/Screen';
import { Scroller } from '../../components/screen/Scroller';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../store/endpoints';

export function ForgotPassword({ navigation, route }) {
  const form = useServerForm({
    schema: forgotForm,
    values: { email: route.params?.email ?? '' },
    endpoint: endpoints.forgotPassword,
    onSaved: (_, { email }) => navigation.replace('EnterCode', { email, asked: true }),
  });
  return (
    <DetailScreen title="Forgot password">
      <Scroller>
        <Text tone="muted">
          Your administrator will see your request and can give you a code to set a new password. No email is sent.
        </Text>
        <TextField form={form} name="email" label="Email" kind="email" last />
        <SubmitButton form={form} title="Ask for a code" />
      </Scroller>
    </DetailScreen>
  );
}
