import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAGE_SIZE } from '@maplehound/rules/limits';
import { HOUR, MINUTE, addDays } from '@maplehound/rules/time';
import { createUserClient } from '../../dev/userClient.js';
import { createAcceptedStay } from '../helpers/bookings.js';
import { createCompletedStay } from '../helpers/completedStays.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addOwner, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();
const { processor } = backend;
const ZERO_TOTALS = { earnedCents: 0, pendingCents: 0, paidCents: 0, failedCents: 0 };

const sweepAfter = (durationMs) => backend.sweepAt(+backend.clock.now() + durationMs);
const getLatestPayout = async (sitter) => (await sitter.ok.get('/payouts')).items[0];
const getPaidAmounts = async (stay) => (await processor.getApprovedAmounts(stay.id)).payout ?? [];

test('a payout is pending until 48 hours after completion', async () => {
  const { sitter } = await createCompletedStay(backend, { bank: 'open' });
  await sitter.ok.get('/payouts/bank');
  await sweepAfter(48 * HOUR - 1);
  const { items, totals } = await sitter.ok.get('/payouts');
  assert.deepEqual([items[0].waitingFor, items[0].due], ['dueDate', '2027-06-06T10:00:00-04:00']);
  assert.deepEqual(totals, { ...ZERO_TOTALS, earnedCents: 15000, pendingCents: 15000 });
});

test('the subtotal is paid 48 hours after completion', async () => {
  const { sitter, stay } = await createCompletedStay(backend, { bank: 'open' });
  await sweepAfter(48 * HOUR);
  const { items, totals } = await sitter.ok.get('/payouts');
  assert.deepEqual([items[0].status, items[0].paid], ['paid', '2027-06-06T10:00:00-04:00']);
  assert.deepEqual(totals, { ...ZERO_TOTALS, earnedCents: 15000, paidCents: 15000 });
  assert.deepEqual(await getPaidAmounts(stay), [15000]);
});

test('a payout that waits for a bank is paid by the first sweep after the app sees the bank', async () => {
  const { sitter, stay } = await createCompletedStay(backend);
  await sweepAfter(48 * HOUR);
  assert.equal((await getLatestPayout(sitter)).waitingFor, 'bank');
  assert.deepEqual(await sitter.ok.get('/payouts/bank'), { label: null });

  const { url } = await sitter.ok.get('/payouts/setup-link');
  await fetch(url, { method: 'POST', body: new URLSearchParams({ choice: 'open' }) });
  assert.deepEqual(await sitter.ok.get('/payouts/bank'), { label: 'Chequing ending 6789' });
  await backend.sweep();
  assert.deepEqual(await getPaidAmounts(stay), [15000]);
});

test('a new bank is found within 10 minutes when the app is not reopened', async () => {
  const { sitter, stay } = await createCompletedStay(backend);
  await sweepAfter(48 * HOUR);
  await processor.addBank(sitter.id);
  await sweepAfter(10 * MINUTE);
  assert.deepEqual(await getPaidAmounts(stay), [15000]);
});

test('an open ticket holds a payout until it is resolved', async () => {
  const { owner, sitter, stay } = await createCompletedStay(backend, { bank: 'open' });
  await backend
    .db('tickets')
    .insert({ userId: owner.id, bookingId: stay.id, createdAt: backend.clock.now() });
  await sweepAfter(48 * HOUR);
  assert.equal((await getLatestPayout(sitter)).waitingFor, 'ticket');

  await backend
    .db('tickets')
    .where({ bookingId: stay.id })
    .update({ status: 'resolved', resolvedAt: backend.clock.now() });
  await sweepAfter(10 * MINUTE);
  assert.deepEqual(await getPaidAmounts(stay), [15000]);
});

test('a declined payout is listed as failed, with the bank’s reason', async () => {
  const { sitter } = await createCompletedStay(backend, { bank: 'closed' });
  await sweepAfter(48 * HOUR);
  const { items, totals } = await sitter.ok.get('/payouts');
  assert.equal(items[0].failureReason, 'The bank says that this account is closed.');
  assert.deepEqual(totals, { ...ZERO_TOTALS, earnedCents: 15000, failedCents: 15000 });
});

test('a payout whose reply is lost is paid once', async () => {
  const { sitter, stay } = await createCompletedStay(backend, { bank: 'open' });
  processor.failNext('payout', 'loseReply');
  await sweepAfter(48 * HOUR);
  assert.equal((await getLatestPayout(sitter)).waitingFor, 'transfer');
  await sweepAfter(MINUTE);
  assert.equal((await getLatestPayout(sitter)).status, 'paid');
  assert.deepEqual(await getPaidAmounts(stay), [15000]);
});

test('pages list every payout once, newest first, with totals over all pages', async () => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  const expectedIds = [];
  for (let index = 0; index <= PAGE_SIZE; index += 1) {
    const date = addDays('2027-02-01', index);
    const schedule = { startDate: date, endDate: date, startTime: '09:00', endTime: '17:00' };
    expectedIds.unshift(
      (await createAcceptedStay(owner, sitter, { serviceType: 'daycare', ...schedule })).id,
    );
  }
  await backend.sweepAt('2027-03-01T12:00:00Z');
  const firstPage = await sitter.ok.get('/payouts');
  const secondPage = await sitter.ok.get(`/payouts?cursor=${firstPage.nextCursor}`);
  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(({ bookingId }) => bookingId),
    expectedIds,
  );
  assert.equal(firstPage.totals.earnedCents, expectedIds.length * 3500);
});

test('a provider sees no other provider’s payouts or bank', async () => {
  const { sitter } = await createCompletedStay(backend, { bank: 'open' });
  const otherSitter = await addSitter(backend);
  const query = `?providerId=${sitter.id}`;
  assert.deepEqual(await otherSitter.ok.get(`/payouts${query}`), {
    items: [],
    nextCursor: null,
    totals: ZERO_TOTALS,
  });
  assert.deepEqual(await otherSitter.ok.get(`/payouts/bank${query}`), { label: null });
});

test('an owner is refused on every payout route', async () => {
  const owner = await addOwner(backend);
  for (const path of ['', '/bank', '/setup-link'])
    assert.equal((await owner.get(`/payouts${path}`)).status, 403);
});

test('with no processor, payouts are listed and the bank routes return 503', async () => {
  const { sitter } = await createCompletedStay(backend);
  const client = createUserClient(backend, sitter.id, await backend.startExtraServer({ processor: null }));
  assert.equal((await client.ok.get('/payouts')).totals.pendingCents, 15000);
  for (const path of ['/payouts/bank', '/payouts/setup-link']) {
    const { status, body } = await client.get(path);
    assert.deepEqual([status, body.code], [503, 'payments_unavailable']);
  }
});

test('the processor’s bank account id is recorded as payoutAccountId', async () => {
  const { sitter } = await createCompletedStay(backend);
  const bankId = await processor.addBank(sitter.id);
  await sitter.ok.get('/payouts/bank');
  const profile = await backend.db('providerProfiles').where({ userId: sitter.id }).first();
  assert.equal(profile.payoutAccountId, bankId);
});
