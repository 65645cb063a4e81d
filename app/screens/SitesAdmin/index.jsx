import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { DetailScreen } from '../../components/screen/Screen';
import { SearchableList } from '../../components/screen/SearchableList';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { endpoints } from '../../store/endpoints';
import { joinWithDots } from '../../utils/words';

export function SitesAdmin({ navigation }) {
  const live = useLiveQuery(endpoints.sites, { includeArchived: true });
  return (
    <DetailScreen title="Sites Admin" live={live}>
      <SearchableList
        live={live}
        label="Search by name"
        textOf={(site) => site.name}
        header={<Button icon="plus" title="New site" onPress={() => navigation.navigate('SiteEditor', {})} />}
        row={({ id, name, timeZone, currency, archived }) => (
          <ListRow
            icon={archived ? 'archive' : 'map-pin'}
            tone={archived ? 'grey' : 'green'}
            title={name}
            subtitle={joinWithDots(timeZone, currency)}
            aside={archived && <Chip word="Archived" />}
            onPress={() => navigation.navigate('SiteDetail', { id })}
          />
        )}
        empty={<EmptyState icon="map-pin" title="No sites yet" advice="Create a site, then add its dispensers." />}
      />
    </DetailScreen>
  );
}
