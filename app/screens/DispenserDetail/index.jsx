import { useState } from 'react';
import { Card } from '../../components/common/Card';
import { KeyValueList } from '../../components/common/KeyValueList';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Text } from '../../components/common/Text';
import { AcknowledgeSheet } from '../../components/forecourt/AcknowledgeSheet';
import { AlertRow } from '../../components/forecourt/AlertRow';
import { TransactionRow } from '../../components/forecourt/TransactionRow';
import { DetailScreen } from '../../components/screen/Screen';
import { LiveScroller } from '../../components/screen/Scroller';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { endpoints } from '../../store/endpoints';
import { formatPosition, formatPrice } from '../../utils/figures';
import { DispenserStatus } from './DispenserStatus';
import { LockControl } from './LockControl';

export function DispenserDetail({ route }) {
  const navigateTo = useNavigateTo();
  const live = useLiveQuery(endpoints.dispenser, { id: route.params.id });
  const [acknowledging, setAcknowledging] = useState(null);

  return (
    <DetailScreen title={live.data?.name ?? 'Dispenser'} live={live}>
      <LiveScroller live={live}>
        {(dispenser) => (
          <>
            <Card testID="condition">
              <DispenserStatus dispenser={dispenser} />
              <LockControl dispenser={dispenser} offline={live.offline} />
            </Card>
            <ListCard title="Alerts" empty="No open alerts.">
              {dispenser.alerts.map((alert) => (
                <AlertRow key={alert.id} alert={alert} onAcknowledge={setAcknowledging} />
              ))}
            </ListCard>
            <ListCard title="Nozzles" empty="No nozzles are set up.">
              {dispenser.nozzles.map(({ id, number, grade, unitPrice }) => (
                <ListRow
                  key={id}
                  title={grade}
                  subtitle={`Nozzle ${number}`}
                  aside={<Text type="medium">{formatPrice(unitPrice, dispenser.currency)}</Text>}
                />
              ))}
            </ListCard>
            <ListCard title="Last transactions" empty="No sales yet.">
              {dispenser.transactions.map((sale) => (
                <TransactionRow key={sale.id} sale={sale} onOpen={navigateTo.transaction} />
              ))}
            </ListCard>
            <Card title="Equipment">
              <KeyValueList
                values={{
                  'Pump number': dispenser.pumpNumber,
                  Position: formatPosition(dispenser),
                  Firmware: dispenser.firmware,
                }}
              />
            </Card>
          </>
        )}
      </LiveScroller>
      {acknowledging && <AcknowledgeSheet alert={acknowledging} onClose={() => setAcknowledging(null)} />}
    </DetailScreen>
  );
}
