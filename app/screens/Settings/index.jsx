import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { DetailScreen } from '../../components/screen/Screen';
import { Scroller } from '../../components/screen/Scroller';
import { ROLES } from '../../constants/labels';
import { useAccountRefresh } from '../../hooks/useAccountRefresh';
import { selectUser, signOut } from '../../store/session';
import { AppearanceCard } from './AppearanceCard';
import { SeverityToggles } from './SeverityToggles';

export function Settings({ navigation }) {
  useAccountRefresh();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const goTo = (screen) => () => navigation.navigate(screen);

  // The screen stays mounted while it slides away after a sign-out.
  if (!user) return null;

  return (
    <DetailScreen title="Settings">
      <Scroller>
        <AppearanceCard />
        <SeverityToggles saved={user.alertPrefs} />
        {user.role === 'admin' && (
          <ListCard title="Administration">
            <ListRow
              icon="map-pin"
              title="Sites Admin"
              subtitle="Sites, dispensers and gateway keys"
              onPress={goTo('SitesAdmin')}
            />
            <ListRow
              icon="users"
              title="Users Admin"
              subtitle="Invitations, roles and permissions"
              onPress={goTo('UsersAdmin')}
            />
            <ListRow icon="book-open" title="Audit Log" subtitle="Who did what, and when" onPress={goTo('AuditLog')} />
          </ListCard>
        )}
        <ListCard title="Account">
          <ListRow icon="user" title={user.email} subtitle={ROLES[user.role].word} />
          <ListRow icon="key" title="Change password" onPress={goTo('PasswordEditor')} />
        </ListCard>
        <Button kind="tinted" tone="red" icon="log-out" title="Sign out" onPress={() => dispatch(signOut())} />
      </Scroller>
    </DetailScreen>
  );
}
