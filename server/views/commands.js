import { expiryOf, progressOf } from '../rules/commands.js';
import { isoTime } from '../rules/time.js';
import { pick } from './pick.js';

export function commandView(command, now) {
  const { state, doneAt } = progressOf(command, now);
  return {
    ...pick(command, ['id', 'dispenserId', 'type', 'reason', 'issuedBy', 'message']),
    state,
    issuedAt: isoTime(command.issuedAt),
    doneAt: isoTime(doneAt),
  };
}

export const gatewayCommandView = (command, now) => ({
  id: command.id,
  pump: command.pumpNumber,
  type: command.type,
  expiresInMs: expiryOf(command) - now,
});
