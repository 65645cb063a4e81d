import { useState } from 'react';
import { Image } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Column } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { Text } from '../../components/common/Text';
import { Scroller } from '../../components/screen/Scroller';
import { CORNER, GAP } from '../../constants/layout';
import { themedStyles } from '../../context/Appearance';
import { builtInOrigin } from '../../services/serverAddress';
import { selectServerOrigin } from '../../store/credentials';
import { CredentialsForm } from './CredentialsForm';
import { ServerForm } from './ServerForm';

export function SignIn({ route: { params } }) {
  const styles = useStyles();
  const origin = useSelector(selectServerOrigin);
  const [changingServer, setChangingServer] = useState(false);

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
        {changingServer || !origin ? (
          <ServerForm origin={origin} onDone={() => setChangingServer(false)} />
        ) : (
          <>
            <CredentialsForm {...params} />
            {!builtInOrigin() && (
              <ListRow
                icon="server"
                tone="grey"
                title="Change server"
                subtitle={origin}
                onPress={() => setChangingServer(true)}
              />
            )}
          </>
        )}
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
