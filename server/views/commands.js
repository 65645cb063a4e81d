import { expiryOf, progressOf } from '../rules/commands.js';
import { isoTime } from '../rules/time.js';
import { pick } from './pick.js';

export function commandView(command, now) {
  const { state, doneAt } = progressOf(command, now);
  return {
    ...pick(command, ['id', 'dispenserId', 'type', 'reason', 'issuedBy', 'message']),
    state,
    obeyed: command.obeyed === null ? null : Boolean(command.obeyed),
    tookEffect: Boolean(command.tookEffect),
    issuedAt: isoTime(command.issuedAt),
    expiresAt: isoTime(expiryOf(command)),
    doneAt: isoTime(doneAt),
  };
}

export const gatewayCommandView = (command, now) => ({
  id: command.id,
  pump: command.pumpNumber,
  type: command.type,
  expiresInMs: expiryOf(command) - now,
});
