import assert from 'node:assert/strict';
import { test } from 'node:test';
import { photoLinks } from '@maplehound/server/photos/links';
import { createApiClient } from '../../dev/apiClient.js';
import { callCareTool } from '../helpers/access/requests.js';
import { buildRequestBody, buildWalkInput } from '../helpers/bookings.js';
import { createChat } from '../helpers/messages.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { buildSocialInput } from '../helpers/socialSignIn.js';
import { connectSocket } from '../helpers/sockets.js';
import { addCareAgent, addOwner, addPhoto, createUniqueEmail } from '../helpers/users.js';

const backend = await startSharedBackend();
const visitor = createApiClient(backend.apiUrl);

/** `expectedPattern` shows that the log covers the request. */
async function assertLogOmits(secrets, expectedPattern) {
  // A request is logged after its response, so one more request flushes the last one.
  await visitor.get('/health');
  // These numeric fields could contain a six-digit code by chance.
  const log = backend.logLines.join('').replace(/"(time|pid)":\d+/g, '');
  assert.match(log, expectedPattern);
  assert.deepEqual(
    secrets.filter((secret) => log.includes(secret)),
    [],
  );
}

/** Makes every insert into `table` fail, with the row's values in the error's detail, until the test ends. */
async function rejectInserts(context, table) {
  await backend.db.raw(`alter table ${table} add constraint reject_all check (false) not valid`);
  context.after(() => backend.db.raw(`alter table ${table} drop constraint reject_all`));
}

test('e-mail sign-in, refresh and a socket log no address, code or token', async () => {
  const email = createUniqueEmail();
  await visitor.ok.post('/auth/login', { email });
  const code = backend.mail.getLatestCode(email);
  const { accessToken, refreshToken } = await visitor.ok.post('/auth/login', { email, code });
  await createApiClient(backend.apiUrl, () => accessToken).ok.get('/me');
  await connectSocket(backend, { getTokens: () => ({ accessToken }) });
  const renewed = await visitor.ok.post('/auth/refresh', { refreshToken });
  await assertLogOmits(
    [email, code, accessToken, refreshToken, renewed.accessToken, renewed.refreshToken],
    /\/auth\/refresh/,
  );
});

test('social sign-in logs no ID token or nonce', async () => {
  const input = await buildSocialInput(backend.issuer, createUniqueEmail());
  await visitor.ok.post('/auth/social', input);
  await assertLogOmits([input.idToken, input.nonce], /\/auth\/social/);
});

test('care sign-in logs no code or session cookie', async () => {
  const { email } = await addCareAgent(backend);
  await callCareTool(backend, {}, 'POST /sign-in', { input: { email } });
  const code = backend.mail.getLatestCode(email);
  const { headers } = await callCareTool(backend, {}, 'POST /sign-in', { input: { email, code } });
  const [cookie, token] = /care_session=([^;]+)/.exec(headers.get('set-cookie'));
  await callCareTool(backend, { cookie }, 'GET /tickets', {});
  await assertLogOmits([code, token], /\/care\/tickets/);
});

test('a query string is not logged', async () => {
  const owner = await addOwner(backend);
  const url = new URL(photoLinks(backend.ctx, await addPhoto(backend, owner.id)).url);
  await visitor.ok.get(`${url.pathname}${url.search}`);
  await owner.ok.get('/providers/search?lat=43.654321&lng=-79.4');
  await assertLogOmits([url.searchParams.get('signature'), '43.654321'], /\/providers\/search/);
});

test('a database error in a walk request logs no address, instructions or notes', async (context) => {
  const owner = await addOwner(backend);
  const input = await buildRequestBody(
    owner,
    '/walks',
    buildWalkInput(owner, { notes: 'Alarm word is maple' }),
  );
  await rejectInserts(context, 'bookings');
  await owner.post('/walks', input);
  await assertLogOmits([input.address, input.accessInstructions, input.notes], /bookings.*reject_all/);
});

test('a database error in a socket event logs no message text', async (context) => {
  const { owner, buildMessage } = await createChat(backend);
  const { send } = await connectSocket(backend, owner);
  await rejectInserts(context, 'messages');
  await send('message.send', buildMessage('The door code is 4821'));
  await assertLogOmits(['The door code'], /messages.*reject_all/);
});

test('a body that is not valid JSON is not logged', async () => {
  await fetch(`${backend.apiUrl}/walks`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"accessInstructions": Lockbox}',
  });
  await assertLogOmits(['Lockbox'], /"status":400/);
});
