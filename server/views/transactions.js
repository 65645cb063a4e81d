import { fromHundredths, fromThousandths } from '../rules/decimals.js';
import { flagsOf } from '../rules/sales.js';
import { isoTime, localIsoTime } from '../rules/time.js';
import { pick } from './pick.js';

export const transactionView = (sale) => ({
  ...pick(sale, ['id', 'externalId', 'siteId', 'siteName', 'currency', 'timeZone', 'dispenserId', 'dispenserName']),
  ...pick(sale, ['nozzleId', 'nozzleNumber', 'paymentMethod', 'status']),
  grade: sale.gradeName,
  volume: fromThousandths(sale.volume),
  unitPrice: fromThousandths(sale.unitPrice),
  amount: fromHundredths(sale.amount),
  gatewayAmount: fromThousandths(sale.gatewayAmount),
  startedAt: isoTime(sale.startedAt),
  endedAt: isoTime(sale.endedAt),
  sentEndedAt: isoTime(sale.sentEndedAt),
  localStartedAt: localIsoTime(sale.timeZone, sale.startedAt),
  localEndedAt: localIsoTime(sale.timeZone, sale.endedAt),
  localSentEndedAt: localIsoTime(sale.timeZone, sale.sentEndedAt),
  totalizerStart: fromThousandths(sale.totalizerStart),
  totalizerEnd: fromThousandths(sale.totalizerEnd),
  flags: flagsOf(sale),
  unreadFields: sale.unreadFields?.split(',') ?? [],
});

export const refusedSaleView = (refusal) => ({
  ...pick(refusal, ['id', 'externalId', 'pump', 'reason']),
  volume: fromThousandths(refusal.volume),
  receivedAt: isoTime(refusal.receivedAt),
});
