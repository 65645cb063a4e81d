import { Image } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { signInForm } from '../../../validation/forms';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/forms/Field';
import { LoadFailure } from '../../components/screen/LoadFailure';
import { Scroller } from '../../components/screen/Scroller';
import { CORNER, GAP } from '../../constants/layout';
import { themedStyles } from '../../context/Appearance';
import { useServerForm } from '../../hooks/useServerForm';
import { endpoints } from '../../store/endpoints';

export function SignIn({ navigation, route: { params } }) {
  const styles = useStyles();
  const expired = useSelector((state) => state.session.expired);
  const form = useServerForm({
    schema: signInForm,
    values: { email: params?.email ?? '', password: '' },
    endpoint: endpoints.signIn,
  });
  const goTo = (screen) => () => navigation.navigate(screen, { email: form.getValues('email') });

  return (
    <SafeAreaView style={styles.page}>
      <Scroller contentStyle={styles.column}>
        <Column gap="tight" style={styles.welcome}>
          <Image source={require('../../../assets/icon.png')} alt="" style={styles.mark} />
          <Text type="title" align="center" role="heading" aria-level={1}>
            Fuel Pump Monitoring
          </Text>
          <Text tone="muted" align="center">
            Sign in to see your forecourt live.
          </Text>
        </Column>
        {expired && <Notice icon="clock" tone="amber" message="Your session has ended. Sign in again." />}
        {params?.passwordSet && (
          <Notice icon="check-circle" tone="green" message="Your password is set. Sign in with it." />
        )}
        <TextField form={form} name="email" label="Email" kind="email" />
        <TextField form={form} name="password" label="Password" kind="password" last />
        {form.failure && <LoadFailure error={form.failure} onRetry={form.submit} />}
        <Button title="Sign in" busy={form.busy} onPress={form.submit} />
        <Column>
          <Button kind="link" title="Forgot password?" onPress={goTo('ForgotPassword')} />
          <Button kind="link" title="I have a code" onPress={goTo('EnterCode')} />
        </Column>
      </Scroller>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flexGrow: 1, justifyContent: 'center', maxWidth: 440, paddingHorizontal: GAP.large },
  welcome: { alignItems: 'center', paddingVertical: GAP.gutter },
  mark: { width: 80, height: 80, marginBottom: GAP.gutter, borderRadius: CORNER.sheet },
}));
