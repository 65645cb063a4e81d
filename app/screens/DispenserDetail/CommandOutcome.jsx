import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { TimeAgo } from '../../components/forecourt/TimeAgo';
import { COMMANDS } from './CommandSheet';

const Caption = (props) => <Text type="caption" tone="muted" align="center" {...props} />;

/** What the pump did about its latest command. `overdue` says that its 30 s have passed with no news on this phone. */
export function CommandOutcome({ command: { type, state, obeyed, tookEffect, message, issuedAt }, overdue }) {
  const { word } = COMMANDS[type];
  const age = <TimeAgo time={issuedAt} />;
  const notice = (words, props) => (
    <Notice
      icon="clock"
      tone="amber"
      message={
        <>
          {word} sent {age} {words}
        </>
      }
      {...props}
    />
  );

  if (tookEffect || state === 'acknowledged') {
    return (
      <Caption>
        {word} {state === 'timed_out' ? 'carried out late' : 'confirmed'} by the site {age}.
      </Caption>
    );
  }
  if (obeyed === false)
    return notice(`failed: ${message ?? 'the site gave no reason.'}`, { icon: 'alert-circle', tone: 'red' });
  if (obeyed) return notice(`was answered late, and the pump has reported since that it is not ${type}ed.`);
  if (state === 'timed_out') return notice('timed out: the site did not answer within 30 s.');
  if (overdue) return notice('has had its 30 s. Its outcome shows once this phone is back online.');
  return <Caption>{word} sent. Waiting up to 30 s for the site.</Caption>;
}
