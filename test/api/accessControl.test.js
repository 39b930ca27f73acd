// Calls every API route, socket event and care page as each kind of caller. The cases are in helpers/access.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createApiClient } from '../../dev/apiClient.js';
import { assets } from '@maplehound/server/care/assets';
import { createCareRouter } from '@maplehound/server/care/router';
import { clientEvents, routes } from '@maplehound/server/subjects';
import { API_CASES } from '../helpers/access/apiCases.js';
import { CARE_CASES, PUBLIC_CARE_CASES } from '../helpers/access/careCases.js';
import { EVENT_CASES } from '../helpers/access/eventCases.js';
import { createAccessFixture } from '../helpers/access/fixture.js';
import { buildCareCookie, callApi, callCareTool } from '../helpers/access/requests.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { connectSocket } from '../helpers/sockets.js';

const backend = await startSharedBackend();
const fixture = await createAccessFixture(backend);
const agentToken = await fixture.agent.createSessionToken();
const signedOutClient = createApiClient(backend.apiUrl);
const agentTokenClient = createApiClient(backend.apiUrl, () => agentToken);

const getSortedKeys = (table) => Object.keys(table).sort();

const listRouteKeys = (router) =>
  router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack && handle !== assets ? listRouteKeys(handle) : [];
  });

/** Returns `{ label, client, status }` for each signed-in user other than the request's own caller. */
const listOtherUsers = (accessCase, request) =>
  [
    { label: 'wrong role', client: fixture.usersWithoutRole[accessCase.access], status: 403 },
    { label: 'stranger', client: fixture.stranger, status: accessCase.stranger },
    { label: 'other party', client: request.otherParty, status: accessCase.otherParty },
  ].filter(({ client, status }) => client && status !== null);

function assertNoLeak(client, body) {
  const leakedValues = fixture.privateValues
    .filter(({ text, readers }) => !readers.includes(client) && JSON.stringify(body).includes(text))
    .map(({ text }) => text);
  assert.deepEqual(leakedValues, []);
}

const countAgentActions = async () => (await backend.db('agentActions').count().first()).count;

test('the table has every API route', () =>
  assert.deepEqual(getSortedKeys(API_CASES), getSortedKeys(routes)));

test('the table has every socket event', () =>
  assert.deepEqual(getSortedKeys(EVENT_CASES), getSortedKeys(clientEvents)));

test('the table has every care page and form', () =>
  assert.deepEqual(
    getSortedKeys({ ...CARE_CASES, ...PUBLIC_CARE_CASES }),
    listRouteKeys(createCareRouter(backend.ctx)).sort(),
  ));

for (const [key, accessCase] of Object.entries(API_CASES)) {
  test(`${key} has ${accessCase.access} access, and leaks nothing`, async () => {
    const request = await accessCase.build(fixture);
    const otherCallers =
      accessCase.access === 'public'
        ? []
        : [
            { label: 'signed out', client: signedOutClient, status: 401 },
            { label: 'agent token', client: agentTokenClient, status: 401 },
            ...listOtherUsers(accessCase, request),
          ];
    for (const { label, client, status } of otherCallers) {
      const response = await callApi(client, key, request);
      assert.equal(response.status, status, `${label}: ${response.status} ${response.body.message}`);
      assertNoLeak(client, response.body);
    }

    const response = await callApi(request.caller ?? signedOutClient, key, request);
    assert.ok(response.status < 300, `caller: ${response.status} ${response.body.message}`);
    assertNoLeak(request.caller, response.body);
  });
}

for (const [name, accessCase] of Object.entries(EVENT_CASES)) {
  test(`${name} has ${accessCase.access} access, by socket and by HTTP`, async () => {
    const request = await accessCase.build(fixture);
    assert.equal((await signedOutClient.post(`/events/${name}`, request.input)).status, 401);
    for (const { label, client, status } of listOtherUsers(accessCase, request)) {
      const { error } = await (await connectSocket(backend, client)).send(name, request.input);
      assert.equal(error?.status, status, `${label}, by socket`);
      assert.equal((await client.post(`/events/${name}`, request.input)).status, status, `${label}, by HTTP`);
    }

    const { error } = await (await connectSocket(backend, request.caller)).send(name, request.input);
    assert.equal(error, undefined);
    assert.equal((await request.caller.post(`/events/${name}`, request.input)).status, 200);
  });
}

