import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { signInForm } from '../../../validation/forms';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { TextField } from '../../components/forms/Field';
import { LoadFailure } from '../../components/screen/LoadFailure';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../store/endpoints';

/** Why the user is here, until they try to sign in. Only one message shows at a time. */
function Greeting({ passwordSet }) {
  const expired = useSelector((state) => state.session.expired);
  if (passwordSet) return <Notice icon="check-circle" tone="green" message="Your password is set. Sign in with it." />;
  return expired ? <Notice icon="clock" tone="amber" message="Your session has ended. Sign in again." /> : null;
}

export function CredentialsForm({ email = '', passwordSet }) {
  const navigation = useNavigation();
  const form = useServerForm({ schema: signInForm, values: { email, password: '' }, endpoint: endpoints.signIn });
  const goTo = (screen) => () => navigation.navigate(screen, { email: form.getValues('email') });
  return (
    <>
      {!form.attempted && <Greeting passwordSet={passwordSet} />}
      <TextField form={form} name="email" label="Email" kind="email" />
      <TextField form={form} name="password" label="Password" kind="password" last />
      {form.failure && <LoadFailure error={form.failure} onRetry={form.submit} />}
      <Button title="Sign in" busy={form.busy} onPress={form.submit} />
      <Column>
        <Button kind="link" title="Forgot password?" onPress={goTo('ForgotPassword')} />
        <Button kind="link" title="I have a code" onPress={goTo('EnterCode')} />
      </Column>
    </>
  );
}
