import { useState } from 'react';
import { Card } from '../../components/common/Card';
import { KeyValueList } from '../../components/common/KeyValueList';
import { ListCard } from '../../components/common/ListCard';
import { AcknowledgeSheet } from '../../components/forecourt/AcknowledgeSheet';
import { AlertRow } from '../../components/forecourt/AlertRow';
import { TransactionRow } from '../../components/forecourt/TransactionRow';
import { RestNotOnPhone } from '../../components/screen/LoadStates';
import { DetailScreen } from '../../components/screen/Screen';
import { LiveScroller } from '../../components/screen/Scroller';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { endpoints } from '../../store/endpoints';
import { knownDispenser } from '../../store/fallbacks';
import { formatPosition } from '../../utils/figures';
import { DispenserStatus } from './DispenserStatus';
import { LockControl } from './LockControl';
import { NozzleRow } from './NozzleRow';

function Records({ dispenser }) {
  const navigateTo = useNavigateTo();
  return (
    <>
      <ListCard title="Nozzles" empty="No nozzles are set up.">
        {dispenser.nozzles.map((nozzle) => (
          <NozzleRow key={nozzle.id} nozzle={nozzle} currency={dispenser.currency} />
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
  );
}

export function DispenserDetail({ route }) {
  const live = useLiveQuery(endpoints.dispenser, { id: route.params.id }, { fallback: knownDispenser });
  const [acknowledging, setAcknowledging] = useState(null);

  return (
    <DetailScreen title={live.data?.name ?? 'Dispenser'} live={live}>
      <LiveScroller live={live}>
        {(dispenser) => (
          <>
            {dispenser.status && (
              <Card testID="condition">
                <DispenserStatus dispenser={dispenser} />
                <LockControl dispenser={dispenser} live={live} />
              </Card>
            )}
            <ListCard title="Alerts" empty={dispenser.partial ? 'None is known on this phone.' : 'No open alerts.'}>
              {dispenser.alerts.map((alert) => (
                <AlertRow key={alert.id} alert={alert} onAcknowledge={setAcknowledging} />
              ))}
            </ListCard>
            {dispenser.partial ? <RestNotOnPhone live={live} /> : <Records dispenser={dispenser} />}
          </>
        )}
      </LiveScroller>
      {acknowledging && <AcknowledgeSheet alert={acknowledging} onClose={() => setAcknowledging(null)} />}
    </DetailScreen>
  );
}
