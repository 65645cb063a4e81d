import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column } from '../../components/common/Layout';
import { Sparkline } from '../../components/common/Sparkline';
import { Tappable } from '../../components/common/Tappable';
import { Text } from '../../components/common/Text';
import { GAP } from '../../constants/layout';
import { themedStyles } from '../../context/Appearance';
import { useLargeText } from '../../hooks/useLargeText';
import { formatCharged, formatMoney, formatWholeLitres, pluralize } from '../../utils/figures';
import { Change } from './Change';
import { knownReasons, reasonAtSite, REASONS } from './reasons';

// In a list of sites, what the pumps charged is shown only past this share of the amount.
const NOTABLE_DIFFERENCE = 0.0001;

function Reason({ site }) {
  const [worst, ...others] = knownReasons(site.reasons);
  if (!worst && site.change !== null) return <Change {...site} />;
  return (
    <Text type="label" tone={worst ? REASONS[worst.kind].tone : 'muted'}>
      {worst ? reasonAtSite(worst, site) : pluralize(site.sales, 'sale')}
      {others.length > 0 && <Text type="caption" tone="muted">{` +${others.length}`}</Text>}
    </Text>
  );
}

export const SiteRow = memo(function SiteRow({ site, onChoose }) {
  const styles = useStyles();
  const largeText = useLargeText();
  const hasRoomForCurve = useWindowDimensions().width >= 350 && !largeText;
  const { currency, amount, gatewayAmount } = site;
  return (
    <Tappable
      testID="site-row"
      accessibilityHint="Shows only this site"
      onPress={() => onChoose(site)}
      style={[styles.row, !largeText && styles.across]}
    >
      <Column fill={!largeText}>
        <Text type="strong" numberOfLines={largeText ? 3 : 1}>
          {site.name}
        </Text>
        <Reason site={site} />
      </Column>
      {hasRoomForCurve && (
        <Sparkline values={site.curve} length={24} tone={site.trend === 'down' ? 'amber' : 'green'} />
      )}
      <Column style={styles.figures}>
        <Text type="strong">{formatWholeLitres(site.volume)}</Text>
        <Text type="caption" tone="muted">
          {formatMoney(amount, currency)}
        </Text>
        {Math.abs(gatewayAmount - amount) > amount * NOTABLE_DIFFERENCE && (
          <Text type="caption" tone="muted">
            {formatCharged(site)}
          </Text>
        )}
      </Column>
    </Tappable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: palette.hairline },
  across: { flexDirection: 'row', alignItems: 'center', gap: GAP.small },
  figures: { minWidth: 104, alignItems: 'flex-end' },
}));
