import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row, Column } from '../../components/common/Layout';
import { AcknowledgeSheet } from '../../components/forecourt/AcknowledgeSheet';
import { SiteFilter } from '../../components/forecourt/SiteFilter';
import { TabScreen } from '../../components/screen/Screen';
import { LiveScroller } from '../../components/screen/Scroller';
import { COLUMN_WIDTH, GAP } from '../../constants/layout';
import { fleetSize, sumOf } from '../../utils/figures';
import { Freshness, HeaderButtons } from './HeaderParts';
import { HourlyCard } from './HourlyCard';
import { NewestAlertsCard } from './NewestAlertsCard';
import { NoDispensers } from './NoDispensers';
import { ProblemLine } from './ProblemLine';
import { silentGateways } from './SiteNotes';
import { SiteTotalsCard } from './SiteTotalsCard';
import { Skeleton } from './Skeleton';
import { StatusCard } from './StatusCard';
import { useDashboard } from './useDashboard';
import { useRecentTouch } from './useSteadyOrder';

// A card that grows above the view must not move what is being read.
const ANCHORED = { minIndexForVisible: 0, autoscrollToTopThreshold: GAP.large };

function Columns({ wide, children }) {
  if (!wide) return children;
  return (
    <Row gap="gutter" style={styles.columns}>
      <Column fill gap="gutter">
        {children[0]}
        {children[1]}
      </Column>
      <Column fill gap="gutter">
        {children[2]}
        {children[3]}
      </Column>
    </Row>
  );
}

export function Dashboard() {
  const { live, site, chooseSite, dateLabel } = useDashboard();
  const { touched, touchProps } = useRecentTouch();
  const { width, fontScale } = useWindowDimensions();
  const wide = width >= COLUMN_WIDTH * fontScale;
  const [acknowledging, setAcknowledging] = useState(null);

  function sections({
    problem,
    counts,
    available,
    totals,
    change,
    sites,
    grades,
    alerts,
    openAlerts,
    hourly,
    partialHours,
  }) {
    if (fleetSize(counts) === 0) return <NoDispensers refused={sumOf(sites, 'refused')} />;
    const manyClocks = sites.some(({ utcOffset }) => utcOffset !== sites[0].utcOffset);
    return (
      <>
        <ProblemLine problem={problem} site={site} />
        <Columns wide={wide}>
          <StatusCard counts={counts} available={available} site={site} />
          <SiteTotalsCard {...{ totals, change, sites, grades, dateLabel }} steady={touched} onChoose={chooseSite} />
          <NewestAlertsCard
            {...{ alerts, openAlerts, site }}
            faults={sumOf(sites, 'faults')}
            silent={silentGateways(sites)}
            onAcknowledge={setAcknowledging}
          />
          <HourlyCard {...{ hourly, partialHours, manyClocks, dateLabel }} volume={totals.volume} />
        </Columns>
      </>
    );
  }

  return (
    <TabScreen
      wide={wide}
      live={live}
      title="Dashboard"
      subtitle={<Freshness live={live} />}
      actions={<HeaderButtons openAlerts={live.data?.openAlertsAnywhere} />}
      filters={
        <Row>
          <SiteFilter value={site} onChange={chooseSite} />
        </Row>
      }
    >
      <LiveScroller
        key={site?.id}
        testID="dashboard"
        live={live}
        waiting={<Skeleton />}
        maintainVisibleContentPosition={live.data && ANCHORED}
        contentStyle={wide && styles.wide}
        {...touchProps}
      >
        {sections}
      </LiveScroller>
      {acknowledging && <AcknowledgeSheet alert={acknowledging} onClose={() => setAcknowledging(null)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ wide: { maxWidth: '100%' }, columns: { alignItems: 'flex-start' } });
