export const everyMs = 1000;

export const run = ({ mailRunner }) => mailRunner?.step();
