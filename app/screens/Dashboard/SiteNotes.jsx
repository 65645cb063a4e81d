// The small print that goes with a site's figures.
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/common/Chip';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Layout';
import { Text } from '../../components/common/Text';
import { SEVERITIES, UNCLEARED_FAULT } from '../../constants/labels';
import { useServerNow } from '../../hooks/useServerNow';
import { pluralize, formatNumber, sumOf } from '../../utils/figures';
import { formatClock, formatRecent, wallTime } from '../../utils/times';

// Within this many percent it is a normal day, and takes no colour.
const NORMAL_PERCENT = 5;

const REFUSED = ['refused sale', 'refused sales'];
const MISMATCHES = ['amount mismatch', 'amount mismatches'];

const DIRECTIONS = {
  1: { sign: '+', icon: 'arrow-up-right', tone: 'green' },
  0: { sign: '', icon: 'arrow-right' },
  [-1]: { sign: '−', icon: 'arrow-down-right', tone: 'amber' },
};

export function Change({ percent }) {
  if (percent === null) return null;
  const { sign, icon, tone: marked } = DIRECTIONS[Math.sign(percent)];
  const tone = Math.abs(percent) < NORMAL_PERCENT ? 'ink' : marked;
  return (
    <Row style={styles.change}>
      <Icon name={icon} tone={tone} size={14} />
      <Text type="caption" tone="muted">
        <Text type="label" tone={tone}>
          {sign}
          {formatNumber(Math.abs(percent), 1)}%
        </Text>{' '}
        vs last week
      </Text>
    </Row>
  );
}

export function LocalTime({ utcOffset }) {
  return <Chip icon="clock" word={`${formatClock(wallTime(useServerNow(), utcOffset))} local time`} />;
}

function AsOf({ site }) {
  return (
    <Chip
      icon="radio"
      tone="amber"
      word={`as of ${formatRecent(site.lastGatewayAt, useServerNow(), site.utcOffset)}`}
    />
  );
}

/** What needs attention at a site, and why its totals may be wrong. */
export function SiteCaveats({ site, style }) {
  const { openCritical, faults, gateway, refused, mismatches } = site;
  if (gateway === 'live' && openCritical + faults + refused + mismatches === 0) return null;
  return (
    <Row wrap gap="tight" style={style}>
      {openCritical > 0 && <Chip {...SEVERITIES.critical} word={pluralize(openCritical, 'critical alert')} />}
      {faults > 0 && <Chip {...UNCLEARED_FAULT} word={`${pluralize(faults, 'fault')} not cleared`} />}
      {gateway === 'silent' && <AsOf site={site} />}
      {gateway === 'never' && <Chip icon="radio" word="never connected" />}
      {refused > 0 && <Chip icon="x-circle" tone="amber" word={pluralize(refused, ...REFUSED)} />}
      {mismatches > 0 && <Chip icon="flag" tone="amber" word={pluralize(mismatches, ...MISMATCHES)} />}
    </Row>
  );
}

export const silentGateways = (sites) => sites.filter(({ gateway }) => gateway === 'silent').length;

/** Why the overall total may be wrong, since the sites concerned may not be among those shown. */
export function FleetCaveats({ sites }) {
  const doubts = [
    [silentGateways(sites), 'silent gateway'],
    [sumOf(sites, 'refused'), ...REFUSED],
    [sumOf(sites, 'mismatches'), ...MISMATCHES],
  ].filter(([count]) => count > 0);
  if (doubts.length === 0) return null;
  return (
    <Text type="label" tone="amber">
      May differ from the tills: {doubts.map((doubt) => pluralize(...doubt).replace(' ', '\u00a0')).join(', ')}
    </Text>
  );
}

const styles = StyleSheet.create({ change: { columnGap: 2 } });
