import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Layout';
import { DetailScreen } from '../../components/screen/Screen';
import { LiveList } from '../../components/screen/Scroller';
import { useInfiniteList } from '../../hooks/useInfiniteList';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { endpoints } from '../../store/endpoints';
import { knownSiteRows } from './fallbacks';
import { SiteRow } from './SiteRow';
import { SiteSort } from './SiteSort';
import { useDateLabel } from './useDashboard';
import { useRecentTouch, useSteadyOrder } from './useSteadyOrder';

const NONE = [];

/** Every site's row, or `only` those with one kind of reason for attention. */
export function AllSites({ navigation, route: { params: { date, only } = {} } }) {
  const navigateTo = useNavigateTo();
  const sort = useSelector((state) => state.session.siteSort);
  const live = useInfiniteList(endpoints.siteRows, { date, only, sort }, { fallback: knownSiteRows });
  const { touched, touchProps } = useRecentTouch();
  const sites = useSteadyOrder(live.data?.items ?? NONE, live.dataArgs?.sort, touched);
  const dateLabel = useDateLabel(date, live.data && { ...live.data, dates: [live.data.today] });

  return (
    <DetailScreen title={dateLabel ? `Sites on ${dateLabel}` : 'Sites today'} live={live}>
      <LiveList
        testID="all-sites"
        live={live}
        items={sites}
        header={
          <Row>
            <SiteSort />
          </Row>
        }
        initialNumToRender={12}
        {...touchProps}
        row={(site) => <SiteRow site={site} onChoose={navigateTo.site} />}
        footer={
          only && (
            <Button kind="link" title="Show all sites" onPress={() => navigation.setParams({ only: undefined })} />
          )
        }
      />
    </DetailScreen>
  );
}
