import { useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Row } from '../../components/common/Layout';
import { Pills } from '../../components/common/Pills';
import { DispenserRow } from '../../components/forecourt/DispenserRow';
import { SiteFilter } from '../../components/forecourt/SiteFilter';
import { SearchBox } from '../../components/forms/InputBox';
import { TabScreen } from '../../components/screen/Screen';
import { LiveList } from '../../components/screen/Scroller';
import { STATUSES } from '../../constants/labels';
import { useDebounced } from '../../hooks/useDebounced';
import { useInfiniteList } from '../../hooks/useInfiniteList';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { filtersFrom } from '../../navigation/filterParams';
import { endpoints } from '../../store/endpoints';
import { pluralize } from '../../utils/figures';

const TYPING_PAUSE_MS = 250;
const STATUS_CHOICES = { '': { word: 'All' }, ...STATUSES };

function FilteredDispensers({ initial }) {
  const navigateTo = useNavigateTo();
  const [status, setStatus] = useState(initial?.status ?? '');
  const [site, setSite] = useState(initial?.site);
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const live = useInfiniteList(endpoints.dispensers, {
    status: status || undefined,
    siteId: site?.id,
    search: search || undefined,
  });

  return (
    <TabScreen
      title="Dispensers"
      subtitle={live.data ? pluralize(live.data.total, 'dispenser') : 'Live status'}
      live={live}
      filters={
        <Row>
          <SiteFilter value={site} onChange={setSite} />
        </Row>
      }
    >
      <LiveList
        live={live}
        header={
          <>
            <SearchBox label="Search by name" maxLength={40} value={typed} onChangeText={setTyped} />
            <Pills label="Status" options={STATUS_CHOICES} value={status} onChange={setStatus} />
          </>
        }
        row={(dispenser) => <DispenserRow dispenser={dispenser} onOpen={navigateTo.dispenser} />}
        empty={
          status || search ? (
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
export function Dispensers({ route: { params } }) {
  return <FilteredDispensers key={params?.visit} initial={filtersFrom(params)} />;
}
