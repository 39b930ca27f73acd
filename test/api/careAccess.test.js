import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { removeAgent } from '@maplehound/server/care/agents';
import { carePages } from '@maplehound/server/care/sections';
import { getStatus } from '../helpers/bookings.js';
import { createStayFixture } from '../helpers/careTool.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addCareAgent } from '../helpers/users.js';

const backend = await startSharedBackend();

const ROUTES = Object.keys(carePages).map((key) => {
  const [method, pattern] = key.split(' ');
  return { key, method, path: pattern.replace(/:\w+/g, () => randomUUID()) };
});

const sendRequest = (path, options) => fetch(`${backend.apiUrl}${path}`, { redirect: 'manual', ...options });

test('removing an agent ends their session', async () => {
  const agent = await addCareAgent(backend);
  const headers = { cookie: `care_session=${await agent.createSessionToken()}` };
  assert.equal((await sendRequest('/care/', { headers })).status, 200);
  await removeAgent(backend.ctx, agent);
  assert.equal((await sendRequest('/care/', { headers })).status, 303);
});

test('a valid form from another origin changes nothing', async () => {
  const { owner, agent, stay } = await createStayFixture(backend);
  for (const origin of [backend.settings.appUrl, 'null', ''])
    await agent.post(`/bookings/${stay.id}/cancel`, { reason: 'Cross-origin' }, { origin });
  assert.equal(await getStatus(owner, stay), 'accepted');
});

test('every list page loads, and every detail page is a 404 for an unknown id', async () => {
  const agent = await addCareAgent(backend);
  for (const { key, path } of ROUTES.filter(({ method }) => method === 'GET'))
    assert.equal((await agent.get(path)).status, key.includes(':') ? 404 : 200, key);
});

test('a live refresh does not consume the flash message', async () => {
  const token = await (await addCareAgent(backend)).createSessionToken();
  const headers = { cookie: `care_session=${token}; care_flash=Saved`, 'live-refresh': 'true' };
  assert.equal((await sendRequest('/care/', { headers })).headers.get('set-cookie'), null);
});
