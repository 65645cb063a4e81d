import { useState } from 'react';
import { useSelector } from 'react-redux';
import { mayControl } from '../../../validation/permissions';
import { Button } from '../../components/common/Button';
import { useAccountRefresh } from '../../hooks/useAccountRefresh';
import { useOlderThan } from '../../hooks/useOlderThan';
import { selectUser } from '../../store/session';
import { CommandOutcome } from './CommandOutcome';
import { COMMANDS, CommandSheet } from './CommandSheet';

const COMMAND_TIMEOUT_MS = 30_000;

/** `live` is the reading that `dispenser` comes from. */
export function LockControl({ dispenser, live }) {
  const { offline } = live;
  const clockSkew = useSelector((state) => state.session.clockSkew);
  useAccountRefresh();
  const user = useSelector(selectUser);
  const [confirming, setConfirming] = useState(null);
  const [sent, setSent] = useState(null);
  const allowed = user && mayControl(user);

  // The command just sent counts until a reading includes it, so the button is never free in between.
  const command = sent && !(dispenser.command?.issuedAt >= sent.issuedAt) ? sent : dispenser.command;
  const timeIsUp = useOlderThan(command && Date.parse(command.issuedAt) - clockSkew, COMMAND_TIMEOUT_MS);
  const overdue = timeIsUp && (offline || live.stale);
  const pending = command?.state === 'pending' && !overdue;
  const changedSince = !pending && dispenser.lockChangedAtSite && dispenser.lockChangedAt >= command?.issuedAt;
  const type = dispenser.lockedFlag ? 'unlock' : 'lock';

  function finish(created) {
    setSent(created);
    setConfirming(null);
  }

  return (
    <>
      {allowed && (
        <Button
          kind="tinted"
          title={pending ? 'Pending' : COMMANDS[type].word}
          icon={type}
          tone={COMMANDS[type].tone}
          busy={pending}
          disabled={offline}
          onPress={() => setConfirming(type)}
        />
      )}
      {command && !changedSince && <CommandOutcome command={command} overdue={overdue} />}
      {confirming && (
        <CommandSheet
          type={confirming}
          dispenser={dispenser}
          offline={offline}
          onSent={finish}
          onClose={() => setConfirming(null)}
        />
      )}
    </>
  );
}
