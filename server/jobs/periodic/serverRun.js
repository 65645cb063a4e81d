export const everyMs = 5000;

export const run = ({ serverRun }) => serverRun.mark();
