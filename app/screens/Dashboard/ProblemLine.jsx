import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Age } from '../../components/common/Age';
import { Icon, TintedIcon } from '../../components/common/Icon';
import { Down } from '../../components/common/Layout';
import { Tappable } from '../../components/common/Tappable';
import { Text } from '../../components/common/Text';
import { CORNER, GAP } from '../../constants/layout';
import { SEVERITIES, UNCLEARED_FAULT } from '../../constants/vocabulary';
import { usePalette } from '../../context/Appearance';
import { useOpen } from '../../hooks/useOpen';
import { countOf } from '../../utils/figures';
import { dotted } from '../../utils/words';

const toAlerts =
  (state) =>
  (open, { count, dispenserId }, site) =>
    count === 1 ? open.dispenser(dispenserId) : open.alerts({ site, state, severity: 'critical' });

const KINDS = {
  critical: {
    ...SEVERITIES.critical,
    headline: (count) => countOf(count, 'open critical alert'),
    follow: toAlerts('open'),
  },
  silent: {
    icon: 'radio',
    tone: 'amber',
    headline: (count) => countOf(count, 'silent gateway'),
    follow: (open, { count, siteId, siteName }) =>
      open.dispensers({ status: 'offline', site: count === 1 ? { id: siteId, name: siteName } : null }),
  },
  fault: {
    icon: UNCLEARED_FAULT.icon,
    tone: 'amber',
    headline: (count) => `${countOf(count, 'critical fault')} not cleared`,
    follow: toAlerts('acknowledged'),
  },
};

/** Names the worst current problem and leads to it. */
export const ProblemLine = memo(function ProblemLine({ problem, site }) {
  const open = useOpen();
  const palette = usePalette();
  if (!problem) return null;

  const { icon, tone, headline, follow } = KINDS[problem.kind];
  return (
    <Tappable
      testID="problem"
      onPress={() => follow(open, problem, site)}
      style={[styles.line, { backgroundColor: palette[tone].tint }]}
    >
      <TintedIcon name={icon} tone={tone} filled />
      <Down fill>
        <Text type="strong" tone={tone}>
          {headline(problem.count)}
        </Text>
        <Text type="label" numberOfLines={1}>
          {problem.count > 1 && problem.message && 'Latest: '}
          {problem.message ?? (
            <>
              Went silent <Age time={problem.since} />
            </>
          )}
        </Text>
        <Text type="caption">{dotted(problem.dispenserName, problem.siteName)}</Text>
      </Down>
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
