import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { selectIsAdmin } from '../../store/session';
import { pluralize } from '../../utils/figures';

export function NoDispensers({ refused }) {
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  return (
    <Card>
      <EmptyState
        icon="droplet"
        tone="green"
        title="No dispensers yet"
        advice={
          isAdmin
            ? 'Add a site and its dispensers, then connect its gateway.'
            : 'They will show here once your administrator adds them.'
        }
      >
        {refused > 0 && <Chip icon="x-circle" tone="amber" word={pluralize(refused, 'refused sale')} />}
      </EmptyState>
      {isAdmin && <Button title="Open Sites Admin" onPress={() => navigation.navigate('SitesAdmin')} />}
    </Card>
  );
}
