import { Card } from '../../components/common/Card';
import { KeyValueList } from '../../components/common/KeyValueList';
import { Notice } from '../../components/common/Notice';
import { DetailScreen } from '../../components/screen/Screen';
import { LiveScroller } from '../../components/screen/Scroller';
import { SALE_FLAGS, SENT_FIELDS } from '../../constants/saleFlags';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { endpoints } from '../../store/endpoints';
import { formatMoney, formatPrice, formatVolume } from '../../utils/figures';
import { formatMoment } from '../../utils/times';

const factsOf = (sale) => ({
  Sale: {
    Status: sale.status === 'voided' ? 'Voided' : 'Completed',
    Grade: sale.grade,
    Volume: formatVolume(sale.volume),
    'Unit price': formatPrice(sale.unitPrice, sale.currency),
    Amount: formatMoney(sale.amount, sale.currency),
    'Pump charged': sale.gatewayAmount && formatMoney(sale.gatewayAmount, sale.currency),
    'Payment method': sale.paymentMethod,
    ...(sale.unreadFields.length > 0 && {
      'Could not be read': sale.unreadFields.map((name) => `${SENT_FIELDS[name]} (${name})`).join(', '),
    }),
  },
  'Time at the site': {
    Started: sale.localStartedAt && formatMoment(sale.localStartedAt),
    Ended: formatMoment(sale.localEndedAt),
    ...(sale.sentEndedAt && { 'End time as sent': formatMoment(sale.localSentEndedAt) }),
    'Time zone': sale.timeZone,
  },
  Pump: {
    Site: sale.siteName,
    Dispenser: sale.dispenserName,
    Nozzle: sale.nozzleNumber,
    'Totalizer before': sale.totalizerStart && formatVolume(sale.totalizerStart),
    'Totalizer after': sale.totalizerEnd && formatVolume(sale.totalizerEnd),
  },
  References: { Id: sale.id, 'Gateway’s id': sale.externalId },
});

export function TransactionDetail({ route }) {
  const live = useLiveQuery(endpoints.transaction, { id: route.params.id });
  return (
    <DetailScreen title="Transaction" live={live}>
      <LiveScroller live={live} tabIndex={0}>
        {(sale) => (
          <>
            {sale.status === 'voided' && (
              <Notice icon="slash" tone="grey" message="This sale was voided, and is left out of every total." />
            )}
            {sale.flags.map((flag) => (
              <Notice key={flag} {...SALE_FLAGS[flag]} />
            ))}
            {Object.entries(factsOf(sale)).map(([title, facts]) => (
              <Card key={title} title={title}>
                <KeyValueList values={facts} />
              </Card>
            ))}
          </>
        )}
      </LiveScroller>
    </DetailScreen>
  );
}
