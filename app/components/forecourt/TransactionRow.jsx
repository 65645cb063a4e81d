import { memo } from 'react';
import { SALE_FLAGS } from '../../constants/saleFlags';
import { formatCharged, formatMoney, formatVolume } from '../../utils/figures';
import { formatMoment } from '../../utils/times';
import { joinWithDots } from '../../utils/words';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

export const TransactionRow = memo(function TransactionRow({ sale, onOpen }) {
  const voided = sale.status === 'voided';
  return (
    <ListRow
      testID="transaction-row"
      icon={voided ? 'slash' : 'droplet'}
      tone={voided ? 'grey' : 'green'}
      title={formatVolume(sale.volume)}
      aside={<Text type="strong">{formatMoney(sale.amount, sale.currency)}</Text>}
      subtitle={joinWithDots(sale.grade, sale.dispenserName, sale.siteName)}
      onPress={() => onOpen(sale.id)}
    >
      <Row wrap>
        <Text type="caption" tone="muted">
          {formatMoment(sale.localEndedAt)}
        </Text>
        {formatCharged(sale) && <Text type="caption">{formatCharged(sale)}</Text>}
        {voided && <Chip word="Voided" />}
        {sale.flags.some((flag) => SALE_FLAGS[flag]?.tone === 'amber') && (
          <Chip icon="flag" tone="amber" word="Flagged" />
        )}
      </Row>
    </ListRow>
  );
});