for (const kind of ['start', 'pee', 'poo', 'photo', 'undo', 'end']) {
  test(`only the walker can send a walk.event of kind ${kind}`, async () => {
    const { input } = EVENT_CASES['walk.event'].build(fixture);
    for (const client of [fixture.stranger, fixture.owner])
      assert.equal((await client.post('/events/walk.event', { ...input, kind })).status, 404);
  });
}

test('a stranger cannot raise an emergency on a booking', async () => {
  const emergency = { priority: 'emergency', bookingId: fixture.walk.id };
  assert.equal((await fixture.stranger.post('/tickets', emergency)).status, 404);
});

test('a socket is refused without a user’s access token', async () => {
  const { refreshToken } = await fixture.owner.getTokens();
  for (const accessToken of [undefined, randomUUID(), agentToken, refreshToken, { length: 1 }]) {
    const connecting = connectSocket(backend, { getTokens: () => ({ accessToken }) });
    await assert.rejects(connecting, (error) => error.data.status === 401);
  }
});

test('a stranger’s socket receives none of the events between other users', async () => {
  const { stranger, sitter } = fixture;
  const { receivedEvents, waitForEvent } = await connectSocket(backend, stranger);
  for (const [name, { build }] of Object.entries(EVENT_CASES)) {
    backend.clock.advance(1);
    const { caller, input } = build(fixture);
    await caller.ok.post(`/events/${name}`, input);
  }
  const acceptKey = 'POST /bookings/:id/accept';
  const acceptance = await API_CASES[acceptKey].build(fixture);
  await callApi(acceptance.caller, acceptKey, acceptance);

  // Events arrive in commit order, so the stranger's own message arrives after any leaked event.
  const ownMessage = { id: randomUUID(), ownerId: stranger.id, providerId: sitter.id, body: 'Hello' };
  const ownMessageReceived = waitForEvent('message.new', ({ id }) => id === ownMessage.id);
  await stranger.ok.post('/events/message.send', ownMessage);
  await ownMessageReceived;
  assert.equal(receivedEvents.length, 1);
});

for (const [key, build] of Object.entries(PUBLIC_CARE_CASES)) {
  test(`care ${key} is public, and leaks nothing`, async () => {
    const { status, text } = await callCareTool(backend, {}, key, build(fixture));
    assert.ok(status < 400, `status ${status}`);
    assertNoLeak(signedOutClient, text);
  });
}

for (const [key, build] of Object.entries(CARE_CASES)) {
  const isForm = key.startsWith('POST');

  test(`care ${key} admits only an agent`, async () => {
    const request = await build(fixture);
    const { accessToken } = await fixture.owner.getTokens();
    const actionCount = await countAgentActions();
    for (const headers of [{}, { authorization: `Bearer ${accessToken}` }, buildCareCookie(accessToken)]) {
      const response = await callCareTool(backend, headers, key, request);
      assert.match(response.headers.get('location'), /^\/care\/sign-in/);
    }
    if (isForm) {
      const crossSiteHeaders = { ...buildCareCookie(agentToken), origin: backend.settings.appUrl };
      assert.equal((await callCareTool(backend, crossSiteHeaders, key, request)).status, 403);
    }

    const { status, text } = await callCareTool(backend, buildCareCookie(agentToken), key, request);
    assert.equal(status, isForm ? 303 : 200);
    assert.equal(await countAgentActions(), actionCount + (isForm ? 1 : 0));
    assert.doesNotMatch(text, /Lockbox/, 'Agents must not see access instructions.');
  });
}
