import { CLOCK_TOLERANCE_MS, SILENCE_LIMIT_MS } from './liveness.js';

export const COMMAND_TIMEOUT_MS = 30_000;

export const expiryOf = (command) => command.issuedAt + COMMAND_TIMEOUT_MS;

/** One that seems to be issued in the future is of unknown age, since the clock has been set back. */
export const isOverdue = (command, now) =>
  command.state === 'pending' && (now > expiryOf(command) || command.issuedAt > now + CLOCK_TOLERANCE_MS);

export const timedOut = (command) => ({ state: 'timed_out', doneAt: expiryOf(command) });

/** A command's `state` and `doneAt` now, whether or not its time-out has been stored yet. */
export const progressOf = (command, now) =>
  isOverdue(command, now) ? timedOut(command) : { state: command.state, doneAt: command.doneAt };

/** Whether a heartbeat's change of lock is the pump obeying a recent command. */
export const explainsLockChange = (command, type, now) =>
  command?.type === type &&
  Boolean(command.obeyed ?? true) &&
  !command.tookEffect &&
  Math.abs(now - command.issuedAt) <= COMMAND_TIMEOUT_MS + SILENCE_LIMIT_MS;
