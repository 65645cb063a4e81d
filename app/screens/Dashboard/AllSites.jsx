import { useCallback } from 'react';
import { DetailScreen } from '../../components/screen/Screen';
import { LiveList } from '../../components/screen/Scroller';
import { SiteRow } from './SiteRow';
import { SiteSort } from './SiteSort';
import { useDashboard } from './useDashboard';
import { useRecentTouch, useSteadyOrder } from './useSteadyOrder';

const NONE = [];

export function AllSites({ navigation }) {
  const { live, chooseSite, dateLabel } = useDashboard();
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
    <DetailScreen title={dateLabel ? `Sites on ${dateLabel}` : 'Sites today'} live={live}>
      <LiveList
        testID="all-sites"
        live={live}
        items={sites}
        header={<SiteSort />}
        initialNumToRender={10}
        row={(site) => <SiteRow site={site} dated={Boolean(dateLabel)} onChoose={choose} />}
        {...touchProps}
      />
    </DetailScreen>
  );
}
