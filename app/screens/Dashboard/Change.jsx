import { StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Layout';
import { Text } from '../../components/common/Text';
import { formatPercent } from './reasons';

// A larger change that is no trend comes of too few sales, and its size would only mislead.
const LEVEL_PERCENT = 10;

const TRENDS = {
  up: { icon: 'arrow-up-right', tone: 'green' },
  level: { icon: 'arrow-right', tone: 'muted' },
  down: { icon: 'arrow-down-right', tone: 'amber' },
};

const SIGNS = { 1: '+', 0: '', [-1]: '−' };

/** A figure against the week before. Only a trend takes a colour. */
export function Change({ change, trend, against }) {
  if (change === null) return null;
  const { icon, tone } = TRENDS[trend];
  const figure =
    trend === 'level' && Math.abs(change) >= LEVEL_PERCENT ? 'Level' : SIGNS[Math.sign(change)] + formatPercent(change);
  return (
    <Row style={styles.close}>
      <Icon name={icon} tone={tone} size={14} />
      <Text type="caption" tone="muted">
        <Text type="label" tone={tone}>
          {figure}
        </Text>
        {against && ` vs ${against}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ close: { columnGap: 2 } });
