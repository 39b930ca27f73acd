// Sends seeded bad values in every field of every case in helpers/access. For a longer run, set BAD_INPUT_SAMPLES.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { MAX_BATCH_ITEMS, MAX_BODY_BYTES } from '@maplehound/rules/limits';
import { createApiClient } from '../../dev/apiClient.js';
import { carePages } from '@maplehound/server/care/sections';
import { RATE_LIMITS } from '@maplehound/server/core/rateLimits';
import { clientEvents, routes } from '@maplehound/server/subjects';
import { API_CASES } from '../helpers/access/apiCases.js';
import { generateMutations, replaceAtPath } from '../helpers/access/badInput.js';
import { CARE_CASES, PUBLIC_CARE_CASES } from '../helpers/access/careCases.js';
import { EVENT_CASES } from '../helpers/access/eventCases.js';
import { createAccessFixture } from '../helpers/access/fixture.js';
import { buildCareCookie, callApi, callCareTool } from '../helpers/access/requests.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { connectSocket } from '../helpers/sockets.js';
import { createSolidImage } from '../helpers/users.js';

// A 429 would hide what the route does with the input.
const rateLimits = Object.fromEntries(
  Object.entries(RATE_LIMITS).map(([name, limit]) => [name, { ...limit, count: 1_000_000 }]),
);
const backend = await startSharedBackend({ rateLimits });
const fixture = await createAccessFixture(backend);
const signedOutClient = createApiClient(backend.apiUrl);
const agentHeaders = buildCareCookie(await fixture.agent.createSessionToken());

/** Sends each mutation of the request from `build`. `send` resolves to the status. */
async function assertNoServerError(key, build, send) {
  let request = await build(fixture);
  const failures = [];
  for (const { path, value } of generateMutations(key, request)) {
    const status = await send(replaceAtPath(request, path, value));
    if (status >= 500) failures.push(`${status} for ${path.join('.')} = ${inspect(value).slice(0, 80)}`);
    // An accepted request may have used up its record or its id, and later values would stop at a 409.
    if (status < 400 && !/^(GET|PUT|PATCH) /.test(key)) request = await build(fixture);
  }
  assert.deepEqual(failures, []);
}

async function sendRaw(path, { headers, ...options }) {
  const { accessToken } = await fixture.owner.getTokens();
  const response = await fetch(`${backend.apiUrl}${path}`, {
    ...options,
    headers: { authorization: `Bearer ${accessToken}`, origin: backend.apiUrl, ...agentHeaders, ...headers },
  });
  await response.arrayBuffer();
  return response.status;
}

const assertClientError = (status, label) =>
  assert.ok(status >= 400 && status < 500, `${status} for ${label}`);

test('each case has every field of its schema', async () => {
  const cases = [
    ...Object.entries(API_CASES).map(([key, { build }]) => [key, build, routes[key].input]),
    ...Object.entries(EVENT_CASES).map(([key, { build }]) => [key, build, clientEvents[key].input]),
    ...Object.entries(CARE_CASES).map(([key, build]) => [key, build, carePages[key].input]),
  ];
  for (const [key, build, schema] of cases.filter(([, , schema]) => schema?.fields)) {
    const { input } = await build(fixture);
    const missingFields = Object.keys(schema.fields).filter((name) => !(name in input));
    assert.deepEqual(missingFields, [], `${key} lacks ${missingFields}`);
  }
});

const hasNoFields = (key, route) => !route.input && !key.includes(':');

for (const [key, { build }] of Object.entries(API_CASES)) {
  if (hasNoFields(key, routes[key])) continue;
  test(`bad values in ${key} give no 5xx`, () =>
    assertNoServerError(key, build, async (request) => {
      return (await callApi(request.caller ?? signedOutClient, key, request)).status;
    }));
}

for (const [name, { build }] of Object.entries(EVENT_CASES)) {
  test(`bad values in a ${name} frame give no 5xx`, async () => {
    const { send } = await connectSocket(backend, build(fixture).caller);
    await assertNoServerError(
      name,
      build,
      async ({ input }) => (await send(name, input)).error?.status ?? 200,
    );
  });
}

for (const [key, build] of Object.entries({ ...CARE_CASES, ...PUBLIC_CARE_CASES })) {
  if (key === 'POST /sign-out' || (key in carePages && hasNoFields(key, carePages[key]))) continue;
  const headers = key in CARE_CASES ? agentHeaders : {};
  test(`bad values in care ${key} give no 5xx`, () =>
    assertNoServerError(key, build, async (request) => {
      return (await callCareTool(backend, headers, key, request)).status;
    }));
}

