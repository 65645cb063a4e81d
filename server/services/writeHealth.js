import { isOutage } from '../database/index.js';
import { LockBusy } from '../database/transactions.js';

// Longer than a gateway waits before it sends a batch again.
const REMEMBER_MS = 10_000;

/** Remembers whether the latest batch of sales could be stored. A nearly full disk still takes the smallest writes. */
export function createWriteHealth() {
  let failedAt = -Infinity;
  return {
    isFailing: () => performance.now() - failedAt < REMEMBER_MS,

    /** Gives the outcome of `writing`, and notes it. */
    async track(writing) {
      try {
        const outcome = await writing;
        failedAt = -Infinity;
        return outcome;
      } catch (error) {
        if (isOutage(error) && !(error instanceof LockBusy)) failedAt = performance.now();
        throw error;
      }
    },
  };
}
