// Carries on with the long work of an edit whose server stopped before it was done.
import { pumpsWithAwaitingSales } from '../../models/refusedSales.js';
import { applyAwaitingSales } from '../awaitingSales.js';
import { finishRecounts } from '../recount.js';

export const everyMs = 15_000;

export async function run(services) {
  for (const pump of await pumpsWithAwaitingSales(services.db)) await applyAwaitingSales(services, pump);
  await finishRecounts(services);
}
