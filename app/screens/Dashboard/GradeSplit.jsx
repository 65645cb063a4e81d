import { memo } from 'react';
import { Across } from '../../components/common/Layout';
import { Meter } from '../../components/common/Meter';
import { Text } from '../../components/common/Text';
import { countOf, formatMoney, formatVolume } from '../../utils/figures';
import { dotted } from '../../utils/words';

export const GradeSplit = memo(function GradeSplit({ grades, currency, volume }) {
  return grades.map((row) => {
    const share = Number(volume) && row.volume / volume;
    return (
      <Meter key={row.grade} name={row.grade} value={formatVolume(row.volume)} share={share}>
        <Across spread wrap>
          <Text type="caption" tone="muted">
            {dotted(`${Math.round(share * 100)}%`, countOf(row.sales, 'sale'))}
          </Text>
          <Text type="caption" tone="muted">
            {formatMoney(row.amount, currency)}
          </Text>
        </Across>
      </Meter>
    );
  });
});
