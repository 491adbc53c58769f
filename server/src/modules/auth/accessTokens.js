import {createSecretKey} from 'node:crypto';
import {jwtVerify, SignJWT} from 'jose';
import {LRUCache} from 'lru-cache';
import {UnauthorizedError} from '../../errors.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;
const ALGORITHM = 'HS256';
const MAX_CACHED_TOKEN_COUNT = 10_000;

/** An access token is a JWT that names the user and the session. Each request checks that the session still exists. */
export function createAccessTokens(secret) {
  const key = createSecretKey(secret, 'utf8');
  // Spares a token's later requests the signature check. It says nothing about the session.
  const verifiedPayloads = new LRUCache({max: MAX_CACHED_TOKEN_COUNT});

  function signToken({userId, sessionId}, now) {
    return new SignJWT({sid: sessionId})
      .setProtectedHeader({alg: ALGORITHM})
      .setSubject(userId)
      .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
      .sign(key);
  }

  async function readPayload(accessToken, now) {
    const cachedPayload = verifiedPayloads.get(accessToken);
    if (cachedPayload && now.getTime() < cachedPayload.exp * 1000) {
      return cachedPayload;
    }
    const {payload} = await jwtVerify(accessToken, key, {
      algorithms: [ALGORITHM],
      currentDate: now,
    });
    verifiedPayloads.set(accessToken, payload);
    return payload;
  }

  async function verifyToken(accessToken, now) {
    if (!accessToken) {
      throw new UnauthorizedError('token_missing', 'the request has no bearer token');
    }
    try {
      const payload = await readPayload(accessToken, now);
      return {userId: payload.sub, sessionId: payload.sid};
    } catch (error) {
      throw new UnauthorizedError('token_invalid', `the access token is invalid: ${error.message}`);
    }
  }

  return {signToken, verifyToken};
}
