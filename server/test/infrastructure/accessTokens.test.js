import {expect, test} from 'vitest';
import {createAccessTokens} from '../../src/modules/auth/accessTokens.js';

test('refuses a token that it has accepted, once it expires', async () => {
  const {signToken, verifyToken} = createAccessTokens('a-test-secret-of-at-least-32-characters');
  const accessToken = await signToken(
    {userId: 'ann', sessionId: '1'},
    new Date('2026-02-02T09:00:00Z'),
  );
  await verifyToken(accessToken, new Date('2026-02-02T09:14:59Z'));

  const result = verifyToken(accessToken, new Date('2026-02-02T09:15:00Z'));

  await expect(result).rejects.toMatchObject({code: 'token_invalid'});
});
