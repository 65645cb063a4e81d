/** The parts of an error that are safe to log. A driver's other fields can quote whole rows. */
export const loggable = ({ code, message, stack }) => ({ error: { code, message, stack } });
