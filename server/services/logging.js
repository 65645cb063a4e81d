import { pino } from 'pino';

/** Logs through the console, which drops a line that it cannot write. Pino's own stream blocks on a full disk. */
export const createLogger = (level) => pino({ level }, { write: (line) => console.log(line.trimEnd()) });

/** The parts of an error that are safe to log. A driver's other fields can quote whole rows. */
export const loggable = ({ code, message, stack }) => ({ error: { code, message, stack } });
