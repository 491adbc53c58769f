import {createHash} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createAccessTokens} from '../../src/modules/auth/accessTokens.js';
import {createUser, readBody} from '../support/factories.js';
import {queryAsOwner, server} from '../support/server.js';

const REFUSED = {status: 401, body: {code: 'refresh_token_invalid'}};

function refreshTokens({refreshToken}) {
  return server.anonymousClient.post('/auth/refresh', {refreshToken});
}

function getProfile({accessToken}) {
  return server.anonymousClient.get('/me', {}, {Authorization: `Bearer ${accessToken}`});
}

function signOut({refreshToken}) {
  return server.anonymousClient.post('/auth/sign-out', {refreshToken});
}

describe('an access token', () => {
  test.each([
    ['2026-02-02T09:14:59Z', 200],
    ['2026-02-02T09:15:00Z', 401],
  ])('from 09:00 gives at %s status %i', async (instant, status) => {
    server.clock.setTime('2026-02-02T09:00:00Z');
    const {tokens} = await createUser();

    server.clock.setTime(instant);

    expect(await getProfile(tokens)).toMatchObject({status});
  });

  test('is refused when another secret signed it', async () => {
    const accessToken = await createAccessTokens('x'.repeat(32)).signToken(
      await createUser(),
      new Date(),
    );

    expect(await getProfile({accessToken})).toMatchObject({
      status: 401,
      body: {code: 'token_invalid'},
    });
  });
});

describe('a refresh token', () => {
  test('gives a working access token', async () => {
    const user = await createUser();

    const tokens = await readBody(refreshTokens(user.tokens));

    expect(await getProfile(tokens)).toMatchObject({body: {user: {id: user.userId}}});
  });

  test('is refused once its successor has been used', async () => {
    const {tokens} = await createUser();
    await readBody(refreshTokens(await readBody(refreshTokens(tokens))));

    expect(await refreshTokens(tokens)).toMatchObject(REFUSED);
  });

  test('survives a lost response, whose token it revokes', async () => {
    const {tokens} = await createUser();
    const lostTokens = await readBody(refreshTokens(tokens));

    const retriedTokens = await readBody(refreshTokens(tokens));

    expect(await refreshTokens(lostTokens)).toMatchObject(REFUSED);
    expect(await refreshTokens(retriedTokens)).toMatchObject({status: 200});
  });

  test('is stored only as its hash', async () => {
    const {tokens, sessionId} = await createUser();

    const [session] = await queryAsOwner('select * from sessions where id = $1', [sessionId]);

    expect(session.refresh_token_hash).toEqual(
      createHash('sha256').update(tokens.refreshToken).digest(),
    );
    expect(JSON.stringify(session)).not.toContain(tokens.refreshToken);
  });

  test('expires after 90 days without use', async () => {
    server.clock.setTime('2026-01-01T00:00:00Z');
    const {tokens} = await createUser();

    server.clock.setTime('2026-04-01T00:00:00Z');

    expect(await refreshTokens(tokens)).toMatchObject(REFUSED);
  });
});

describe('signing out', () => {
  test('revokes both tokens', async () => {
    const {tokens} = await createUser();

    await readBody(signOut(tokens));

    expect([await getProfile(tokens), await refreshTokens(tokens)]).toMatchObject([
      {status: 401, body: {code: 'session_revoked'}},
      REFUSED,
    ]);
  });

  test("keeps the user's other device signed in", async () => {
    const user = await createUser();
    const otherDevice = await createUser({subject: user.userId, email: user.email});

    await readBody(signOut(user.tokens));

    expect(await getProfile(otherDevice.tokens)).toMatchObject({status: 200});
  });

  test('can be repeated', async () => {
    const {tokens} = await createUser();
    await readBody(signOut(tokens));

    expect(await signOut(tokens)).toMatchObject({status: 204});
  });
});
