import { Piscina } from 'piscina';

/** Threads that start when needed and return their memory once idle. */
export const createWorkerPool = (file, options) =>
  new Piscina({ filename: file.href, minThreads: 0, idleTimeout: 30_000, ...options });
