import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { Row } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { DetailScreen } from '../../components/screen/Screen';
import { SearchableList } from '../../components/screen/SearchableList';
import { ROLES } from '../../constants/labels';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { endpoints } from '../../store/endpoints';
import { pluralize } from '../../utils/figures';
import { joinWithDots } from '../../utils/words';

const reachOf = ({ role, siteIds, canControl }) =>
  role === 'admin' ? 'all sites' : joinWithDots(pluralize(siteIds.length, 'site'), canControl && 'can lock');

export function UsersAdmin({ navigation }) {
  const live = useLiveQuery(endpoints.users, {});
  return (
    <DetailScreen title="Users Admin" live={live}>
      <SearchableList
        live={live}
        label="Search by email"
        textOf={(user) => user.email}
        header={<Button icon="user-plus" title="Invite user" onPress={() => navigation.navigate('UserEditor', {})} />}
        row={(user) => (
          <ListRow
            testID="user-row"
            icon="user"
            tone={user.disabled ? 'grey' : 'green'}
            title={user.email}
            subtitle={joinWithDots(ROLES[user.role].word, reachOf(user))}
            onPress={() => navigation.navigate('UserEditor', { id: user.id })}
          >
            <Row wrap gap="tight">
              {user.disabled && <Chip word="Disabled" />}
              {user.invited && <Chip tone="blue" word="Invited" />}
              {user.resetRequestedAt && <Chip tone="amber" icon="key" word="Asked for a reset code" />}
            </Row>
          </ListRow>
        )}
      />
    </DetailScreen>
  );
}
