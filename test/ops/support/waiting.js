import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 60_000;
const cleanUps = [];

/** Undoes something after the current test, the latest first. */
export const afterTest = (cleanUp) => cleanUps.unshift(cleanUp);

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});

/** Gives the first truthy result of `look`. */
export async function until(look) {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(20)) {
    const found = await look();
    if (found) return found;
  }
  throw new Error(`Gave up waiting for ${look}`);
}
