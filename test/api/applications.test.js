import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween, moveBy } from '@maplehound/rules/geo';
import { HOUR } from '@maplehound/rules/time';
import { eraseProviderProfile } from '@maplehound/server/applications/erasure';
import { getPositionChanges } from '@maplehound/server/applications/listings';
import fc from 'fast-check';
import {
  HOME_POSITION,
  addApplicant,
  addPendingApplicant,
  editListing,
  getApproval,
  getListing,
} from '../helpers/applications.js';
import { requestStay } from '../helpers/bookings.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { TEST_START } from '../helpers/testBackend.js';
import { addOwner, addPhoto, addSitter } from '../helpers/users.js';

const backend = await startSharedBackend();
const OTTAWA_HOME = { city: 'Ottawa', postalCode: 'K1P 1J1', position: { lat: 45.41, lng: -75.7 } };

const readProfile = ({ id }) => backend.db('providerProfiles').where({ userId: id }).first();
const getShownPosition = ({ shownLat, shownLng }) => ({ lat: shownLat, lng: shownLng });

async function submitWith(changes) {
  const applicant = await addApplicant(backend);
  return {
    applicant,
    ...(await applicant.post('/application/submit', { ...applicant.application, ...changes })),
  };
}

test('a draft is returned exactly as typed', async () => {
  const applicant = await addApplicant(backend);
  const offers = {
    boarding: { active: true, rateCents: 'fifty' },
    daycare: { active: false },
    walk: { active: false },
  };
  const draft = { bio: 'I love ', maxDogWeightKg: '12,', postalCode: 'm5', offers };
  await applicant.ok.put('/application/draft', draft);
  const listing = await getListing(applicant);
  assert.deepEqual(listing, { ...listing, ...draft });
  assert.equal((await getApproval(applicant)).hasDraft, true);
});

test('the street address is encrypted in a draft and after submitting', async () => {
  const applicant = await addApplicant(backend);
  await applicant.ok.put('/application/draft', applicant.application);
  assert.doesNotMatch(JSON.stringify(await readProfile(applicant)), /Brunswick/);
  await applicant.ok.post('/application/submit', applicant.application);
  assert.doesNotMatch(JSON.stringify(await readProfile(applicant)), /Brunswick/);
});

test('submitting sets the status to pending and stores the time of consent', async () => {
  const { applicant, body } = await submitWith({});
  assert.deepEqual(body, { status: 'pending', reason: null, hasDraft: false, needsReview: false });
  assert.deepEqual((await readProfile(applicant)).consentedAt, new Date(TEST_START));
});

test('a repeated submit keeps its submission time and adds no notice', async () => {
  const applicant = await addPendingApplicant(backend);
  backend.clock.set(Date.parse(TEST_START) + HOUR);
  await applicant.ok.post('/application/submit', applicant.application);
  assert.deepEqual((await readProfile(applicant)).submittedAt, new Date(TEST_START));
  assert.equal((await backend.db('notices').where({ userId: applicant.id })).length, 1);
});

for (const [description, field, changes] of [
  ['a 99-character bio', 'bio', { bio: '🐶'.repeat(99) }],
  ['no photos', 'photos', { photos: [] }],
  ['no position', 'position', { position: null }],
  ['a position far from the city', 'position', { position: OTTAWA_HOME.position }],
  ['no active service', 'offers', { offers: {} }],
  ['null offers', 'offers', { offers: null }],
  ['an active service with no rate', 'offers.daycare.rateCents', { offers: { daycare: { active: true } } }],
  [
    'only walks in a city without walks',
    'offers',
    { city: 'Mississauga', offers: { walk: { active: true } } },
  ],
  ['no ID consent', 'idConsent', { idConsent: false }],
  ['no background consent', 'backgroundConsent', { backgroundConsent: undefined }],
]) {
  test(`submitting with ${description} is a 422 for that field`, async () => {
    const { status, body } = await submitWith(changes);
    assert.deepEqual([status, Object.keys(body.fields)], [422, [field]]);
  });
}

test('one photo repeated three times does not meet the minimum', async () => {
  const { application, post } = await addApplicant(backend);
  const photos = Array(3).fill(application.photos[0]);
  assert.match(
    (await post('/application/submit', { ...application, photos })).body.fields.photos,
    /only once/,
  );
});

for (const [weight, rate] of [
  ['12,5', '$50'],
  ['12.5 kg', '50,00'],
]) {
  test(`I4: weight "${weight}" and rate "${rate}" are stored as 12.5 and 5000`, async () => {
    const boarding = { active: true, rateCents: rate, extraDogRateCents: '' };
    const { applicant } = await submitWith({ maxDogWeightKg: weight, offers: { boarding } });
    const listing = await getListing(applicant);
    assert.equal(listing.maxDogWeightKg, 12.5);
    assert.deepEqual(listing.offers.boarding, { active: true, rateCents: 5000, extraDogRateCents: 0 });
  });
}

