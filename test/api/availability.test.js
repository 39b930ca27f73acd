import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesInRange } from '@maplehound/rules/time';
import { buildStayInput, createAcceptedStay } from '../helpers/bookings.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addOwner, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();
const STAY_DATES = datesInRange('2027-06-01', '2027-06-04');

const updateDates = (user, from, to, overrides) =>
  user.patch('/availability', { serviceType: 'boarding', from, to, available: true, ...overrides });
const getCalendar = (sitter, serviceType = 'boarding') =>
  sitter.ok.get(`/availability?serviceType=${serviceType}`);

test('opening a range changes only that sitter’s calendar for that service', async () => {
  const sitter = await addSitter(backend, { open: null });
  const otherSitter = await addSitter(backend, { open: null });
  const { body } = await updateDates(sitter, '2027-06-01', '2027-06-04', { providerId: otherSitter.id });
  assert.deepEqual(body, { from: '2027-01-07', to: '2028-01-07', open: STAY_DATES, blocked: [], booked: [] });
  assert.deepEqual((await getCalendar(sitter, 'daycare')).open, []);
  assert.deepEqual((await getCalendar(otherSitter)).open, []);
});

test('a blocked date refuses a request that includes it', async () => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  await updateDates(sitter, '2027-06-03', '2027-06-03', { available: false });
  const { body } = await owner.post('/bookings/quote', buildStayInput(owner, sitter));
  assert.equal(body.message, 'Amélie isn’t available on Jun 3.');
});

test('blocking a range skips its booked dates, which are open again after a cancellation', async () => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  const stay = await createAcceptedStay(owner, sitter);
  const { body } = await updateDates(sitter, '2027-01-07', '2027-07-31', { available: false });
  assert.deepEqual([body.open, body.booked], [[], STAY_DATES]);
  await owner.ok.post(`/bookings/${stay.id}/cancel`);
  assert.deepEqual((await getCalendar(sitter)).open, STAY_DATES);
});

test('a range of only booked dates is refused', async () => {
  const sitter = await addSitter(backend);
  await createAcceptedStay(await addOwner(backend), sitter);
  const { status, body } = await updateDates(sitter, '2027-06-02', '2027-06-03', { available: false });
  assert.deepEqual([status, body.message], [409, 'Booked dates can’t be changed.']);
});

test('a range that starts in the past is clamped to today in the sitter’s city', async () => {
  backend.clock.set('2027-01-08T06:00:00Z');
  const sitter = await addSitter(backend, { open: null, city: 'Vancouver' });
  const { body } = await updateDates(sitter, '1000-01-01', '2028-01-07');
  assert.deepEqual(body.open, datesInRange('2027-01-07', '2028-01-07'));
});

for (const [from, to, expectedMessage] of [
  ['2027-01-05', '2027-01-06', 'Jan 6 has already passed.'],
  ['2027-06-01', '2028-01-08', 'Dates can be up to 12 months ahead.'],
  ['2027-06-02', '2027-06-01', 'The last day can’t be before the first.'],
  ['2027-02-01', '2027-02-30', 'That date does not exist.'],
]) {
  test(`the range ${from} to ${to} is refused with its cause`, async () => {
    const { status, body } = await updateDates(await addSitter(backend, { open: null }), from, to);
    assert.deepEqual([status, body.fields], [422, { to: expectedMessage }]);
  });
}

test('a service that the provider does not offer cannot be opened', async () => {
  const sitter = await addSitter(backend, { rates: { daycare: [3500, 1500] } });
  const { body } = await updateDates(sitter, '2027-06-01', '2027-06-04');
  assert.deepEqual(body.fields, { serviceType: 'Add boarding to your services first.' });
});

test('the service list counts only future open dates and walking hours as availability', async () => {
  const sitter = await addSitter(backend, { open: ['2027-01-01', '2027-01-06'], walks: true });
  await updateDates(sitter, '2027-06-01', '2027-06-01');
  await updateDates(sitter, '2027-06-01', '2027-06-01', { serviceType: 'daycare', available: false });
  assert.deepEqual(await sitter.ok.get('/availability/services'), [
    { serviceType: 'boarding', hasAvailability: true },
    { serviceType: 'daycare', hasAvailability: false },
    { serviceType: 'walk', hasAvailability: true },
  ]);
});

test('a new provider has no services', async () => {
  const user = await addOwner(backend);
  await user.ok.patch('/me', { roles: ['provider'] });
  assert.deepEqual(await user.ok.get('/availability/services'), []);
});

test('an owner is refused on every availability route', async () => {
  const owner = await addOwner(backend);
  for (const path of ['?serviceType=boarding', '/services', '/walk'])
    assert.equal((await owner.get(`/availability${path}`)).status, 403);
  assert.equal((await updateDates(owner, '2027-06-01', '2027-06-04')).status, 403);
  assert.equal((await owner.put('/availability/walk', { slots: [], datesOff: [] })).status, 403);
});
