import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { Across } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { DetailScreen } from '../../components/common/Screen';
import { LiveList } from '../../components/common/Scroller';
import { ROLES } from '../../constants/vocabulary';
import { useLive } from '../../hooks/useLive';
import { endpoints } from '../../services/endpoints';
import { countOf } from '../../utils/figures';
import { dotted } from '../../utils/words';

const reachOf = ({ role, siteIds, canControl }) =>
  role === 'admin' ? 'all sites' : dotted(countOf(siteIds.length, 'site'), canControl && 'can lock');

export function UsersAdmin({ navigation }) {
  const live = useLive(endpoints.users, {});
  return (
    <DetailScreen title="Users Admin" live={live}>
      <LiveList
        live={live}
        header={<Button icon="user-plus" title="Invite user" onPress={() => navigation.navigate('UserEditor', {})} />}
        row={(user) => (
          <ListRow
            testID="user-row"
            icon="user"
            tone={user.disabled ? 'grey' : 'green'}
            title={user.email}
            subtitle={dotted(ROLES[user.role].word, reachOf(user))}
            onPress={() => navigation.navigate('UserEditor', { id: user.id })}
          >
            <Across wrap gap="tight">
              {user.disabled && <Chip word="Disabled" />}
              {user.invited && <Chip tone="blue" word="Invited" />}
              {user.resetRequestedAt && <Chip tone="amber" icon="key" word="Asked for a reset code" />}
            </Across>
          </ListRow>
        )}
      />
    </DetailScreen>
  );
}
