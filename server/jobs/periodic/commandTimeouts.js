import { timeOutOverdue, unansweredCommands } from '../../models/commands.js';

export const everyMs = 1000;

export const run = async ({ db, clock }) => timeOutOverdue(db, await unansweredCommands(db), clock());
