// Search reads `service_offers.open_dates`, which triggers copy from `availability`.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesInRange } from '@maplehound/rules/time';
import { fetchAllResults, getIds } from '../helpers/search.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addOwner, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();
const owner = await addOwner(backend);

const isListed = async (sitter, startDate, endDate = startDate) =>
  getIds(await fetchAllResults(owner, { serviceType: 'daycare', startDate, endDate })).includes(sitter.id);

const markDates = (sitter, from, to, available) =>
  sitter.ok.patch('/availability', { serviceType: 'daycare', from, to, available });

test('a search can span two adjacent ranges that were opened separately', async () => {
  const sitter = await addSitter(backend, { open: null });
  await markDates(sitter, '2027-03-01', '2027-03-02', true);
  await markDates(sitter, '2027-03-03', '2027-03-04', true);
  assert.equal(await isListed(sitter, '2027-03-01', '2027-03-04'), true);
});

test('blocking an open date removes the sitter from a search that spans it', async () => {
  const sitter = await addSitter(backend);
  await markDates(sitter, '2027-03-02', '2027-03-02', false);
  assert.equal(await isListed(sitter, '2027-03-01', '2027-03-04'), false);
});

test('deleting the availability rows removes the sitter from a dated search', async () => {
  const sitter = await addSitter(backend);
  await backend.db('availability').where({ providerId: sitter.id }).delete();
  assert.equal(await isListed(sitter, '2027-03-01'), false);
});

test('concurrent calendar changes all reach search', async () => {
  const sitter = await addSitter(backend, { open: null });
  await Promise.all(
    datesInRange('2027-03-01', '2027-03-08').map((date) => markDates(sitter, date, date, true)),
  );
  assert.equal(await isListed(sitter, '2027-03-01', '2027-03-08'), true);
});

test('after ten years of alternating dates, the first and last bookable dates are still found', async () => {
  const sitter = await addSitter(backend, { open: null });
  await backend.db('availability').insert(
    datesInRange('2018-01-01', '2028-01-07').map((date, index) => ({
      providerId: sitter.id,
      serviceType: 'daycare',
      date,
      available: index % 2 === 0,
    })),
  );
  const edgeDates = ['2027-01-07', '2028-01-07'];
  for (const date of edgeDates) await markDates(sitter, date, date, true);
  for (const date of edgeDates) assert.equal(await isListed(sitter, date), true, date);
});
