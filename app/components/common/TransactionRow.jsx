import { memo } from 'react';
import { SALE_FLAGS } from '../../constants/saleFlags';
import { formatMoney, formatVolume } from '../../utils/figures';
import { formatMoment } from '../../utils/times';
import { dotted } from '../../utils/words';
import { Chip } from './Chip';
import { Across } from './Layout';
import { ListRow } from './ListRow';
import { Text } from './Text';

export const TransactionRow = memo(function TransactionRow({ sale, onOpen }) {
  const voided = sale.status === 'voided';
  return (
    <ListRow
      testID="transaction-row"
      icon={voided ? 'slash' : 'droplet'}
      tone={voided ? 'grey' : 'green'}
      title={formatVolume(sale.volume)}
      aside={<Text type="strong">{formatMoney(sale.amount, sale.currency)}</Text>}
      subtitle={dotted(sale.grade, sale.dispenserName, sale.siteName)}
      onPress={() => onOpen(sale.id)}
    >
      <Across wrap>
        <Text type="caption" tone="muted">
          {formatMoment(sale.localEndedAt)}
        </Text>
        {voided && <Chip word="Voided" />}
        {sale.flags.some((flag) => SALE_FLAGS[flag].tone === 'amber') && (
          <Chip icon="flag" tone="amber" word="Flagged" />
        )}
      </Across>
    </ListRow>
  );
});
