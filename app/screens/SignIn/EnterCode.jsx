import { redeemForm } from '../../../validation/forms';
import { Notice } from '../../components/common/Notice';
import { NewPasswordField, TextField } from '../../components/forms/Field';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { DetailScreen } from '../../components/screen/Screen';
import { Scroller } from '../../components/screen/Scroller';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../store/endpoints';

export function EnterCode({ navigation, route: { params = {} } }) {
  const form = useServerForm({
    schema: redeemForm,
    values: { email: params.email ?? '', code: '', password: '' },
    endpoint: endpoints.redeemCode,
    onSaved: (_, { email }) => navigation.reset({ routes: [{ name: 'SignIn', params: { email, passwordSet: true } }] }),
  });
  return (
    <DetailScreen title="Enter your code">
      <Scroller>
        {params.asked && (
          <Notice
            icon="info"
            tone="blue"
            message="If that address has an account, your administrator can now see the request. Ask them for your code."
          />
        )}
        <TextField form={form} name="email" label="Email" kind="email" />
        <TextField
          form={form}
          name="code"
          label="Code"
          hint="The invitation or reset code from your administrator."
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="one-time-code"
        />
        <NewPasswordField form={form} />
        <SubmitButton form={form} title="Set password" />
      </Scroller>
    </DetailScreen>
  );
}
