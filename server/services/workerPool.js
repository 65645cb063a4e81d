import { Piscina } from 'piscina';

// Requests get the processor first. Only on Linux is that priority the thread's own and not the whole process's.
const niceIncrement = process.platform === 'linux' ? 15 : 0;

/** Threads that start when needed and return their memory once idle. */
export const createWorkerPool = (file, options) =>
  new Piscina({ filename: file.href, minThreads: 0, idleTimeout: 30_000, niceIncrement, ...options });
