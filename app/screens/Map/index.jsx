import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { Column, Row } from '../../components/common/Layout';
import { RoundButton } from '../../components/common/RoundButton';
import { DispenserRow } from '../../components/forecourt/DispenserRow';
import { PinMap } from '../../components/forecourt/PinMap';
import { SiteFilter } from '../../components/forecourt/SiteFilter';
import { LoadingOrError } from '../../components/screen/LoadStates';
import { TabScreen } from '../../components/screen/Screen';
import { Scroller } from '../../components/screen/Scroller';
import { CENTRED_COLUMN, GAP } from '../../constants/layout';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { useWhenSiteGoes } from '../../hooks/useWhenSiteGoes';
import { endpoints } from '../../store/endpoints';
import { unstack } from '../../utils/geo';
import { NoLocation } from './NoLocation';
import { dispenserPin, mergeDispensers, mergeSites, sitePin } from './pins';

/** A map that fits its pins, at first and whenever one comes or goes. */
function FittedMap({ live, items = live.data?.items, toPin, ...props }) {
  const pins = useMemo(() => unstack(items?.map(toPin) ?? []), [items, toPin]);
  const [focus, setFocus] = useState(pins);
  if (focus.length !== pins.length) setFocus(pins);

  if (pins.length > 0) return <PinMap pins={pins} focus={focus} {...props} />;
  return (
    <Scroller>
      {live.data ? (
        <EmptyState
          icon="map"
          title="Nothing on the map yet"
          advice="An administrator sets the positions of sites and dispensers in Sites Admin."
        />
      ) : (
        <LoadingOrError live={live} />
      )}
    </Scroller>
  );
}

/** A site none of whose dispensers has a position. */
function SiteAlone({ site }) {
  const live = useLiveQuery(endpoints.map, {});
  return <FittedMap live={live} items={live.data?.items.filter(({ id }) => id === site.id)} toPin={sitePin} />;
}

/** A site's dispensers. The card of a tapped one stands under the map, so that it covers no pin. */
function SiteMap({ site, live }) {
  const navigateTo = useNavigateTo();
  const [tapped, setTapped] = useState(null);
  if (live.data?.items.length === 0) return <SiteAlone site={site} />;

  const dispenser = live.data?.items.find(({ id }) => id === tapped?.id);
  return (
    <>
      <FittedMap live={live} toPin={dispenserPin} merge={mergeDispensers} onPinPress={setTapped} />
      {dispenser && (
        <Row testID="map-card" style={styles.card}>
          <Column fill>
            <DispenserRow dispenser={dispenser} onOpen={navigateTo.dispenser} />
          </Column>
          <RoundButton icon="x" label="Close" onPress={() => setTapped(null)} />
        </Row>
      )}
    </>
  );
}

/** A pin for each site or, once a `site` is chosen, for each of its dispensers. */
function MapLevel({ site, onSiteChange }) {
  const live = useLiveQuery(
    site ? endpoints.dispensers : endpoints.map,
    site ? { siteId: site.id, located: true } : {},
  );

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
      {site ? (
        <SiteMap site={site} live={live} />
      ) : (
        <FittedMap live={live} toPin={sitePin} merge={mergeSites} onPinPress={onSiteChange} />
      )}
    </TabScreen>
  );
}

export function ForecourtMap() {
  const [site, setSite] = useState(null);
  useWhenSiteGoes(site, () => setSite(null));
  return <MapLevel key={site?.id} site={site} onSiteChange={setSite} />;
}

const styles = StyleSheet.create({ card: { ...CENTRED_COLUMN, paddingHorizontal: GAP.gutter } });
