import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, TintedIcon } from '../../components/common/Icon';
import { Column } from '../../components/common/Layout';
import { Tappable } from '../../components/common/Tappable';
import { Text } from '../../components/common/Text';
import { TimeAgo } from '../../components/forecourt/TimeAgo';
import { SEVERITIES, UNCLEARED_FAULT } from '../../constants/labels';
import { CORNER, GAP } from '../../constants/layout';
import { usePalette } from '../../context/Appearance';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { pluralize } from '../../utils/figures';
import { joinWithDots } from '../../utils/words';

const toAlerts =
  (state) =>
  (navigateTo, { count, dispenserId }, site) =>
    count === 1 ? navigateTo.dispenser(dispenserId) : navigateTo.alerts({ site, state, severity: 'critical' });

const KINDS = {
  critical: {
    ...SEVERITIES.critical,
    headline: (count) => pluralize(count, 'open critical alert'),
    follow: toAlerts('open'),
  },
  silent: {
    icon: 'radio',
    tone: 'amber',
    headline: (count) => pluralize(count, 'silent gateway'),
    follow: (navigateTo, { count, siteId, siteName }) =>
      navigateTo.dispensers({ status: 'offline', site: count === 1 ? { id: siteId, name: siteName } : null }),
  },
  fault: {
    icon: UNCLEARED_FAULT.icon,
    tone: 'amber',
    headline: (count) => `${pluralize(count, 'critical fault')} not cleared`,
    follow: toAlerts('acknowledged'),
  },
};

/** Names the worst current problem and leads to it. */
export const ProblemLine = memo(function ProblemLine({ problem, site }) {
  const navigateTo = useNavigateTo();
  const palette = usePalette();
  if (!problem) return null;

  const { icon, tone, headline, follow } = KINDS[problem.kind];
  return (
    <Tappable
      testID="problem"
      onPress={() => follow(navigateTo, problem, site)}
      style={[styles.line, { backgroundColor: palette[tone].tint }]}
    >
      <TintedIcon name={icon} tone={tone} filled />
      <Column fill>
        <Text type="strong" tone={tone}>
          {headline(problem.count)}
        </Text>
        <Text type="label" numberOfLines={1}>
          {problem.count > 1 && problem.message && 'Latest: '}
          {problem.message ?? (
            <>
              Went silent <TimeAgo time={problem.since} />
            </>
          )}
        </Text>
        <Text type="caption">{joinWithDots(problem.dispenserName, problem.siteName)}</Text>
      </Column>
      <Icon name="chevron-right" tone={tone} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
    paddingHorizontal: GAP.medium,
    paddingVertical: 10,
    borderRadius: CORNER.card,
  },
});
