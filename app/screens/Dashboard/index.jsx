import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '../../components/common/Layout';
import { RoundButton } from '../../components/common/RoundButton';
import { AcknowledgeSheet } from '../../components/forecourt/AcknowledgeSheet';
import { SiteFilter } from '../../components/forecourt/SiteFilter';
import { RestNotOnPhone } from '../../components/screen/LoadStates';
import { TabScreen } from '../../components/screen/Screen';
import { LiveScroller } from '../../components/screen/Scroller';
import { COLUMN_WIDTH, GAP } from '../../constants/layout';
import { useLargeText } from '../../hooks/useLargeText';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { fleetSize } from '../../utils/figures';
import { joinWithCommas } from '../../utils/words';
import { Attention } from './Attention';
import { BreakdownCard } from './BreakdownCard';
import { DayCard } from './DayCard';
import { DayStepper } from './DayStepper';
import { Freshness, isFresh } from './Freshness';
import { NewestAlertsCard } from './NewestAlertsCard';
import { NoDispensers } from './NoDispensers';
import { SitesCard } from './SitesCard';
import { Skeleton } from './Skeleton';
import { StatusCard } from './StatusCard';
import { useDashboard } from './useDashboard';
import { useLinks } from './useLinks';
import { useRecentTouch } from './useSteadyOrder';

// A card that grows above the view must not move what is being read.
const ANCHORED = { minIndexForVisible: 0, autoscrollToTopThreshold: GAP.large };

function Columns({ wide, children }) {
  if (!wide) return children;
  return (
    <Row gap="medium" style={styles.columns}>
      <Column fill gap="medium">
        {children[0]}
        {children[1]}
      </Column>
      <Column fill gap="medium">
        {children[2]}
        {children[3]}
      </Column>
    </Row>
  );
}

export function Dashboard() {
  const { live, site, date, today, dateLabel, chooseSite, chooseDate } = useDashboard();
  const navigateTo = useNavigateTo();
  const links = useLinks({ reading: live.data, site, date });
  const { touched, touchProps } = useRecentTouch();
  const { width, fontScale } = useWindowDimensions();
  const wide = width >= COLUMN_WIDTH * fontScale;
  const [acknowledging, setAcknowledging] = useState(null);

  function siteTotals({ partial, sites, siteCount, pumps, grades, payments }) {
    if (partial) return <RestNotOnPhone live={live} />;
    if (pumps)
      return <BreakdownCard {...{ pumps, grades, payments }} currency={sites[0].currency} onOpen={links.openSales} />;
    return <SitesCard {...{ sites, siteCount, date }} sort={live.dataArgs.sort} steady={touched} />;
  }

  function sections(reading) {
    const { problem, otherProblems, notes, allClear, counts, available, alerts, openAlerts, clearedUnseen } = reading;
    const attention = (
      <Attention
        {...{ problem, otherProblems, notes, allClear }}
        elsewhere={reading.problemElsewhere}
        fresh={isFresh(live)}
        onOpen={links.openReason}
      />
    );
    if (fleetSize(counts) === 0) {
      return (
        <>
          {(problem || reading.problemElsewhere) && attention}
          <NoDispensers refused={notes.find(({ kind }) => kind === 'refused')?.count} />
        </>
      );
    }
    return (
      <>
        {attention}
        <Columns wide={wide}>
          <StatusCard counts={counts} available={available} site={site} />
          <DayCard {...{ reading, dateLabel, links }} onToday={date && chooseDate} />
          {siteTotals(reading)}
          <NewestAlertsCard {...{ alerts, openAlerts, clearedUnseen, site }} onAcknowledge={setAcknowledging} />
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
      alertCounts={{ open: live.data?.openAlertsAnywhere, clearedUnseen: live.data?.clearedUnseenAnywhere }}
      actions={<RoundButton icon="settings" label="Settings" onPress={navigateTo.settings} />}
      filters={
        <Row spread wrap={useLargeText()} gap="tight">
          <SiteFilter value={site} onChange={chooseSite} />
          <DayStepper date={date} today={today} onChange={chooseDate} />
        </Row>
      }
    >
      <LiveScroller
        key={joinWithCommas(site?.id, date)}
        testID="dashboard"
        live={live}
        waiting={<Skeleton />}
        maintainVisibleContentPosition={live.data && ANCHORED}
        contentStyle={[styles.snug, wide && styles.wide]}
        {...touchProps}
      >
        {sections}
      </LiveScroller>
      {acknowledging && <AcknowledgeSheet alert={acknowledging} onClose={() => setAcknowledging(null)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  snug: { gap: GAP.medium },
  wide: { maxWidth: '100%' },
  columns: { alignItems: 'flex-start' },
});
