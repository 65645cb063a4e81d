// Gateway keys and one-time codes are random and long, so a fast hash protects them as well as a slow one would.
import { createHash, randomBytes, randomInt } from 'node:crypto';

// Nothing that is easily mistaken when read aloud or copied by hand: no 0, O, 1, I or L.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const digestOf = (text) => createHash('sha256').update(text).digest('hex');

export const newGatewayKey = () => `gw_${randomBytes(24).toString('hex')}`;

export function newCode() {
  const letters = Array.from({ length: 12 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return { code: letters.match(/.{4}/g).join('-'), codeHash: digestOf(letters) };
}
