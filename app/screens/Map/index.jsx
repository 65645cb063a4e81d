import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { DispenserRow } from '../../components/common/DispenserRow';
import { EmptyState } from '../../components/common/EmptyState';
import { SiteFilter } from '../../components/common/Filter';
import { Across, Down } from '../../components/common/Layout';
import { Missing } from '../../components/common/LoadStates';
import { PinMap } from '../../components/common/PinMap';
import { RoundButton } from '../../components/common/RoundButton';
import { TabScreen } from '../../components/common/Screen';
import { Scroller } from '../../components/common/Scroller';
import { GAP } from '../../constants/layout';
import { useLive } from '../../hooks/useLive';
import { useOpen } from '../../hooks/useOpen';
import { endpoints } from '../../services/endpoints';
import { regionAround } from '../../utils/geo';
import { NoLocation } from './NoLocation';
import { dispenserPin, sitePin } from './pins';

/** One cluster for each site or, once a `site` is chosen, a pin for each of its dispensers. */
function MapLevel({ site, onSiteChange }) {
  const open = useOpen();
  const live = useLive(site ? endpoints.dispensers : endpoints.map, site ? { siteId: site.id, located: true } : {});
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
        <Across>
          <SiteFilter value={site} onChange={onSiteChange} />
          <NoLocation site={site} />
        </Across>
      }
    >
      {pins.length > 0 ? (
        <Down fill>
          <PinMap pins={pins} region={region} onPinPress={site ? setTapped : onSiteChange} />
          {dispenser && (
            <Card style={styles.floating}>
              <DispenserRow dispenser={dispenser} onOpen={open.dispenser} />
            </Card>
          )}
        </Down>
      ) : (
        <Scroller>
          {live.data ? (
            <EmptyState
              icon="map"
              title="Nothing on the map yet"
              advice="An administrator sets positions in the Dispenser Editor."
            />
          ) : (
            <Missing live={live} />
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
