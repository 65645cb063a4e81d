import { useState } from 'react';
import { useSelector } from 'react-redux';
import { mayControl } from '../../../validation/permissions';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { TimeAgo } from '../../components/forecourt/TimeAgo';
import { useAccountRefresh } from '../../hooks/useAccountRefresh';
import { selectUser } from '../../store/session';
import { COMMANDS, CommandSheet } from './CommandSheet';

function Outcome({ command: { type, state, message, issuedAt } }) {
  const { word } = COMMANDS[type];
  const age = <TimeAgo time={issuedAt} />;
  if (state === 'timed_out')
    return (
      <Notice
        icon="clock"
        tone="amber"
        message={
          <>
            {word} sent {age} timed out: the site did not answer within 30 s.
          </>
        }
      />
    );
  if (state === 'failed')
    return (
      <Notice
        message={
          <>
            {word} sent {age} failed: {message ?? 'the site gave no reason.'}
          </>
        }
      />
    );
  return (
    <Text type="caption" tone="muted" align="center">
      {state === 'pending' ? (
        `${word} sent. Waiting up to 30 s for the site.`
      ) : (
        <>
          {word} confirmed by the site {age}.
        </>
      )}
    </Text>
  );
}

export function LockControl({ dispenser, offline }) {
  useAccountRefresh();
  const user = useSelector(selectUser);
  const [confirming, setConfirming] = useState(null);
  const [sent, setSent] = useState(null);
  const allowed = user && mayControl(user);

  // The command just sent counts until a reading includes it, so the button is never free in between.
  const command = sent && !(dispenser.command?.issuedAt >= sent.issuedAt) ? sent : dispenser.command;
  const pending = command?.state === 'pending';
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
      {command && <Outcome command={command} />}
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
