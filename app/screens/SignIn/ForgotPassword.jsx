import { forgotForm } from '../../../inputs/forms';
import { TextField } from '../../components/common/Field';
import { DetailScreen } from '../../components/common/Screen';
import { Scroller } from '../../components/common/Scroller';
import { Submit } from '../../components/common/Submit';
import { Text } from '../../components/common/Text';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../services/endpoints';

export function ForgotPassword({ navigation, route }) {
  const form = useServerForm({
    schema: forgotForm,
    values: { email: route.params.email },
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
        <Submit form={form} title="Ask for a code" />
      </Scroller>
    </DetailScreen>
  );
}
