import { availableParallelism } from 'node:os';
import { tooMany } from '../errors.js';
import { createWorkerPool } from './workerPool.js';

const MAX_WAITING = 300;

/** bcrypt in threads of its own, so that neither requests nor reports wait for it, nor it for them. */
export function createPasswords() {
  const maxThreads = availableParallelism() > 3 ? 2 : 1;
  const pool = createWorkerPool(new URL('./passwordWorker.js', import.meta.url), { name: 'hash', maxThreads });

  async function run(name, task) {
    if (pool.queueSize >= MAX_WAITING) throw tooMany('The server is busy signing people in. Try again in a moment.');
    return pool.run(task, { name });
  }

  return {
    hash: (password) => run('hash', { password }),
    matches: (password, passwordHash) => run('matches', { password, passwordHash }),
    close: () => pool.destroy(),
  };
}
