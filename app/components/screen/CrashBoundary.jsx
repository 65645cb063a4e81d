import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { repliesDropped } from '../../store/lastReplies';
import { selectUser, signOut } from '../../store/session';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Scroller } from './Scroller';

function Crashed({ resetErrorBoundary }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  return (
    <Scroller contentStyle={styles.centred}>
      <EmptyState
        icon="alert-triangle"
        tone="red"
        title="Couldn't show this screen"
        advice="If a retry doesn't help, ask your administrator whether the app or the server needs an update."
      />
      <Button icon="refresh-cw" title="Retry" onPress={resetErrorBoundary} />
      {navigation.canGoBack() && <Button kind="tinted" title="Back" onPress={navigation.goBack} />}
      {user && <Button kind="link" title="Sign out" onPress={() => dispatch(signOut())} />}
    </Scroller>
  );
}

/** A stored reply is the likeliest cause of a crash, so all are dropped, and the first retry is made unasked. */
function CrashBoundary({ children }) {
  const dispatch = useDispatch();
  const [hasCrashed, setHasCrashed] = useState(false);

  function recover() {
    dispatch(repliesDropped());
    setHasCrashed(true);
  }

  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={recover} resetKeys={[hasCrashed]}>
      {children}
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`, with which a screen that throws takes no other screen with it. */
export const withCrashBoundary = ({ children }) => <CrashBoundary>{children}</CrashBoundary>;

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center', maxWidth: 440 } });
