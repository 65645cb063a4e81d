import { SILENCE_LIMIT_MS } from './liveness.js';

export const COMMAND_TIMEOUT_MS = 30_000;

export const expiryOf = (command) => command.issuedAt + COMMAND_TIMEOUT_MS;

/** A command's `state` and `doneAt` now. Nothing has to run for a command to time out. */
export const progressOf = (command, now) =>
  command.state === 'pending' && now > expiryOf(command)
    ? { state: 'timed_out', doneAt: expiryOf(command) }
    : { state: command.state, doneAt: command.doneAt };

/** Whether a heartbeat's change of lock is the pump obeying a recent command whose answer has not come. */
export const explainsLockChange = (command, dispenser, type, now) =>
  command?.type === type &&
  command.obeyed === null &&
  command.issuedAt >= (dispenser.lockChangedAt ?? 0) &&
  now <= expiryOf(command) + SILENCE_LIMIT_MS;
