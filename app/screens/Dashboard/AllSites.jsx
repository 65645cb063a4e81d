import { useCallback } from 'react';
import { DetailScreen } from '../../components/common/Screen';
import { LiveList } from '../../components/common/Scroller';
import { SiteRow } from './SiteRow';
import { SiteSort } from './SiteSort';
import { useReading } from './useReading';
import { useRecentTouch, useSteadyOrder } from './useSteadyOrder';

const NONE = [];

export function AllSites({ navigation }) {
  const { live, chooseSite, pastDay } = useReading();
  const { touched, touchProps } = useRecentTouch();
  const sites = useSteadyOrder(live.data?.sites ?? NONE, touched);

  const choose = useCallback(
    (site) => {
      navigation.goBack();
      chooseSite(site);
    },
    [navigation, chooseSite],
  );

  return (
    <DetailScreen title={pastDay ? `Sites on ${pastDay}` : 'Sites today'} live={live}>
      <LiveList
        testID="all-sites"
        live={live}
        items={sites}
        header={<SiteSort />}
        initialNumToRender={10}
        row={(site) => <SiteRow site={site} dated={Boolean(pastDay)} onChoose={choose} />}
        {...touchProps}
      />
    </DetailScreen>
  );
}
