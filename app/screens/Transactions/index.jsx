import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { TransactionRow } from '../../components/forecourt/TransactionRow';
import { Pager } from '../../components/screen/Pager';
import { TabScreen } from '../../components/screen/Screen';
import { LiveList } from '../../components/screen/Scroller';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { filtersFrom, paramsFrom } from '../../navigation/filterParams';
import { formatNumber, pluralize } from '../../utils/figures';
import { joinWithCommas } from '../../utils/words';
import { SaleFilters } from './SaleFilters';
import { useSalePages } from './useSalePages';

function countInWords({ total, voided }) {
  const counted = total - voided;
  return joinWithCommas(
    (counted > 0 || !voided) && pluralize(counted, 'sale'),
    voided && `${formatNumber(voided)} voided`,
    'newest first',
  );
}

export function Transactions({ navigation, route: { params } }) {
  const navigateTo = useNavigateTo();
  const { siteName, dispenserName, ...asked } = params ?? {};
  const { live, page, listKey, isLatest, showLatest, turnTo, onScroll } = useSalePages(asked);

  return (
    <TabScreen
      title="Transactions"
      subtitle={live.data ? countInWords(live.data) : 'Newest first'}
      live={live}
      filters={
        <SaleFilters filters={filtersFrom(params)} onChange={(changes) => navigation.setParams(paramsFrom(changes))} />
      }
    >
      <LiveList
        key={listKey}
        testID="transactions"
        live={live}
        onScroll={onScroll}
        header={
          isLatest ? null : (
            <Button kind="tinted" icon="refresh-cw" title="Back to the latest sales" onPress={showLatest} />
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
