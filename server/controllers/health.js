import { lastNumber } from '../models/counters.js';

export async function show({ db }) {
  await lastNumber(db, 'sales');
  return { status: 'ok' };
}
