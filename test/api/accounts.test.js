import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@maplehound/rules/time';
import { createApiClient } from '../../dev/apiClient.js';
import { addOwner, addPhoto, createUniqueEmail } from '../helpers/users.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { connectSocket } from '../helpers/sockets.js';

const backend = await startSharedBackend();
const visitor = createApiClient(backend.apiUrl);
const holding = (tokens) => createApiClient(backend.apiUrl, () => tokens.accessToken);

async function getLatestCode(email) {
  await visitor.ok.post('/auth/login', { email });
  return backend.mail.getLatestCode(email);
}

const signIn = async (email = createUniqueEmail()) =>
  visitor.ok.post('/auth/login', { email, code: await getLatestCode(email) });
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

test('I1: an address and a code sign in however they are spaced or capitalised', async () => {
  const first = await signIn('alex@example.com');
  await visitor.ok.post('/auth/login', { email: ' Alex@Example.COM ' });
  const code = backend.mail.getLatestCode('alex@example.com').replace(/^.../, '$& ');
  const second = await visitor.ok.post('/auth/login', { email: ' Alex@Example.COM ', code });
  assert.equal(second.userId, first.userId);
});

test('asking for a code answers the same for known and unknown addresses', async () => {
  const { email } = await addOwner(backend);
  assert.deepEqual(
    await visitor.post('/auth/login', { email }),
    await visitor.post('/auth/login', { email: createUniqueEmail() }),
  );
});

test('a code works once, and is stored hashed', async () => {
  const email = createUniqueEmail();
  const code = await getLatestCode(email);
  assert.doesNotMatch(JSON.stringify(await backend.db('signInCodes')), new RegExp(`${code}|${email}`));
  assert.equal((await visitor.post('/auth/login', { email, code })).status, 200);
  assert.equal((await visitor.post('/auth/login', { email, code })).status, 422);
});

test('a code lasts ten minutes', async () => {
  const email = createUniqueEmail();
  const code = await getLatestCode(email);
  backend.clock.advance(10 * MINUTE);
  assert.match((await visitor.post('/auth/login', { email, code })).body.fields.code, /no longer works/);
});

test('a code allows five tries, even at once', async () => {
  const email = createUniqueEmail();
  const code = await getLatestCode(email);
  const guesses = await Promise.all(
    Array.from({ length: 9 }, () => visitor.post('/auth/login', { email, code: otherThan(code) })),
  );
  assert.equal(guesses.filter(({ body }) => /isn’t right/.test(body.message)).length, 5);
  assert.equal((await visitor.post('/auth/login', { email, code })).status, 422);
});

test('the sixth code in an hour is refused, on any server', async () => {
  const email = createUniqueEmail();
  await Promise.all(Array.from({ length: 5 }, () => getLatestCode(email)));
  const { status, body } = await createApiClient(await backend.startExtraServer()).post('/auth/login', {
    email,
  });
  assert.equal(status, 429);
  assert.match(body.message, /5 sign-in codes an hour/);
});

test('a dead mail server is reported, not hidden', async (t) => {
  backend.mail.setDown(true);
  t.after(() => backend.mail.setDown(false));
  assert.equal(
    (await visitor.post('/auth/login', { email: createUniqueEmail() })).body.code,
    'mail_unavailable',
  );
});

test('an access token lasts 15 minutes, and a refresh token 30 days', async () => {
  const tokens = await signIn();
  backend.clock.advance(15 * MINUTE);
  assert.equal((await holding(tokens).get('/me')).status, 401);
  const renewed = await visitor.ok.post('/auth/refresh', tokens);
  assert.equal((await holding(renewed).get('/me')).status, 200);
  backend.clock.advance(30 * DAY);
  assert.equal((await visitor.post('/auth/refresh', renewed)).status, 401);
});

test('a refresh token survives a lost reply, and retires once its replacement is used', async () => {
  const tokens = await signIn();
  await visitor.ok.post('/auth/refresh', tokens);
  const renewed = await visitor.ok.post('/auth/refresh', tokens);
  await visitor.ok.post('/auth/refresh', renewed);
  assert.equal((await visitor.post('/auth/refresh', tokens)).status, 401);
});

test('signing out ends that session’s tokens and sockets, and no other session', async () => {
  const email = createUniqueEmail();
  const [phone, laptop] = [await signIn(email), await signIn(email)];
  const dropped = (await connectSocket(backend, { getTokens: () => phone })).waitForEvent('disconnect');
  await holding(phone).ok.post('/auth/logout');
  await dropped;
  assert.equal((await holding(phone).get('/me')).status, 401);
  assert.equal((await visitor.post('/auth/refresh', phone)).status, 401);
  await assert.rejects(connectSocket(backend, { getTokens: () => phone }), /Sign in/);
  assert.equal((await holding(laptop).get('/me')).status, 200);
});

test('a role needs a whole profile, which is stored clean', async () => {
  const me = holding(await signIn());
  assert.deepEqual(Object.keys((await me.patch('/me', { roles: ['owner'] })).body.fields).sort(), [
    'city',
    'displayName',
    'phone',
    'postalCode',
  ]);
  const saved = await me.ok.patch('/me', {
    roles: ['owner'],
    displayName: '  Zoë   Côté ',
    phone: '1 416 555 0123',
    city: 'montreal',
    postalCode: 'h2x1y4',
  });
  assert.deepEqual(
    [saved.displayName, saved.phone, saved.city, saved.postalCode],
    ['Zoë Côté', '+14165550123', 'Montréal', 'H2X 1Y4'],
  );
});

test('nobody can make themselves an agent, blank their name, or wear another’s photo', async () => {
  const [owner, other] = [await addOwner(backend), await addOwner(backend)];
  assert.equal((await owner.patch('/me', { roles: ['agent'] })).status, 422);
  for (const field of ['displayName', 'phone', 'city', 'postalCode'])
    assert.equal((await owner.patch('/me', { [field]: ' ' })).status, 422);
  assert.ok((await owner.patch('/me', { photoId: await addPhoto(backend, other.id) })).body.fields.photoId);
});

test('a blank field is refused before a role is chosen, too', async () => {
  const me = holding(await signIn());
  for (const field of ['displayName', 'phone', 'city', 'postalCode'])
    assert.equal((await me.patch('/me', { [field]: '' })).status, 422);
});
