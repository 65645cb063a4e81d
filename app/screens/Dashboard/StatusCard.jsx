import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Layout';
import { Tappable } from '../../components/common/Tappable';
import { Text } from '../../components/common/Text';
import { STATUSES } from '../../constants/labels';
import { CORNER, GAP } from '../../constants/layout';
import { usePalette } from '../../context/Appearance';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { fleetSize, formatNumber } from '../../utils/figures';

const TILE_WIDTH = 50;
const MAX_TILE_SCALE = 1.6;

function StatusTile({ status, count, crowded, onPress }) {
  const { word, icon, tone } = STATUSES[status];
  const flexBasis = TILE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TILE_SCALE);
  return (
    <Tappable label={`${word}: ${count}`} onPress={onPress} style={[styles.tile, { flexBasis }]}>
      <View style={crowded ? styles.stacked : styles.beside}>
        <Icon name={icon} tone={count ? tone : 'muted'} size={14} />
        <Text type={crowded ? 'section' : 'title'} tone={count ? 'ink' : 'muted'} numberOfLines={1}>
          {formatNumber(count)}
        </Text>
      </View>
      <Text type="label" tone="muted" maxFontSizeMultiplier={MAX_TILE_SCALE}>
        {word}
      </Text>
    </Tappable>
  );
}

function ShareBar({ counts }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.bar}>
      {Object.entries(STATUSES)
        .filter(([status]) => counts[status] > 0)
        .map(([status, { tone }]) => (
          <View
            key={status}
            testID={`share-${status}`}
            style={[styles.share, { flexGrow: counts[status], backgroundColor: palette[tone].mark }]}
          />
        ))}
    </View>
  );
}

export const StatusCard = memo(function StatusCard({ counts, available, site }) {
  const navigateTo = useNavigateTo();
  const crowded = Object.values(counts).some((count) => count >= 100);
  return (
    <Card style={styles.snug}>
      <Row wrap style={styles.tiles}>
        {Object.keys(STATUSES).map((status) => (
          <StatusTile
            key={status}
            status={status}
            count={counts[status]}
            crowded={crowded}
            onPress={() => navigateTo.dispensers({ status, site })}
          />
        ))}
      </Row>
      <Row gap="medium" style={styles.foot}>
        <ShareBar counts={counts} />
        <Text type="label" tone="muted">
          {formatNumber(available)} of {formatNumber(fleetSize(counts))} available
        </Text>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  snug: { gap: 6, paddingHorizontal: GAP.tight, paddingVertical: 10 },
  tiles: { columnGap: 0, rowGap: GAP.small },
  tile: { flexGrow: 1, alignItems: 'center' },
  beside: { flexDirection: 'row', alignItems: 'center', gap: GAP.tight },
  stacked: { alignItems: 'center' },
  foot: { paddingHorizontal: GAP.medium },
  bar: { flex: 1, minWidth: 60, flexDirection: 'row', gap: 2, height: 6 },
  share: { flexBasis: 0, minWidth: 6, borderRadius: CORNER.round },
});
