import { Figure, FigureStrip } from '../../components/common/FigureStrip';
import { Row, Column } from '../../components/common/Layout';
import { Text } from '../../components/common/Text';
import { pluralize, formatMoney, formatVolume, isSameFigure } from '../../utils/figures';
import { joinWithDots } from '../../utils/words';
import { Change } from './SiteNotes';

/** The day's overall figures. `site` is given when they are one site's. */
export function DayTotals({ totals, change, site, dated }) {
  const sales = totals.sales || dated ? pluralize(totals.sales, 'sale') : 'No sales yet';
  return (
    <>
      <Column>
        <Row spread wrap>
          <Text type="title">{formatVolume(totals.volume)}</Text>
          <Change percent={change} />
        </Row>
        <Text tone="muted">{joinWithDots(sales, site?.name)}</Text>
      </Column>
      <FigureStrip>
        {totals.amounts.map(({ currency, amount }) => (
          <Figure
            key={currency}
            label={totals.amounts.length > 1 ? `Amount in ${currency}` : 'Amount'}
            value={formatMoney(amount, currency)}
          />
        ))}
        {site && !isSameFigure(site.amount, site.gatewayAmount) && (
          <Figure label="Pumps charged" value={formatMoney(site.gatewayAmount, site.currency)} />
        )}
      </FigureStrip>
    </>
  );
}
