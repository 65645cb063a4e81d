import { useState } from 'react';
import { AcknowledgeSheet } from '../../components/common/AcknowledgeSheet';
import { AlertRow } from '../../components/common/AlertRow';
import { Card } from '../../components/common/Card';
import { Facts } from '../../components/common/Facts';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { DetailScreen } from '../../components/common/Screen';
import { LiveScroller } from '../../components/common/Scroller';
import { Text } from '../../components/common/Text';
import { TransactionRow } from '../../components/common/TransactionRow';
import { useLive } from '../../hooks/useLive';
import { useOpen } from '../../hooks/useOpen';
import { endpoints } from '../../services/endpoints';
import { formatPosition, formatPrice } from '../../utils/figures';
import { Condition } from './Condition';
import { LockControl } from './LockControl';

export function DispenserDetail({ route }) {
  const open = useOpen();
  const live = useLive(endpoints.dispenser, { id: route.params.id });
  const [acknowledging, setAcknowledging] = useState(null);

  return (
    <DetailScreen title={live.data?.name ?? 'Dispenser'} live={live}>
      <LiveScroller live={live}>
        {(dispenser) => (
          <>
            <Card testID="condition">
              <Condition dispenser={dispenser} />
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
                <TransactionRow key={sale.id} sale={sale} onOpen={open.transaction} />
              ))}
            </ListCard>
            <Card title="Equipment">
              <Facts
                of={{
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
