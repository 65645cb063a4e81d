import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AcknowledgeSheet } from '../../components/common/AcknowledgeSheet';
import { SiteFilter } from '../../components/common/Filter';
import { Across, Down } from '../../components/common/Layout';
import { TabScreen } from '../../components/common/Screen';
import { LiveScroller } from '../../components/common/Scroller';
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
import { useReading } from './useReading';
import { useRecentTouch } from './useSteadyOrder';

// A card that grows above the view must not move what is being read.
const ANCHORED = { minIndexForVisible: 0, autoscrollToTopThreshold: GAP.large };

function Columns({ wide, children }) {
  if (!wide) return children;
  return (
    <Across gap="gutter" style={styles.columns}>
      <Down fill gap="gutter">
        {children[0]}
        {children[1]}
      </Down>
      <Down fill gap="gutter">
        {children[2]}
        {children[3]}
      </Down>
    </Across>
  );
}

export function Dashboard() {
  const { live, site, chooseSite, pastDay } = useReading();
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
          <SiteTotalsCard {...{ totals, change, sites, grades, pastDay }} steady={touched} onChoose={chooseSite} />
          <NewestAlertsCard
            {...{ alerts, openAlerts, site }}
            faults={sumOf(sites, 'faults')}
            silent={silentGateways(sites)}
            onAcknowledge={setAcknowledging}
          />
          <HourlyCard {...{ hourly, partialHours, manyClocks, pastDay }} volume={totals.volume} />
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
        <Across>
          <SiteFilter value={site} onChange={chooseSite} />
        </Across>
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
