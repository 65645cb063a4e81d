import { ListRow } from '../../components/common/ListRow';
import { Text } from '../../components/common/Text';
import { TimeAgo } from '../../components/forecourt/TimeAgo';
import { formatPrice, formatVolume } from '../../utils/figures';
import { joinWithDots } from '../../utils/words';

/** The price shown is the one last sold at, since the pump sets its own. */
export function NozzleRow({ nozzle, currency }) {
  const { number, grade, unitPrice, lastUnitPrice, lastSaleAt, totalizer, flow, usualFlow } = nozzle;
  const facts = joinWithDots(
    totalizer && `Meter ${formatVolume(totalizer)}`,
    flow &&
      `Flow\u00a0${Math.round(flow)}\u00a0L/min${usualFlow ? `,\u00a0usually\u00a0${Math.round(usualFlow)}` : ''}`,
  );
  return (
    <ListRow
      testID="nozzle-row"
      title={grade}
      subtitle={
        <>
          Nozzle {number} ·{' '}
          {lastSaleAt ? (
            <>
              last sold <TimeAgo time={lastSaleAt} />, at this price
            </>
          ) : (
            'no sales yet'
          )}
        </>
      }
      aside={<Text type="medium">{formatPrice(lastUnitPrice ?? unitPrice, currency)}</Text>}
    >
      {facts ? <Text type="caption">{facts}</Text> : null}
    </ListRow>
  );
}
