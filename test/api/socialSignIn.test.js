import assert from 'node:assert/strict';
import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE, SECOND } from '@maplehound/rules/time';
import { createApiClient } from '../../dev/apiClient.js';
import { createStandInIssuer } from '../../dev/standIns/issuer.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { buildSocialInput } from '../helpers/socialSignIn.js';
import { TEST_START } from '../helpers/testBackend.js';
import { addOwner, createUniqueEmail } from '../helpers/users.js';

const backend = await startSharedBackend();
const visitor = createApiClient(backend.apiUrl);
const START_SECONDS = Date.parse(TEST_START) / SECOND;

const postInput = (input) => visitor.post('/auth/social', input);
const signIn = async (email, claims) => postInput(await buildSocialInput(backend.issuer, email, claims));
const encodeSegment = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

function assertInvalidToken({ status, body }) {
  assert.deepEqual([status, body.code], [401, 'invalid_token']);
}

test('GET /config lists each issuer', async () => {
  assert.deepEqual((await visitor.ok.get('/config')).socialIssuers, [backend.issuer.config]);
});

test('a new verified address creates an account with no role', async () => {
  const email = createUniqueEmail();
  const { body: tokens } = await signIn(email);
  const me = await createApiClient(backend.apiUrl, () => tokens.accessToken).ok.get('/me');
  assert.deepEqual([me.email, me.roles], [email, []]);
});

test('a verified address joins the existing account, in any letter case', async () => {
  const owner = await addOwner(backend);
  assert.equal((await signIn(owner.email.toUpperCase())).body.userId, owner.id);
});

for (const emailVerified of [false, 'false', undefined]) {
  test(`email_verified ${JSON.stringify(emailVerified)} joins no account`, async () => {
    const owner = await addOwner(backend);
    const { status, body } = await signIn(owner.email, { email_verified: emailVerified });
    assert.deepEqual([status, body.code], [403, 'email_unverified']);
    assert.deepEqual(await backend.db('identities').where({ userId: owner.id }), []);
  });
}

test('a non-ASCII address that lower-cases to another user’s joins no account', async () => {
  await addOwner(backend, { email: 'kim@example.com' });
  const kelvinSign = '\u212A';
  assert.equal((await signIn(`${kelvinSign}im@example.com`)).status, 403);
});

test('a known identity keeps its account when its address becomes another user’s', async () => {
  const sub = randomUUID();
  const first = await signIn(createUniqueEmail(), { sub });
  const second = await signIn((await addOwner(backend)).email, { sub });
  assert.equal(second.body.userId, first.body.userId);
});

const INVALID_CLAIMS = {
  'the wrong issuer': { iss: 'https://other.example' },
  'the wrong audience': { aud: 'other-app' },
  'another authorised party': { aud: ['maplehound', 'other-app'], azp: 'other-app' },
  'the wrong nonce': { nonce: hash('sha256', 'other') },
  'no nonce': { nonce: undefined },
  'a past expiry': { exp: START_SECONDS - 60 },
  'no expiry': { exp: undefined },
  'an issue time an hour ago': { iat: START_SECONDS - 3600 },
  'no subject': { sub: undefined },
};

for (const [description, claims] of Object.entries(INVALID_CLAIMS)) {
  test(`a token with ${description} is rejected`, async () => {
    assertInvalidToken(await signIn(createUniqueEmail(), claims));
  });
}

test('a token signed with an unknown key is rejected', async () => {
  const otherIssuer = await createStandInIssuer({ siteUrl: backend.standInUrl, clock: backend.clock });
  assertInvalidToken(await postInput(await buildSocialInput(otherIssuer, createUniqueEmail())));
});

test('a token with an edited payload is rejected', async () => {
  const input = await buildSocialInput(backend.issuer, createUniqueEmail());
  const [header, payload, signature] = input.idToken.split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url')), email: createUniqueEmail() };
  assertInvalidToken(
    await postInput({ ...input, idToken: `${header}.${encodeSegment(claims)}.${signature}` }),
  );
});

test('an unsigned token is rejected', async () => {
  const input = await buildSocialInput(backend.issuer, createUniqueEmail());
  const idToken = `${encodeSegment({ alg: 'none' })}.${input.idToken.split('.')[1]}.`;
  assertInvalidToken(await postInput({ ...input, idToken }));
});

test('text that is not a JWT is rejected', async () => {
  const input = await buildSocialInput(backend.issuer, createUniqueEmail());
  assertInvalidToken(await postInput({ ...input, idToken: 'hello' }));
});

test('a token is rejected when sent with its own nonce claim as the nonce', async () => {
  const input = await buildSocialInput(backend.issuer, createUniqueEmail());
  assertInvalidToken(await postInput({ ...input, nonce: hash('sha256', input.nonce) }));
});

test('an issuer that is not in the settings is rejected', async () => {
  const apiUrl = await backend.startExtraServer({ settings: { ...backend.settings, socialIssuers: [] } });
  const input = await buildSocialInput(backend.issuer, createUniqueEmail());
  assertInvalidToken(await createApiClient(apiUrl).post('/auth/social', input));
});

test('of five concurrent requests with one token, one signs in', async () => {
  const input = await buildSocialInput(backend.issuer, createUniqueEmail());
  const responses = await Promise.all(Array.from({ length: 5 }, () => postInput(input)));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401, 401, 401, 401]);
});

test('a long-lived token cannot be replayed at any later time', async () => {
  const input = await buildSocialInput(backend.issuer, createUniqueEmail(), { exp: START_SECONDS + 3600 });
  assert.equal((await postInput(input)).status, 200);
  for (let minute = 1; minute <= 13; minute += 1) {
    backend.clock.advance(MINUTE);
    assertInvalidToken(await postInput(input));
  }
});

test('a failed discovery request is a 503 that names the issuer', async () => {
  const issuer = `${backend.standInUrl}/missing`;
  const socialIssuers = [{ ...backend.issuer.config, issuer }];
  const apiUrl = await backend.startExtraServer({ settings: { ...backend.settings, socialIssuers } });
  const input = await buildSocialInput(backend.issuer, createUniqueEmail(), { iss: issuer });
  const { status, body } = await createApiClient(apiUrl).post('/auth/social', { ...input, issuer });
  assert.equal(status, 503);
  assert.match(body.message, /^Demo ID isn’t answering/);
});

test('a token with no key id is invalid if the issuer has several keys', async () => {
  const issuer = `${backend.standInUrl}/two-keys`;
  const generateKey = () =>
    generateKeyPairSync('ec', { namedCurve: 'P-256' }).publicKey.export({ format: 'jwk' });
  backend.site.app
    .get('/two-keys/.well-known/openid-configuration', (_, response) =>
      response.json({ jwks_uri: `${issuer}/jwks` }),
    )
    .get('/two-keys/jwks', (_, response) => response.json({ keys: [generateKey(), generateKey()] }));
  const apiUrl = await backend.startExtraServer({
    settings: { ...backend.settings, socialIssuers: [{ ...backend.issuer.config, issuer }] },
  });
  const input = {
    issuer,
    idToken: `${encodeSegment({ alg: 'ES256' })}.${encodeSegment({})}.AAAA`,
    nonce: randomUUID(),
  };
  assertInvalidToken(await createApiClient(apiUrl).post('/auth/social', input));
});
