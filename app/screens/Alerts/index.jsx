import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { Column, Row } from '../../components/common/Layout';
import { Pill, Pills } from '../../components/common/Pills';
import { AcknowledgeSheet } from '../../components/forecourt/AcknowledgeSheet';
import { AlertRow } from '../../components/forecourt/AlertRow';
import { SiteFilter } from '../../components/forecourt/SiteFilter';
import { DetailScreen } from '../../components/screen/Screen';
import { LiveList } from '../../components/screen/Scroller';
import { useInfiniteList } from '../../hooks/useInfiniteList';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { useWhenSiteGoes } from '../../hooks/useWhenSiteGoes';
import { filtersFrom, paramsFrom } from '../../navigation/filterParams';
import { endpoints } from '../../store/endpoints';
import { knownAlerts } from '../../store/fallbacks';

const STATES = {
  '': { word: 'Current' },
  open: { word: 'Open' },
  acknowledged: { word: 'Acknowledged' },
  resolved: { word: 'Cleared' },
};

export function Alerts({ navigation, route }) {
  const navigateTo = useNavigateTo();
  const { site, state, severity, source, code, clearedUnseen } = filtersFrom(route.params);
  const live = useInfiniteList(
    endpoints.alerts,
    { siteId: site?.id, state, severity, source, code, clearedUnseen },
    { fallback: knownAlerts },
  );
  const [acknowledging, setAcknowledging] = useState(null);
  const filter = (changes) => navigation.setParams(paramsFrom(changes));
  const criticalOnly = severity === 'critical';
  useWhenSiteGoes(site, () => filter({ site: null }));

  return (
    <DetailScreen title="Alerts" live={live}>
      <LiveList
        live={live}
        header={
          <Column>
            <Row wrap style={styles.close}>
              <SiteFilter value={site} onChange={(chosen) => filter({ site: chosen })} />
              <Pill
                word="Critical only"
                role="checkbox"
                aria-checked={criticalOnly}
                chosen={criticalOnly}
                onPress={() => filter({ severity: !criticalOnly && 'critical' })}
              />
              {source && (
                <Pill
                  chosen
                  icon="x"
                  word="Noticed by the server"
                  onPress={() => filter({ source: null, code: null })}
                />
              )}
              {clearedUnseen && (
                <Pill
                  chosen
                  icon="x"
                  word="Unseen only"
                  onPress={() => filter({ clearedUnseen: null, state: 'resolved' })}
                />
              )}
            </Row>
            <Pills
              label="State"
              options={STATES}
              value={clearedUnseen ? 'resolved' : (state ?? '')}
              onChange={(chosen) => filter({ state: chosen, clearedUnseen: null })}
            />
          </Column>
        }
        row={(alert) => <AlertRow alert={alert} onOpen={navigateTo.subjectOf} onAcknowledge={setAcknowledging} />}
        empty={<EmptyState icon="bell" title="No alerts" advice="Alerts that fit the filters show here." />}
      />
      {acknowledging && <AcknowledgeSheet alert={acknowledging} onClose={() => setAcknowledging(null)} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ close: { columnGap: 6, rowGap: 0 } });
