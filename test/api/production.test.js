import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, test } from 'node:test';
import { DAY } from '@maplehound/rules/time';
import { createUserClient } from '../../dev/userClient.js';
import { buildRequestBody, buildWalkInput } from '../helpers/bookings.js';
import {
  STAND_IN_ADAPTER_PATH,
  buildProductionEnv,
  runEntryPoint,
  startProductionServer,
} from '../helpers/productionProcess.js';
import { connectSocket } from '../helpers/sockets.js';
import { startTestBackend } from '../helpers/testBackend.js';
import { addOwner, createUniqueEmail } from '../helpers/users.js';

// The production entry point uses the system clock, so the fixtures must too.
const backend = await startTestBackend({ clock: { now: () => new Date() } });
after(() => backend.close());

async function postWalkRequest(apiUrl) {
  const owner = await addOwner(backend);
  const startDate = new Date(Date.now() + 7 * DAY).toISOString().slice(0, 10);
  const body = await buildRequestBody(owner, '/walks', buildWalkInput(owner, { startDate }));
  return createUserClient(backend, owner.id, apiUrl).post('/walks', body);
}

test('the server names each missing or invalid setting, and exits with code 1', async () => {
  const env = { ...buildProductionEnv(backend), SECRET_KEY: '', SUPPORT_PHONE: '555-0100' };
  await assert.rejects(runEntryPoint('index.js', env), {
    code: 1,
    stderr: /SECRET_KEY: missing\s+SUPPORT_PHONE: must look like/,
  });
});

test('the migrate command reports an up-to-date database', async () => {
  const { stdout } = await runEntryPoint('commands/migrate.js', buildProductionEnv(backend));
  assert.equal(stdout, 'The database is up to date.\n');
});

test('the agents command adds and removes an agent', async () => {
  const runAgents = async (...args) =>
    (await runEntryPoint('commands/agents.js', buildProductionEnv(backend), args)).stdout;
  assert.equal(await runAgents('add', 'robin@example.com', 'Robin Lee'), 'Robin Lee <robin@example.com>\n');
  assert.equal(await runAgents('remove', 'robin@example.com'), 'There are no agents.\n');
});

test('with no PAYMENT_PROCESSOR, a request answers 503', async () => {
  const { url } = await startProductionServer(backend);
  const { status, body } = await postWalkRequest(url);
  assert.deepEqual([status, body.code], [503, 'payments_unavailable']);
});

test('with PAYMENT_PROCESSOR naming an adapter, a request is placed', async () => {
  const { url } = await startProductionServer(backend, { PAYMENT_PROCESSOR: STAND_IN_ADAPTER_PATH });
  const { status, body } = await postWalkRequest(url);
  assert.deepEqual([status, body.status], [201, 'requested']);
});

test('SIGTERM, even when repeated, lets a request in progress finish before exit code 0', async () => {
  const server = await startProductionServer(backend, { PAYMENT_PROCESSOR: STAND_IN_ADAPTER_PATH });
  await connectSocket(backend, await addOwner(backend), server.url);
  // "100 Continue" shows that the server has begun the request, which stays open until its body is sent.
  const request = http.request(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');

  server.child.kill('SIGTERM');
  await server.waitForLog('Maplehound is stopping');
  server.child.kill('SIGTERM');
  const [response] = await once(request.end(JSON.stringify({ email: createUniqueEmail() })), 'response');

  assert.equal(response.resume().statusCode, 200);
  assert.deepEqual(await server.exited, [0, null]);
});
