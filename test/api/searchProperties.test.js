import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween, moveBy } from '@maplehound/rules/geo';
import { PAGE_SIZE } from '@maplehound/rules/limits';
import { addDays, datesInRange } from '@maplehound/rules/time';
import fc from 'fast-check';
import { markDates } from '../../dev/seed/rows.js';
import { createAcceptedStay, requestStay } from '../helpers/bookings.js';
import { TORONTO, addSitterAt, fetchAllResults, getIds } from '../helpers/search.js';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { addOwner } from '../helpers/users.js';

fc.configureGlobal({ seed: 2027, numRuns: 150 });

const SITTER_COUNT = 160;
const BOOKED_RANGE = { startDate: '2027-06-05', endDate: '2027-06-07' };
const toJuneDate = (day) => addDays('2027-05-31', day);

const createPositionArbitrary = (maxOffsetM) => {
  const offset = fc.noBias(fc.integer({ min: -maxOffsetM, max: maxOffsetM }));
  return fc.tuple(offset, offset).map(([northM, eastM]) => moveBy(TORONTO, northM, eastM));
};

// A third of the sitters share one position, and ratings repeat, so that ties span page boundaries.
const sitterArbitrary = fc.record({
  position: fc.oneof(
    fc.constant(moveBy(TORONTO, 1500, 700)),
    createPositionArbitrary(8000),
    createPositionArbitrary(90_000),
  ),
  profile: fc.record({
    approvalStatus: fc.constantFrom(...Array(12).fill('approved'), 'draft', 'pending', 'suspended'),
    hasYard: fc.boolean(),
    otherPets: fc.boolean(),
    maxDogWeightKg: fc.constantFrom(15, 24.9, 25, 40),
    rating: fc.constantFrom(null, 14 / 3, 5),
    reviewCount: fc.constantFrom(3, 12),
  }),
  rateCents: fc.record({ boarding: fc.constantFrom(3000, 4500, 6000), daycare: fc.constantFrom(3000, 4500) }),
  inactiveService: fc.constantFrom(null, null, null, 'boarding', 'daycare'),
  lastOpenDate: fc.integer({ min: 8, max: 20 }).map(toJuneDate),
  blockedDaycareDate: fc.integer({ min: 1, max: 20 }).map(toJuneDate),
  bookingStatus: fc.constantFrom(null, null, null, null, 'requested', 'accepted'),
});

const filterArbitrary = fc
  .tuple(
    fc.record({
      serviceType: fc.constantFrom('boarding', 'daycare'),
      sort: fc.constantFrom('distance', 'rating'),
      radiusKm: fc.constantFrom(2, 5, 25, 60, 100, 100),
      acceptsLargeDogs: fc.constantFrom(false, false, true),
      hasYard: fc.constantFrom(false, false, true),
      noOtherPets: fc.constantFrom(false, false, true),
    }),
    fc.constantFrom({}, {}, { minRateCents: 4500 }, { minRateCents: 3001 }),
    fc.constantFrom({}, {}, { maxRateCents: 4500 }, { maxRateCents: 5999 }),
    fc.oneof(fc.constant({}), createPositionArbitrary(20_000)),
    fc.oneof(
      fc.constant({}),
      fc
        .tuple(fc.integer({ min: 0, max: 12 }), fc.integer({ min: 1, max: 4 }))
        .map(([day, nightCount]) => ({ startDate: toJuneDate(day), endDate: toJuneDate(day + nightCount) })),
    ),
  )
  .map((parts) => Object.assign({}, ...parts));

async function insertSitter(sample) {
  const { position, profile, rateCents, inactiveService, lastOpenDate, blockedDaycareDate } = sample;
  const sitter = await addSitterAt(backend, position, {
    profile,
    rates: { boarding: [rateCents.boarding, 0], daycare: [rateCents.daycare, 0] },
    open: ['2027-06-01', lastOpenDate],
  });
  await markDates(backend.ctx, sitter.id, 'daycare', [blockedDaycareDate, blockedDaycareDate], false);
  if (sample.bookingStatus && profile.approvalStatus === 'approved') {
    const createStay = sample.bookingStatus === 'accepted' ? createAcceptedStay : requestStay;
    await createStay(await addOwner(backend), sitter, BOOKED_RANGE);
  }
  await backend
    .db('serviceOffers')
    .where({ providerId: sitter.id, type: inactiveService })
    .update({ active: false });
  return { ...sample, ...profile, id: sitter.id };
}

const backend = await startSharedBackend();
const owner = await addOwner(backend);
const sitters = [];
for (const sample of fc.sample(fc.noBias(sitterArbitrary), SITTER_COUNT))
  sitters.push(await insertSitter(sample));

function isAvailable(sitter, serviceType, date) {
  if (date < '2027-06-01' || date > sitter.lastOpenDate) return false;
  if (serviceType === 'daycare') return date !== sitter.blockedDaycareDate;
  return sitter.bookingStatus !== 'accepted' || date < BOOKED_RANGE.startDate || date > BOOKED_RANGE.endDate;
}

function searchInMemory(filters) {
  const { serviceType, startDate, endDate, minRateCents = 0, maxRateCents = Infinity } = filters;
  const getDistance = (sitter) => metresBetween(filters.lat ? filters : TORONTO, sitter.position);
  const dates = startDate ? datesInRange(startDate, endDate) : [];
  const comparators = {
    distance: (a, b) => getDistance(a) - getDistance(b) || (a.id < b.id ? -1 : 1),
    rating: (a, b) =>
      (b.rating ?? 0) - (a.rating ?? 0) || b.reviewCount - a.reviewCount || (a.id < b.id ? 1 : -1),
  };
  return sitters
    .filter((sitter) => sitter.approvalStatus === 'approved' && sitter.inactiveService !== serviceType)
    .filter((sitter) => getDistance(sitter) <= filters.radiusKm * 1000)
    .filter(
      ({ rateCents }) => rateCents[serviceType] >= minRateCents && rateCents[serviceType] <= maxRateCents,
    )
    .filter((sitter) => !filters.acceptsLargeDogs || sitter.maxDogWeightKg >= 25)
    .filter((sitter) => !filters.hasYard || sitter.hasYard)
    .filter((sitter) => !filters.noOtherPets || !sitter.otherPets)
    .filter((sitter) => dates.every((date) => isAvailable(sitter, serviceType, date)))
    .sort(comparators[filters.sort]);
}

test('the pages of a search equal an in-memory filter and sort', () =>
  fc.assert(
    fc.asyncProperty(filterArbitrary, async (filters) => {
      assert.deepEqual(getIds(await fetchAllResults(owner, filters)), getIds(searchInMemory(filters)));
    }),
  ));

test('the map pins are the same sitters as the in-memory filter', () =>
  fc.assert(
    fc.asyncProperty(filterArbitrary, async (filters) => {
      const { items } = await owner.ok.get(`/providers/search/pins?${new URLSearchParams(filters)}`);
      assert.deepEqual(getIds(items).sort(), getIds(searchInMemory(filters)).sort());
    }),
  ));

for (const [sort, sortField] of [
  ['distance', 'distanceM'],
  ['rating', 'rating'],
]) {
  test(`paging by ${sort} skips and repeats nobody when a tie spans two pages`, async () => {
    const filters = { serviceType: 'boarding', radiusKm: 100, sort };
    const results = await fetchAllResults(owner, filters);

    assert.equal(results[PAGE_SIZE - 1][sortField], results[PAGE_SIZE][sortField]);
    assert.deepEqual(getIds(results), getIds(searchInMemory(filters)));
  });
}
