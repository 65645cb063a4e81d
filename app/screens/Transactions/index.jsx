import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { TransactionRow } from '../../components/forecourt/TransactionRow';
import { Pager } from '../../components/screen/Pager';
import { TabScreen } from '../../components/screen/Screen';
import { LiveList } from '../../components/screen/Scroller';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { endpoints } from '../../store/endpoints';
import { pluralize } from '../../utils/figures';
import { SaleFilters } from './SaleFilters';

// With no cursors, the first page follows new sales. Paging holds one reading: a cursor for each page up to this one.
const LATEST = [];

export function Transactions() {
  const navigateTo = useNavigateTo();
  const [filters, setFilters] = useState({});
  const [cursors, setCursors] = useState(LATEST);
  const { site, dispenser, grade, days } = filters;
  const page = cursors.length || 1;

  const live = useLiveQuery(
    endpoints.transactions,
    cursors === LATEST
      ? { siteId: site?.id, dispenserId: dispenser?.id, grade: grade?.id, ...days }
      : { cursor: cursors.at(-1) },
  );

  function turnTo(next) {
    setCursors(
      next < page ? cursors.slice(0, next) : [...cursors.slice(0, -1), live.data.pageCursor, live.data.cursor],
    );
  }

  function filter(changes) {
    setFilters({ ...filters, ...changes });
    setCursors(LATEST);
  }

  return (
    <TabScreen
      title="Transactions"
      subtitle={live.data ? `${pluralize(live.data.total, 'sale')}, newest first` : 'Newest first'}
      live={live}
      filters={<SaleFilters filters={filters} onChange={filter} />}
    >
      <LiveList
        key={page}
        live={live}
        header={
          cursors === LATEST ? null : (
            <Button
              kind="tinted"
              icon="refresh-cw"
              title="Back to the latest sales"
              onPress={() => setCursors(LATEST)}
            />
          )
        }
        row={(sale) => <TransactionRow sale={sale} onOpen={navigateTo.transaction} />}
        empty={
          <EmptyState
            icon="list"
            title="No transactions"
            advice="Sales that fit the filters show here as the pumps report them."
          />
        }
        footer={<Pager page={page} total={live.data?.total} onChange={turnTo} />}
      />
    </TabScreen>
  );
}
