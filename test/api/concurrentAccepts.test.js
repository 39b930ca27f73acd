import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyMove, lockCurrentBooking } from '@maplehound/server/bookings/moves';
import { createUserClient } from '../../dev/userClient.js';
import { getStatus, requestStay } from '../helpers/bookings.js';
import { overlapWithTransaction } from '../helpers/locks.js';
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

test('a request whose hold is recorded during an overlapping capture is declined', async () => {
  const sitter = await addSitter(backend);
  const winner = await requestStay(await addOwner(backend), sitter);
  const loser = await requestStay(await addOwner(backend), sitter);
  await backend.db('bookings').where({ id: loser.id }).update({ status: 'authorizing' });

  await overlapWithTransaction(
    backend,
    async (tx) => applyMove(tx, await lockCurrentBooking(tx, loser.id), 'holdPlaced'),
    () => sitter.ok.post(`/bookings/${winner.id}/accept`),
  );
  assert.equal(await getStatus(sitter, loser), 'declined');
});
