import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUserClient } from '../../dev/userClient.js';
import { createAcceptedStay, buildRequestBody, requestStay, buildStayInput } from '../helpers/bookings.js';
import { addOwner, addSitter } from '../helpers/users.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';

const backend = await startSharedBackend();
const TWO_DOGS = [{ name: 'Biscuit' }, { name: 'Juno' }];
const daycareOn = (date) => ({
  serviceType: 'daycare',
  startDate: date,
  endDate: date,
  startTime: '09:00',
  endTime: '17:00',
});

test('each broken rule is named beside its field', async () => {
  const dogs = [...TWO_DOGS, { name: 'Moose', weightKg: 55 }, { name: 'Pip' }, { name: 'Tux' }];
  const [owner, stranger] = [await addOwner(backend, { dogs }), await addOwner(backend)];
  const sitter = await addSitter(backend, { rates: { boarding: [5000, 2000] } });
  const cases = [
    [{ dogIds: [] }, 'dogIds', /at least one/],
    [{ dogIds: owner.dogs.map((dog) => dog.id) }, 'dogIds', /up to 4/],
    [{ dogIds: [owner.dogs[2].id] }, 'dogIds', /up to 40 kg, and Moose is 55 kg/],
    [{ dogIds: [stranger.dogs[0].id] }, 'dogIds', /your own dogs/],
    [{ endDate: '2027-05-30' }, 'endDate', /after drop-off/],
    [{ endDate: '2027-06-01' }, 'endDate', /book daycare/],
    [{ endDate: '2028-01-08' }, 'endDate', /12 months/],
    [{ startDate: '2027-07-30', endDate: '2027-08-02' }, 'endDate', /Aug 1 and Aug 2/],
    [{ startDate: '2027-01-06' }, 'startDate', /passed/],
    [{ startDate: '2027-01-07', startTime: '09:00' }, 'startTime', /passed/],
    [{ startDate: '2027-03-14', startTime: '02:30' }, 'startTime', /clocks skip/],
    [daycareOn('2027-06-01'), 'serviceType', /doesn’t offer daycare/],
  ];
  for (const [changes, field, message] of cases) {
    const { status, body } = await owner.post(
      '/bookings/quote',
      buildStayInput(owner, sitter, { dogIds: [owner.dogs[0].id], ...changes }),
    );
    assert.equal(status, 422, JSON.stringify(changes));
    assert.match(body.fields[field], message);
  }
});

test('nobody books themselves, or a sitter who is not approved', async () => {
  const [owner, both] = [await addOwner(backend), await addSitter(backend, { roles: ['owner', 'provider'] })];
  assert.match((await both.post('/bookings/quote', buildStayInput(owner, both))).body.message, /yourself/);
  const pending = await addSitter(backend, { profile: { approvalStatus: 'pending' } });
  assert.equal((await owner.post('/bookings/quote', buildStayInput(owner, pending))).status, 404);
});

test('a dog cannot have two overlapping stays, even when both are sent at once', async () => {
  const owner = await addOwner(backend);
  const requests = await Promise.all(
    [1, 2].map(async () =>
      buildRequestBody(owner, '/bookings', buildStayInput(owner, await addSitter(backend))),
    ),
  );
  const answers = await Promise.all(requests.map((request) => owner.post('/bookings', request)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 422]);
});

test('M2: ten identical requests at once make one booking and one hold', async () => {
  const owner = await addOwner(backend, { dogs: TWO_DOGS });
  const request = await buildRequestBody(owner, '/bookings', buildStayInput(owner, await addSitter(backend)));
  const answers = await Promise.all(Array.from({ length: 10 }, () => owner.post('/bookings', request)));
  assert.deepEqual(
    [...new Set(answers.map(({ status, body }) => `${status} ${body.status}`))],
    ['201 requested'],
  );
  assert.equal((await owner.ok.get('/bookings')).items.length, 1);
  assert.deepEqual(await backend.processor.getApprovedAmounts(request.id), { hold: [26103] });
  assert.equal((await owner.post('/bookings', { ...request, notes: 'Changed' })).status, 409);
  assert.equal((await (await addOwner(backend)).post('/bookings', request)).status, 409);
});

test('a changed price is answered with the new quote, and holds nothing', async () => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  const request = await buildRequestBody(owner, '/bookings', buildStayInput(owner, sitter));
  await backend.db('serviceOffers').where({ providerId: sitter.id }).update({ rateCents: 6000 });
  const { status, body } = await owner.post('/bookings', request);
  assert.deepEqual([status, body.quote.price.subtotalCents], [409, 18000]);
  assert.deepEqual(await backend.processor.getApprovedAmounts(request.id), {});
});

