import { memo } from 'react';
import { Row } from '../../components/common/Layout';
import { Tappable } from '../../components/common/Tappable';
import { Text } from '../../components/common/Text';
import { GAP } from '../../constants/layout';
import { themedStyles } from '../../context/Appearance';
import { pluralize, formatAmount, formatMoney, formatVolume, isSameFigure } from '../../utils/figures';
import { formatDay } from '../../utils/times';
import { joinWithDots } from '../../utils/words';
import { Change, SiteCaveats } from './SiteNotes';

export const SiteRow = memo(function SiteRow({ site, dated, onChoose }) {
  const styles = useStyles();
  const { currency, amount, gatewayAmount } = site;
  return (
    <Tappable
      testID="site-row"
      accessibilityHint="Shows only this site"
      onPress={() => onChoose(site)}
      style={styles.row}
    >
      <Row wrap style={styles.lead}>
        <Text type="strong" style={styles.name}>
          {site.name}
        </Text>
        <Text type="strong" style={styles.figure}>
          {formatVolume(site.volume)}
        </Text>
      </Row>
      <Row wrap style={styles.line}>
        <Text type="caption" tone="muted">
          {joinWithDots(
            dated && formatDay(site.date),
            pluralize(site.sales, 'sale'),
            `${site.available} of ${site.dispensers} available`,
          )}
        </Text>
        <Text type="label" style={styles.figure}>
          {formatMoney(amount, currency)}
        </Text>
      </Row>
      <Row wrap style={styles.turned}>
        {!isSameFigure(amount, gatewayAmount) && (
          <Text type="caption" tone="muted">
            charged {formatAmount(gatewayAmount, currency)}
          </Text>
        )}
        <Row style={styles.change}>
          <Change percent={site.change} />
        </Row>
      </Row>
      <SiteCaveats site={site} style={styles.caveats} />
    </Tappable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { paddingVertical: GAP.medium, borderTopWidth: 1, borderTopColor: palette.hairline },
  lead: { alignItems: 'flex-start', rowGap: 0, marginBottom: 2 },
  name: { flexGrow: 1, flexBasis: '55%' },
  line: { rowGap: 0 },
  figure: { marginLeft: 'auto' },
  // Reversed, so that what the pumps charged stays right under the amount when the line wraps.
  turned: { flexDirection: 'row-reverse', rowGap: 0 },
  change: { marginRight: 'auto' },
  caveats: { marginTop: 6 },
}));
