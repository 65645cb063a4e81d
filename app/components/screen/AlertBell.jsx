import { memo } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { endpoints } from '../../store/endpoints';
import { joinWithCommas } from '../../utils/words';
import { RoundButton } from '../common/RoundButton';

/** Opens Alerts. Its badge counts what nobody has acknowledged, at all of the user's sites. */
export const AlertBell = memo(function AlertBell({ open = 0, clearedUnseen = 0 }) {
  const navigateTo = useNavigateTo();
  return (
    <RoundButton
      icon="bell"
      label={joinWithCommas('Alerts', open && `${open} open`, clearedUnseen && `${clearedUnseen} cleared unseen`)}
      badge={open + clearedUnseen}
      onPress={() => navigateTo.alerts({ clearedUnseen: open === 0 && clearedUnseen > 0 })}
    />
  );
});

function countsFromDashboard(replies) {
  const reply = replies.find(({ endpointName }) => endpointName === 'dashboard');
  return (
    reply && {
      data: { open: reply.data.openAlertsAnywhere, clearedUnseen: reply.data.clearedUnseenAnywhere },
      receivedAt: reply.receivedAt,
    }
  );
}

/** The bell of a tab whose own reply has no counts. */
export function LiveAlertBell() {
  const { data } = useLiveQuery(endpoints.alertCounts, undefined, { fallback: countsFromDashboard });
  return <AlertBell {...data} />;
}
