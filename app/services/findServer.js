import { originsFor } from '../utils/typedAddress';
import { request, UNREACHABLE } from './http';

const TIMEOUT_MS = 5000;

function problemWith(origins, replies) {
  if (origins.length === 0) return 'Enter an address such as pumps.example.com or 192.168.1.20:3000';
  if (replies.some(({ error }) => error?.status >= 500)) return 'That server is not ready. Try again in a moment';
  if (replies.some(({ error }) => error?.status !== UNREACHABLE)) return 'That is not a Fuel Pump Monitoring server';
  return `No server answers at ${origins.at(-1)}. Check the address and your connection`;
}

/** Asks each origin that a typed address may mean. Gives the best that is our server as `data`, or a form's `error`. */
export async function findServer(address) {
  const origins = originsFor(address);
  const replies = origins.map((origin) => request({ origin }, { url: '/health', timeout: TIMEOUT_MS }));
  for (const [index, reply] of replies.entries()) {
    if ((await reply).data?.status === 'ok') return { data: origins[index] };
  }
  return { error: { fields: { address: problemWith(origins, await Promise.all(replies)) } } };
}
