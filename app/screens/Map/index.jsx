import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Row, Column } from '../../components/common/Layout';
import { RoundButton } from '../../components/common/RoundButton';
import { DispenserRow } from '../../components/forecourt/DispenserRow';
import { PinMap } from '../../components/forecourt/PinMap';
import { SiteFilter } from '../../components/forecourt/SiteFilter';
import { LoadingOrError } from '../../components/screen/LoadStates';
import { TabScreen } from '../../components/screen/Screen';
import { Scroller } from '../../components/screen/Scroller';
import { GAP } from '../../constants/layout';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { endpoints } from '../../store/endpoints';
import { regionAround } from '../../utils/geo';
import { NoLocation } from './NoLocation';
import { dispenserPin, sitePin } from './pins';

/** One cluster for each site or, once a `site` is chosen, a pin for each of its dispensers. */
function MapLevel({ site, onSiteChange }) {
  const navigateTo = useNavigateTo();
  const live = useLiveQuery(
    site ? endpoints.dispensers : endpoints.map,
    site ? { siteId: site.id, located: true } : {},
  );
  const pins = useMemo(() => live.data?.items.map(site ? dispenserPin : sitePin) ?? [], [live.data, site]);
  const region = useMemo(() => regionAround(pins), [pins]);
  const [tapped, setTapped] = useState(null);
  const dispenser = live.data?.items.find(({ id }) => id === tapped?.id);

  return (
    <TabScreen
      title="Map"
      subtitle={site ? 'Tap a dispenser' : 'Tap a site to see its dispensers'}
      live={live}
      actions={site && <RoundButton icon="zoom-out" label="Back to all sites" onPress={() => onSiteChange(null)} />}
      filters={
        <Row>
          <SiteFilter value={site} onChange={onSiteChange} />
          <NoLocation site={site} />
        </Row>
      }
    >
      {pins.length > 0 ? (
        <Column fill>
          <PinMap pins={pins} region={region} onPinPress={site ? setTapped : onSiteChange} />
          {dispenser && (
            <Card style={styles.floating}>
              <DispenserRow dispenser={dispenser} onOpen={navigateTo.dispenser} />
            </Card>
          )}
        </Column>
      ) : (
        <Scroller>
          {live.data ? (
            <EmptyState
              icon="map"
              title="Nothing on the map yet"
              advice="An administrator sets positions in the Dispenser Editor."
            />
          ) : (
            <LoadingOrError live={live} />
          )}
        </Scroller>
      )}
    </TabScreen>
  );
}

export function ForecourtMap() {
  const [site, setSite] = useState(null);
  return <MapLevel key={site?.id} site={site} onSiteChange={setSite} />;
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: GAP.gutter, right: GAP.gutter, bottom: GAP.small, paddingVertical: 0 },
});
