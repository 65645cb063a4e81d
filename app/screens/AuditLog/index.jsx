import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { Text } from '../../components/common/Text';
import { PagedScreen } from '../../components/screen/PagedScreen';
import { endpoints } from '../../store/endpoints';
import { formatMoment, wallTime } from '../../utils/times';
import { joinWithDots } from '../../utils/words';

export function AuditLog() {
  return (
    <PagedScreen
      title="Audit Log"
      endpoint={endpoints.audit}
      row={({ summary, userEmail, actor, at, reason }) => (
        <ListRow
          testID="audit-row"
          icon={userEmail ? 'user' : 'radio'}
          title={summary}
          subtitle={joinWithDots(actor, formatMoment(wallTime(at)))}
        >
          {reason ? <Text type="caption">Reason: {reason}</Text> : null}
        </ListRow>
      )}
      empty={
        <EmptyState
          icon="book-open"
          title="Nothing yet"
          advice="Locks, unlocks, edits and reports are recorded here."
        />
      }
    />
  );
}
