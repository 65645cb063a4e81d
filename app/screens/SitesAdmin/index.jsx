import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { DetailScreen } from '../../components/common/Screen';
import { LiveList } from '../../components/common/Scroller';
import { useLive } from '../../hooks/useLive';
import { endpoints } from '../../services/endpoints';
import { dotted } from '../../utils/words';

export function SitesAdmin({ navigation }) {
  const live = useLive(endpoints.sites, { includeArchived: true });
  return (
    <DetailScreen title="Sites Admin" live={live}>
      <LiveList
        live={live}
        header={<Button icon="plus" title="New site" onPress={() => navigation.navigate('SiteEditor', {})} />}
        row={({ id, name, timeZone, currency, archived }) => (
          <ListRow
            icon={archived ? 'archive' : 'map-pin'}
            tone={archived ? 'grey' : 'green'}
            title={name}
            subtitle={dotted(timeZone, currency)}
            aside={archived && <Chip word="Archived" />}
            onPress={() => navigation.navigate('SiteDetail', { id })}
          />
        )}
        empty={<EmptyState icon="map-pin" title="No sites yet" advice="Create a site, then add its dispensers." />}
      />
    </DetailScreen>
  );
}
