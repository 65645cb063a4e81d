import { memo } from 'react';
import { Row } from '../../components/common/Layout';
import { ProgressRow } from '../../components/common/ProgressRow';
import { Text } from '../../components/common/Text';
import { pluralize, formatMoney, formatVolume } from '../../utils/figures';
import { joinWithDots } from '../../utils/words';

export const GradeSplit = memo(function GradeSplit({ grades, currency, volume }) {
  return grades.map((row) => {
    const share = Number(volume) && row.volume / volume;
    return (
      <ProgressRow key={row.grade} name={row.grade} value={formatVolume(row.volume)} share={share}>
        <Row spread wrap>
          <Text type="caption" tone="muted">
            {joinWithDots(`${Math.round(share * 100)}%`, pluralize(row.sales, 'sale'))}
          </Text>
          <Text type="caption" tone="muted">
            {formatMoney(row.amount, currency)}
          </Text>
        </Row>
      </ProgressRow>
    );
  });
});