test('a declined hold makes no booking', async () => {
  const [owner, sitter] = [await addOwner(backend, { card: 'refused' }), await addSitter(backend)];
  const request = await buildRequestBody(owner, '/bookings', buildStayInput(owner, sitter));
  assert.equal((await owner.post('/bookings', request)).status, 402);
  assert.equal((await owner.get(`/bookings/${request.id}`)).status, 404);
  assert.deepEqual((await owner.ok.get('/bookings?view=past')).items, []);
  const retried = await requestStay({ ...owner, cardId: await backend.processor.addCard(owner.id) }, sitter);
  assert.equal(retried.status, 'requested');
});

test('another person’s card can be neither used nor removed', async () => {
  const [owner, other] = [await addOwner(backend), await addOwner(backend)];
  const request = await buildRequestBody(
    owner,
    '/bookings',
    buildStayInput(owner, await addSitter(backend), { cardId: other.cardId }),
  );
  assert.ok((await owner.post('/bookings', request)).body.fields.cardId);
  assert.equal((await owner.delete(`/cards/${other.cardId}`)).status, 404);
});

test('with no processor, payment calls answer a clear 503', async () => {
  const owner = await addOwner(backend);
  const request = await buildRequestBody(owner, '/bookings', buildStayInput(owner, await addSitter(backend)));
  const { status, body } = await createUserClient(
    backend,
    owner.id,
    await backend.startExtraServer({ processor: null }),
  ).post('/bookings', request);
  assert.deepEqual([status, body.code], [503, 'payments_unavailable']);
});

test('M6: St. John’s rounds the same in the quote, the hold and the receipt', async () => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend, { city: "St. John's" })];
  const { price } = await owner.ok.post(
    '/bookings/quote',
    buildStayInput(owner, sitter, daycareOn('2027-06-01')),
  );
  assert.deepEqual(
    [price.subtotalCents, price.feeCents, price.taxCents, price.totalCents],
    [3500, 350, 578, 4428],
  );
  const stay = await createAcceptedStay(owner, sitter, daycareOn('2027-06-01'));
  assert.deepEqual(await backend.processor.getApprovedAmounts(stay.id), { hold: [4428], capture: [4428] });
  await backend.sweep();
  assert.match(
    backend.mail.getMessages(owner.email).find((mail) => /receipt/.test(mail.subject)).text,
    /Service fee: \$3\.50\nHST: \$5\.78\nTotal: \$44\.28/,
  );
});

test('T2: 71 hours across the spring change are three nights', async () => {
  const [owner, sitter] = [
    await addOwner(backend, { dogs: TWO_DOGS }),
    await addSitter(backend, { city: 'Montréal' }),
  ];
  const { price } = await requestStay(owner, sitter, {
    startDate: '2027-03-12',
    endDate: '2027-03-15',
    endTime: '17:00',
  });
  assert.deepEqual([price.units, price.totalCents], [3, 26559]);
});

test('T4: Vancouver daycare is checked and shown in Vancouver’s time', async () => {
  const owner = await addOwner(backend, { city: "St. John's" });
  const sitter = await addSitter(backend, { city: 'Vancouver', open: ['2027-01-15', '2027-01-15'] });
  const stay = await requestStay(owner, sitter, daycareOn('2027-01-15'));
  assert.equal(stay.start, '2027-01-15T09:00:00-07:00');
  assert.equal(new Date(stay.start).toISOString(), '2027-01-15T16:00:00.000Z');
});

test('a local time that happens twice means the first', async () => {
  const sitter = await addSitter(backend, { open: ['2027-11-07', '2027-11-08'] });
  const stay = await requestStay(await addOwner(backend), sitter, {
    startDate: '2027-11-07',
    startTime: '01:30',
    endDate: '2027-11-08',
  });
  assert.equal(stay.start, '2027-11-07T01:30:00-04:00');
});

test('a long list of bookings pages without gaps or repeats', async () => {
  const [owner, sitter] = [await addOwner(backend), await addSitter(backend)];
  const ids = [];
  for (let day = 1; day <= 23; day += 1)
    ids.push((await requestStay(owner, sitter, daycareOn(`2027-05-${String(day).padStart(2, '0')}`))).id);
  const first = await sitter.ok.get('/bookings?role=provider');
  const second = await sitter.ok.get(`/bookings?role=provider&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    ids,
  );
  assert.equal(second.nextCursor, null);
});
