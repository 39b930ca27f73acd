// A scenario runs on the request day. It may resolve to a follow-up function, which runs on the service day.
import { buildRequestBody, buildStayInput, buildWalkInput, getStatus } from '../helpers/bookings.js';
import { addOwner, addSitter, addWalker } from '../helpers/users.js';
import {
  acceptStay,
  assignWalker,
  cancelBooking,
  declineStay,
  exchangeMessages,
  placeRequest,
  recordWalk,
} from './actions.js';
import { waitUntil } from './waitUntil.js';

/** The start of every walk's window. Holds from the request day have lapsed, and stays start in 29 hours. */
export const SERVICE_DAY = '2027-01-15T17:00:00Z';
/** More than 48 hours after every stay has ended. */
export const PAYOUT_DAY = '2027-01-25T17:00:00Z';

const STAY_DATES = { startDate: '2027-01-16', endDate: '2027-01-19' };
const WALK_WINDOW = { startDate: '2027-01-15', startTime: '12:00', windowHours: 4 };

async function addPayableProvider({ backend }, addProvider) {
  const provider = await addProvider(backend, { open: Object.values(STAY_DATES) });
  await backend.processor.addBank(provider.id);
  return provider;
}

/** Sends the request twice at once, as a double tap does. Resolves to null if the hold is declined. */
async function requestStay(run, sitter) {
  const owner = await addOwner(run.backend);
  await exchangeMessages(run, owner, sitter);
  const body = await buildRequestBody(owner, '/bookings', buildStayInput(owner, sitter, STAY_DATES));
  const [isPlaced] = await Promise.all([1, 2].map(() => placeRequest(run, owner, '/bookings', body)));
  return isPlaced ? { owner, sitter, bookingId: body.id } : null;
}

const defineStayScenario = (act) => ({
  bookingCount: 1,
  async start(run) {
    const stay = await requestStay(run, await addPayableProvider(run, addSitter));
    return stay && act(run, stay);
  },
});

const defineWalkScenario = (act) => ({
  bookingCount: 1,
  async start(run) {
    const [owner, walker] = await Promise.all([addOwner(run.backend), addPayableProvider(run, addWalker)]);
    const body = await buildRequestBody(owner, '/walks', buildWalkInput(owner, WALK_WINDOW));
    const isPlaced = await placeRequest(run, owner, '/walks', body);
    return isPlaced && act(run, { owner, walker, bookingId: body.id });
  },
});

async function recordWalkIfMatched(run, walk) {
  const getWalkStatus = () => getStatus(walk.owner, { id: walk.bookingId });
  await waitUntil(async () => (await getWalkStatus()) !== 'requested', run.signal);
  if ((await getWalkStatus()) === 'matched') await recordWalk(run, walk);
}

const SCENARIOS = {
  completedStay: defineStayScenario((run, { sitter, bookingId }) => acceptStay(run, sitter, bookingId)),

  declinedStay: defineStayScenario((run, { sitter, bookingId }) => declineStay(run, sitter, bookingId)),

  expiredStay: defineStayScenario(() => null),

  cancelDuringAccept: defineStayScenario(async (run, { owner, sitter, bookingId }) => {
    await Promise.all([acceptStay(run, sitter, bookingId), cancelBooking(run, owner, bookingId)]);
  }),

  repeatedLateCancellation: defineStayScenario(async (run, { owner, sitter, bookingId }) => {
    await Promise.all([1, 2].map(() => acceptStay(run, sitter, bookingId)));
    return () => Promise.all([1, 2].map(() => cancelBooking(run, owner, bookingId)));
  }),

  overlappingAccepts: {
    bookingCount: 2,
    async start(run) {
      const sitter = await addPayableProvider(run, addSitter);
      const stays = [await requestStay(run, sitter), await requestStay(run, sitter)].filter(Boolean);
      await Promise.all(stays.map(({ bookingId }) => acceptStay(run, sitter, bookingId)));
    },
  },

  completedWalk: defineWalkScenario(async (run, walk) => {
    await assignWalker(run, walk.walker, walk.bookingId);
    return () => recordWalkIfMatched(run, walk);
  }),

  walkWithLapsedHold: defineWalkScenario((run, walk) => async () => {
    await assignWalker(run, walk.walker, walk.bookingId);
    await recordWalkIfMatched(run, walk);
  }),
};

/** Returns scenarios that make exactly `bookingCount` bookings. */
export function planScenarios(random, bookingCount) {
  const plan = [];
  for (let remaining = bookingCount; remaining > 0; remaining -= plan.at(-1).bookingCount) {
    const candidates = Object.values(SCENARIOS).filter((scenario) => scenario.bookingCount <= remaining);
    plan.push(random.pickItem(candidates));
  }
  return plan;
}
