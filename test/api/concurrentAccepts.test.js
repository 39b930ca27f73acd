import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUserClient } from '../../dev/userClient.js';
import { getStatus, requestStay } from '../helpers/bookings.js';
import { startServerProcess } from '../helpers/serverProcess.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addOwner, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();
const REQUEST_COUNT = 50;
const WINNER = { httpStatus: 200, status: 'accepted', amounts: { hold: [18645], capture: [18645] } };
const LOSER = { httpStatus: 409, status: 'declined', amounts: { hold: [18645], release: [18645] } };

test('fifty racing accepts from two processes leave one winner and no 5xx', async () => {
  const sitter = await addSitter(backend);
  const stays = await Promise.all(
    Array.from({ length: REQUEST_COUNT }, async () => requestStay(await addOwner(backend), sitter)),
  );
  const servers = await Promise.all([startServerProcess(backend), startServerProcess(backend)]);
  const clients = servers.map(({ url }) => createUserClient(backend, sitter.id, url));
  await Promise.all(clients.map((client) => client.getTokens()));

  const responses = await Promise.all(
    stays.map((stay, index) => clients[index % clients.length].post(`/bookings/${stay.id}/accept`)),
  );

  const outcomes = await Promise.all(
    stays.map(async (stay, index) => ({
      httpStatus: responses[index].status,
      status: await getStatus(sitter, stay),
      amounts: await backend.processor.getApprovedAmounts(stay.id),
    })),
  );
  outcomes.sort((first, second) => first.httpStatus - second.httpStatus);
  assert.deepEqual(outcomes, [WINNER, ...Array(REQUEST_COUNT - 1).fill(LOSER)]);
});
