import { pino } from 'pino';

/** Logs to standard output, and drops a line that cannot be written. Pino's own stream blocks on a full disk. */
export const createLogger = (level) =>
  pino(
    { level },
    process.stdout.on('error', () => {}),
  );

/** The parts of an error that are safe to log. A driver's other fields can quote whole rows. */
export const loggable = ({ code, message, stack }) => ({ error: { code, message, stack } });
