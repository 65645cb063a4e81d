import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { PagedScreen } from '../../components/common/PagedScreen';
import { Text } from '../../components/common/Text';
import { endpoints } from '../../services/endpoints';
import { formatVolume } from '../../utils/figures';
import { formatMoment, wallTime } from '../../utils/times';
import { dotted } from '../../utils/words';

export function RefusedSales({ route }) {
  return (
    <PagedScreen
      title="Refused sales"
      endpoint={endpoints.refusedSales}
      args={{ id: route.params.id }}
      row={({ externalId, pump, volume, reason, receivedAt }) => (
        <ListRow
          icon="x-circle"
          tone="amber"
          title={dotted(pump && `Pump ${pump}`, volume && formatVolume(volume)) || 'Unreadable sale'}
          subtitle={dotted(formatMoment(wallTime(receivedAt)), externalId)}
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
