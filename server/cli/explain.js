const ADVICE = {
  'listen EADDRINUSE': ({ port }) =>
    `Port ${port} is already in use. Stop the other program, or set PORT to a free one.`,
  'listen EACCES': ({ port }) => `This user may not listen on port ${port}. Set PORT to 1024 or above.`,
  'listen EADDRNOTAVAIL': ({ address }) => `HOST: ${address} is not an address of this machine.`,
  'open EEXIST': ({ path }) => `${path} already exists. Choose a new name.`,
  'open ENOENT': ({ path }) => `${path} cannot be opened. Check that its folder exists.`,
};

/** One line on why a command failed. */
export function explain(error) {
  const advice = ADVICE[`${error.syscall} ${error.code}`];
  if (advice) return advice(error);
  if (error.syscall === 'mkdir') return `DATA_DIR: ${error.path} cannot be used as a folder (${error.code}).`;
  // A connection tried on several addresses fails with no message of its own.
  const [line] = (error.message || error.errors[0].message).split('\n');
  if (error.outage) return `The database is unavailable: ${line}`;
  return error.cause ? `${line}: ${explain(error.cause)}` : line;
}
