import { unavailable } from '../errors.js';

/** Healthy means that the database takes writes, so this makes one. */
export async function show({ serverRun, writeHealth }) {
  await serverRun.mark();
  if (writeHealth.isFailing()) throw unavailable('Sales could not be stored a moment ago. The disk may be full.');
  return { status: 'ok' };
}
