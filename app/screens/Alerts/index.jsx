import { useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Row, Column } from '../../components/common/Layout';
import { Pill, Pills } from '../../components/common/Pills';
import { AcknowledgeSheet } from '../../components/forecourt/AcknowledgeSheet';
import { AlertRow } from '../../components/forecourt/AlertRow';
import { SiteFilter } from '../../components/forecourt/SiteFilter';
import { DetailScreen } from '../../components/screen/Screen';
import { LiveList } from '../../components/screen/Scroller';
import { useInfiniteList } from '../../hooks/useInfiniteList';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { filtersFrom, paramsFrom } from '../../navigation/filterParams';
import { endpoints } from '../../store/endpoints';

const STATES = { '': { word: 'All' }, open: { word: 'Open' }, acknowledged: { word: 'Acknowledged' } };

export function Alerts({ navigation: { setParams }, route }) {
  const navigateTo = useNavigateTo();
  const { site, state = '', severity } = filtersFrom(route.params);
  const live = useInfiniteList(endpoints.alerts, { siteId: site?.id, state: state || undefined, severity });
  const [acknowledging, setAcknowledging] = useState(null);
  const criticalOnly = severity === 'critical';

  return (
    <DetailScreen title="Alerts" live={live}>
      <LiveList
        live={live}
        header={
          <Column>
            <Row wrap>
              <SiteFilter value={site} onChange={(chosen) => setParams(paramsFrom({ site: chosen }))} />
              <Pill
                word="Critical only"
                role="checkbox"
                aria-checked={criticalOnly}
                chosen={criticalOnly}
                onPress={() => setParams({ severity: criticalOnly ? undefined : 'critical' })}
              />
            </Row>
            <Pills label="State" options={STATES} value={state} onChange={(chosen) => setParams({ state: chosen })} />
          </Column>
        }
        row={(alert) => <AlertRow alert={alert} onOpen={navigateTo.dispenser} onAcknowledge={setAcknowledging} />}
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
