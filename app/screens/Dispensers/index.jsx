import { useState } from 'react';
import { DispenserRow } from '../../components/common/DispenserRow';
import { EmptyState } from '../../components/common/EmptyState';
import { SiteFilter } from '../../components/common/Filter';
import { SearchBox } from '../../components/common/InputBox';
import { Across } from '../../components/common/Layout';
import { Pills } from '../../components/common/Pills';
import { TabScreen } from '../../components/common/Screen';
import { LiveList } from '../../components/common/Scroller';
import { STATUSES } from '../../constants/vocabulary';
import { useGrowingList } from '../../hooks/useGrowingList';
import { useOpen } from '../../hooks/useOpen';
import { useSettled } from '../../hooks/useSettled';
import { endpoints } from '../../services/endpoints';
import { countOf } from '../../utils/figures';

const TYPING_PAUSE_MS = 250;
const STATUS_CHOICES = { '': { word: 'All' }, ...STATUSES };

function FilteredDispensers({ initial }) {
  const open = useOpen();
  const [status, setStatus] = useState(initial?.status ?? '');
  const [site, setSite] = useState(initial?.site);
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const live = useGrowingList(endpoints.dispensers, {
    status: status || undefined,
    siteId: site?.id,
    search: search || undefined,
  });

  return (
    <TabScreen
      title="Dispensers"
      subtitle={live.data ? countOf(live.data.total, 'dispenser') : 'Live status'}
      live={live}
      filters={
        <Across>
          <SiteFilter value={site} onChange={setSite} />
        </Across>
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
        row={(dispenser) => <DispenserRow dispenser={dispenser} onOpen={open.dispenser} />}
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
  return <FilteredDispensers key={params?.visit} initial={params} />;
}
