import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { Text } from '../../components/common/Text';
import { PagedScreen } from '../../components/screen/PagedScreen';
import { endpoints } from '../../store/endpoints';
import { formatVolume } from '../../utils/figures';
import { formatDay, formatMoment, wallTime } from '../../utils/times';
import { joinWithDots } from '../../utils/words';

export function RefusedSales({ route }) {
  const { id, date } = route.params;
  return (
    <PagedScreen
      title={date ? `Refused sales, ${formatDay(date)}` : 'Refused sales'}
      endpoint={endpoints.refusedSales}
      args={{ id, date }}
      row={({ externalId, pump, volume, reason, receivedAt }) => (
        <ListRow
          testID="refused-row"
          icon="x-circle"
          tone="amber"
          title={joinWithDots(pump && `Pump ${pump}`, volume && formatVolume(volume)) || 'Unreadable sale'}
          subtitle={joinWithDots(formatMoment(wallTime(receivedAt)), externalId)}
        >
          <Text>Reason: {reason}</Text>
        </ListRow>
      )}
      empty={
        <EmptyState
          icon="check-circle"
          tone="green"
          title="No refused sales"
          advice="Every sale from this gateway was stored."
        />
      }
    />
  );
}
