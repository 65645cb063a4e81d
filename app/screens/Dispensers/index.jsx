import { useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Row } from '../../components/common/Layout';
import { Pill, Pills } from '../../components/common/Pills';
import { DispenserRow } from '../../components/forecourt/DispenserRow';
import { SiteFilter } from '../../components/forecourt/SiteFilter';
import { SearchBox } from '../../components/forms/InputBox';
import { TabScreen } from '../../components/screen/Screen';
import { LiveList } from '../../components/screen/Scroller';
import { STATUSES } from '../../constants/labels';
import { useDebounced } from '../../hooks/useDebounced';
import { useInfiniteList } from '../../hooks/useInfiniteList';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { useWhenSiteGoes } from '../../hooks/useWhenSiteGoes';
import { filtersFrom, paramsFrom } from '../../navigation/filterParams';
import { endpoints } from '../../store/endpoints';
import { knownDispensers } from '../../store/fallbacks';
import { pluralize } from '../../utils/figures';

const TYPING_PAUSE_MS = 250;
const STATUS_CHOICES = { '': { word: 'All' }, ...STATUSES };

function FilteredDispensers({ filters: { site, status = '', longOffline }, onFilter }) {
  const navigateTo = useNavigateTo();
  const setSite = (chosen) => onFilter({ site: chosen });
  useWhenSiteGoes(site, () => setSite(null));
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const live = useInfiniteList(
    endpoints.dispensers,
    {
      status: status || undefined,
      siteId: site?.id,
      search: search || undefined,
      longOffline,
    },
    { fallback: knownDispensers },
  );

  return (
    <TabScreen
      title="Dispensers"
      subtitle={live.data ? pluralize(live.data.total, 'dispenser') : 'Live status'}
      live={live}
      filters={
        <Row>
          <SiteFilter value={site} onChange={setSite} />
          {longOffline && (
            <Pill chosen icon="x" word="Offline over 5 min" onPress={() => onFilter({ longOffline: null })} />
          )}
        </Row>
      }
    >
      <LiveList
        live={live}
        header={
          <>
            <SearchBox label="Search by name" maxLength={40} value={typed} onChangeText={setTyped} />
            <Pills
              label="Status"
              options={STATUS_CHOICES}
              value={status}
              onChange={(chosen) => onFilter({ status: chosen, longOffline: null })}
            />
          </>
        }
        row={(dispenser) => <DispenserRow dispenser={dispenser} onOpen={navigateTo.dispenser} />}
        empty={
          status || search || longOffline ? (
            <EmptyState icon="search" title="No dispensers match" advice="Try another status, site or name." />
          ) : (
            <EmptyState icon="droplet" title="No dispensers yet" advice="An administrator adds them in Sites Admin." />
          )
        }
      />
    </TabScreen>
  );
}

/** Each arrival from the Dashboard starts afresh with its filters, so that the list's total equals the tile. */
export function Dispensers({ navigation, route: { params } }) {
  return (
    <FilteredDispensers
      key={params?.visit}
      filters={filtersFrom(params)}
      onFilter={(changes) => navigation.setParams(paramsFrom(changes))}
    />
  );
}
