import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';

const seconds = (time) => Math.floor(time / 1000);

/** Signs and reads the tokens that name a row of `sessions`. */
export function createTokens(secret) {
  const key = createSecretKey(secret, 'hex');
  return {
    sign: (session, now) => jwt.sign({ jti: session.id, iat: seconds(now), exp: seconds(session.expiresAt) }, key),

    sessionIdOf(token, now) {
      try {
        return jwt.verify(token, key, { algorithms: ['HS256'], clockTimestamp: seconds(now) }).jti;
      } catch {
        return null;
      }
    },
  };
}
