import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { LoadingOrError } from '../../components/screen/LoadStates';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { endpoints } from '../../store/endpoints';

export function SiteDispensers({ site }) {
  const navigation = useNavigation();
  const live = useLiveQuery(endpoints.dispensers, { siteId: site.id });
  const edit = (id) => navigation.navigate('DispenserEditor', { id, siteId: site.id });
  if (!live.data) return <LoadingOrError live={live} />;

  return (
    <ListCard
      title="Dispensers"
      empty="No dispensers yet."
      footer={<Button icon="plus" title="Add dispenser" onPress={() => edit(undefined)} />}
    >
      {live.data.items.map(({ id, name, pumpNumber }) => (
        <ListRow key={id} icon="droplet" title={name} subtitle={`Pump number ${pumpNumber}`} onPress={() => edit(id)} />
      ))}
    </ListCard>
  );
}
