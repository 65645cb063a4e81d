import { useState } from 'react';
import { AcknowledgeSheet } from '../../components/common/AcknowledgeSheet';
import { AlertRow } from '../../components/common/AlertRow';
import { EmptyState } from '../../components/common/EmptyState';
import { SiteFilter } from '../../components/common/Filter';
import { Across, Down } from '../../components/common/Layout';
import { Pill, Pills } from '../../components/common/Pills';
import { DetailScreen } from '../../components/common/Screen';
import { LiveList } from '../../components/common/Scroller';
import { useGrowingList } from '../../hooks/useGrowingList';
import { useOpen } from '../../hooks/useOpen';
import { endpoints } from '../../services/endpoints';

const STATES = { '': { word: 'All' }, open: { word: 'Open' }, acknowledged: { word: 'Acknowledged' } };

export function Alerts({ navigation: { setParams }, route }) {
  const open = useOpen();
  const { site, state = '', severity } = route.params;
  const live = useGrowingList(endpoints.alerts, { siteId: site?.id, state: state || undefined, severity });
  const [acknowledging, setAcknowledging] = useState(null);
  const criticalOnly = severity === 'critical';

  return (
    <DetailScreen title="Alerts" live={live}>
      <LiveList
        live={live}
        header={
          <Down>
            <Across wrap>
              <SiteFilter value={site} onChange={(chosen) => setParams({ site: chosen })} />
              <Pill
                word="Critical only"
                role="checkbox"
                aria-checked={criticalOnly}
                chosen={criticalOnly}
                onPress={() => setParams({ severity: criticalOnly ? undefined : 'critical' })}
              />
            </Across>
            <Pills label="State" options={STATES} value={state} onChange={(chosen) => setParams({ state: chosen })} />
          </Down>
        }
        row={(alert) => <AlertRow alert={alert} onOpen={open.dispenser} onAcknowledge={setAcknowledging} />}
        empty={
          <EmptyState
            icon="bell"
            title="No alerts"
            advice="Alerts that fit the filters show here until the site clears them."
          />
        }
      />
      {acknowledging && <AcknowledgeSheet alert={acknowledging} onClose={() => setAcknowledging(null)} />}
    </DetailScreen>
  );
}
