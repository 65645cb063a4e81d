import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { KeyValueList } from '../../components/common/KeyValueList';
import { Notice } from '../../components/common/Notice';
import { ConfirmButton } from '../../components/forms/ConfirmButton';
import { DetailScreen } from '../../components/screen/Screen';
import { LiveScroller } from '../../components/screen/Scroller';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { endpoints } from '../../store/endpoints';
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
  const live = useLiveQuery(endpoints.site, { id });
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
              <KeyValueList
                values={{ 'Time zone': site.timeZone, Currency: site.currency, Position: formatPosition(site) }}
              />
              <Button
                kind="tinted"
                icon="edit-2"
                title="Edit site"
                onPress={() => navigation.navigate('SiteEditor', { id })}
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
