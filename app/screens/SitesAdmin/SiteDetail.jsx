import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmButton } from '../../components/common/ConfirmButton';
import { Facts } from '../../components/common/Facts';
import { Notice } from '../../components/common/Notice';
import { DetailScreen } from '../../components/common/Screen';
import { LiveScroller } from '../../components/common/Scroller';
import { useLive } from '../../hooks/useLive';
import { endpoints } from '../../services/endpoints';
import { formatPosition } from '../../utils/figures';
import { GatewayCard } from './GatewayCard';
import { SiteDispensers } from './SiteDispensers';

const ARCHIVE = {
  title: 'Archive site',
  icon: 'archive',
  tone: 'red',
  warning:
    'It will be hidden from every live screen. Its history is kept, and you can still report on it or restore it.',
};
const RESTORE = { title: 'Restore site', icon: 'rotate-ccw' };

export function SiteDetail({ navigation, route }) {
  const { id } = route.params;
  const live = useLive(endpoints.site, { id });
  return (
    <DetailScreen title={live.data?.name ?? 'Site'} live={live}>
      <LiveScroller live={live}>
        {(site) => (
          <>
            {site.archived && (
              <Notice
                icon="archive"
                tone="grey"
                message="This site is archived. You can still report on its history."
              />
            )}
            <Card title="Details">
              <Facts of={{ 'Time zone': site.timeZone, Currency: site.currency, Position: formatPosition(site) }} />
              <Button
                kind="tinted"
                icon="edit-2"
                title="Edit site"
                onPress={() => navigation.navigate('SiteEditor', { site })}
              />
            </Card>
            {!site.archived && <SiteDispensers site={site} />}
            <GatewayCard site={site} />
            <ConfirmButton
              {...(site.archived ? RESTORE : ARCHIVE)}
              endpoint={endpoints.saveSite}
              body={{ id, archived: !site.archived }}
            />
          </>
        )}
      </LiveScroller>
    </DetailScreen>
  );
}
