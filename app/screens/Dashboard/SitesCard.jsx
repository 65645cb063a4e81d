import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/common/Layout';
import { GAP } from '../../constants/layout';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { pluralize } from '../../utils/figures';
import { SiteRow } from './SiteRow';
import { SiteSort } from './SiteSort';
import { useSteadyOrder } from './useSteadyOrder';

export const SitesCard = memo(function SitesCard({ sites, siteCount, sort, date, steady }) {
  const navigateTo = useNavigateTo();
  const ordered = useSteadyOrder(sites, sort, steady);
  return (
    <Card testID="sites" icon="map-pin" title="Sites" aside={<SiteSort />} style={styles.snug}>
      <Column>
        {ordered.map((site) => (
          <SiteRow key={site.id} site={site} onChoose={navigateTo.site} />
        ))}
      </Column>
      {siteCount > sites.length && (
        <Button
          kind="link"
          title={`Show all ${pluralize(siteCount, 'site')}`}
          onPress={() => navigateTo.allSites({ date })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ snug: { gap: GAP.tight, paddingTop: GAP.small, paddingBottom: GAP.tight } });