test('another user’s photo is refused in a draft and in a submission', async () => {
  const { application, put, post } = await addApplicant(backend);
  const photos = [...application.photos, { id: await addPhoto(backend, (await addOwner(backend)).id) }];
  assert.equal((await put('/application/draft', { photos })).status, 422);
  assert.equal((await post('/application/submit', { ...application, photos })).status, 422);
});

test('every application route is a 403 for a user without the provider role', async () => {
  const owner = await addOwner(backend);
  const responses = await Promise.all([
    owner.get('/application'),
    owner.get('/application/status'),
    owner.put('/application/draft', {}),
    owner.post('/application/submit', {}),
    owner.put('/application/listing', {}),
  ]);
  assert.deepEqual(
    responses.map(({ status }) => status),
    Array(5).fill(403),
  );
});

test('an applicant cannot set their own approval status', async () => {
  const { applicant } = await submitWith({
    approvalStatus: 'approved',
    position: { ...HOME_POSITION, approvalStatus: 'approved' },
  });
  await editListing(applicant, {
    approvalStatus: 'approved',
    position: { ...HOME_POSITION, approvalStatus: 'approved' },
  });
  assert.equal((await getApproval(applicant)).status, 'pending');
});

test('a draft that arrives after the submission is a 409', async () => {
  const applicant = await addPendingApplicant(backend);
  assert.equal((await applicant.put('/application/draft', { bio: 'Old' })).status, 409);
});

test('a deactivated service keeps its rates', async () => {
  const sitter = await addSitter(backend);
  const { offers } = await getListing(sitter);
  await editListing(sitter, { offers: { ...offers, daycare: { active: false, rateCents: 'n/a' } } });
  assert.deepEqual((await getListing(sitter)).offers.daycare, { ...offers.daycare, active: false });
});

test('saving an unchanged position keeps the shown position', async () => {
  const sitter = await addSitter(backend);
  const expected = getShownPosition(await readProfile(sitter));
  assert.equal((await editListing(sitter, { hasYard: true })).status, 200);
  assert.deepEqual(getShownPosition(await readProfile(sitter)), expected);
});

test('a move of under 100 m keeps the shown position, 200 to 500 m from the stored one', () => {
  const metres = fc.integer({ min: -70, max: 70 });
  const property = fc.property(
    fc.integer({ min: 201, max: 499 }),
    metres,
    metres,
    (offsetM, northM, eastM) => {
      const shown = moveBy(HOME_POSITION, offsetM, 0);
      const profile = { ...HOME_POSITION, shownLat: shown.lat, shownLng: shown.lng };
      const saved = { ...profile, ...getPositionChanges(profile, moveBy(HOME_POSITION, northM, eastM)) };
      assert.deepEqual(getShownPosition(saved), shown);
      assert.ok(metresBetween(saved, shown) >= 200 && metresBetween(saved, shown) <= 500);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('moving to another city updates the account and the shown position', async () => {
  const sitter = await addSitter(backend);
  await editListing(sitter, OTTAWA_HOME);
  const { city, postalCode } = await sitter.ok.get('/me');
  assert.deepEqual([city, postalCode], ['Ottawa', 'K1P 1J1']);
  const offsetM = metresBetween(getShownPosition(await readProfile(sitter)), OTTAWA_HOME.position);
  assert.ok(offsetM >= 200 && offsetM <= 500);
});

test('a provider with an active booking cannot change city', async () => {
  const sitter = await addSitter(backend);
  await requestStay(await addOwner(backend), sitter);
  assert.match((await editListing(sitter, OTTAWA_HOME)).body.fields.city, /jobs and requests in Toronto/);
});

test('erasure removes the personal data and keeps the payout account', async () => {
  const sitter = await addSitter(backend, { walks: true, profile: { payoutAccountId: 'bank-1' } });
  await editListing(sitter, { careDescription: 'A new garden routine.' });
  await eraseProviderProfile(backend.ctx, sitter.id);

  const profile = await readProfile(sitter);
  assert.doesNotMatch(JSON.stringify(profile), /garden|v1\.|43\.6/);
  assert.deepEqual([profile.approvalStatus, profile.payoutAccountId], ['draft', 'bank-1']);
  for (const table of ['serviceOffers', 'availability', 'walkSlots'])
    assert.deepEqual(await backend.db(table).where({ providerId: sitter.id }), []);
});