test('a body that cannot be parsed is a 4xx', async () => {
  const json = { 'content-type': 'application/json' };
  const form = { 'content-type': 'application/x-www-form-urlencoded' };
  const requests = [
    ...['{', 'null', '7', '[]', '\0', `{"name":${'['.repeat(20_000)}${']'.repeat(20_000)}}`].map((body) => ({
      headers: json,
      body,
    })),
    { headers: { ...json, 'content-encoding': 'gzip' }, body: '{}' },
    { headers: { ...form, 'content-encoding': 'unknown' }, body: 'a=1' },
    { headers: { 'content-type': 'application/json; charset=unknown' }, body: '{}' },
    { headers: { 'content-type': 'multipart/form-data' }, body: 'a' },
    { headers: { 'content-type': 'multipart/form-data; boundary=x' }, body: '--x\r\nbroken' },
    { headers: form, body: 'email=%zz&city=%00' },
    { headers: form, body: 'a=1&'.repeat(2000) },
    {},
  ];
  for (const path of ['/dogs', '/photos', '/events/message.send', '/care/cities', '/care/sign-in']) {
    for (const request of requests)
      assertClientError(await sendRaw(path, { method: 'POST', ...request }), `${path} ${inspect(request)}`);
  }
});

test('a path that cannot be decoded is a 4xx', async () => {
  for (const path of ['/bookings/%zz', '/bookings/%c0%af', '/%00', '/care/cities/%zz', '/care/assets/%00'])
    assertClientError(await sendRaw(path, {}), path);
});

test('a care cookie that is not a token redirects to sign-in', async () => {
  for (const token of ['', '%00', '%zz', 'j:{"a":1}', 'j:null']) {
    const { headers } = await callCareTool(backend, buildCareCookie(token), 'GET /', {});
    assert.match(headers.get('location'), /^\/care\/sign-in/);
  }
});

test('a body over the size limit is a 413', async () => {
  const name = 'x'.repeat(MAX_BODY_BYTES);
  assert.equal((await fixture.owner.post('/dogs', { name })).status, 413);
  assert.equal((await fixture.agent.post('/cities', { city: name })).status, 413);
});

test('a malformed upload is a 422', async () => {
  const jpeg = await createSolidImage(600, 400).toBuffer();
  const photo = new Blob([jpeg]);
  const withPhoto = (name, value) => [
    [name, value],
    ['photo', photo],
  ];
  const forms = [
    [['photo', 'text']],
    [['picture', photo]],
    [['photo', new Blob([])]],
    [['photo', new Blob([jpeg.subarray(0, 200)])]],
    [['photo', new Blob(['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])]],
    withPhoto('photo', photo),
    withPhoto('id', 'a\0b'),
    withPhoto('id', 'x'.repeat(101)),
    withPhoto('id[a]', '1'),
    withPhoto('id[4294967294]', '1'),
  ];
  for (const fields of forms) {
    const form = new FormData();
    for (const [name, value] of fields) form.append(name, value);
    assert.equal((await fixture.owner.post('/photos', form)).status, 422, inspect(fields));
  }
});

test('a socket frame with an unknown name or a payload that is not an object is a 4xx', async () => {
  const { send } = await connectSocket(backend, fixture.walker);
  for (const name of [...Object.keys(EVENT_CASES), 'booking.status', 'constructor', '__proto__', '\0', 7]) {
    for (const payload of [undefined, null, 'text', 7, [], Buffer.from('{}')])
      assertClientError((await send(name, payload)).error.status, `${name} ${inspect(payload)}`);
  }
});

test('a batch over the item limit is a 422', async () => {
  const { caller, input } = EVENT_CASES['walk.point'].build(fixture);
  const points = Array(MAX_BATCH_ITEMS + 1).fill(input.points[0]);
  assert.equal((await caller.post('/events/walk.point', { ...input, points })).status, 422);
});

test('a socket frame over the size limit closes only that socket', async () => {
  const { caller, input } = EVENT_CASES['message.send'].build(fixture);
  const [sender, bystander] = [await connectSocket(backend, caller), await connectSocket(backend, caller)];
  sender.socket.emit('message.send', { ...input, body: 'x'.repeat(MAX_BODY_BYTES) });
  await once(sender.socket, 'disconnect');
  assert.equal((await bystander.send('message.send', input)).data.id, input.id);
});
