import { useSelector } from 'react-redux';
import { SendFailure } from '../../components/forms/SendFailure';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { ONCE, useLiveQuery } from '../../hooks/useLiveQuery';
import { endpoints } from '../../store/endpoints';
import { selectUser } from '../../store/session';

/** Shown only if the server has been given a mail server. */
export function MailToggle() {
  const user = useSelector(selectUser);
  const available = useLiveQuery(endpoints.mail, {}, ONCE).data?.available;
  const [save, { error, isLoading, originalArgs }] = endpoints.savePreferences.useMutation();
  if (!available || !user) return null;
  return (
    <>
      <SwitchRow
        icon="mail"
        label="Email"
        hint={`Critical alerts, silent gateways and offline pumps, to ${user.email}.`}
        value={(isLoading ? originalArgs : user).mailAlerts}
        onValueChange={(mailAlerts) => save({ mailAlerts })}
      />
      <SendFailure error={error} />
    </>
  );
}
